import { Refusal } from "../http/errors.js";
import { isLoopback } from "../settings.js";

const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|cf-connecting-ip|true-client-ip)$/;

/** The trial inbox holds everyone's sign-in codes, so no tunnel or rebound name may reach it. */
export async function refuseOutsiders({ headers }) {
  const host = (headers.host ?? "").replace(/:\d+$/, "");
  if (!isLoopback(host) || Object.keys(headers).some((name) => PROXY_HEADER.test(name))) {
    throw new Refusal(
      403,
      "trialModeLocalOnly",
      "Trial mode serves only this computer. Set SMTP_URL to serve others.",
    );
  }
}
