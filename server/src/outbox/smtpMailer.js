import { tidyEmail } from "@living-alone/rules/text";
import { createTransport } from "nodemailer";

import { isLoopback } from "../settings.js";
import { LANES } from "./templates.js";

// The line broke or went silent with no answer, which can happen after the message was handed over.
const isInDoubt = ({ code, responseCode, syscall, message }) =>
  ["ESOCKET", "ECONNECTION", "ETIMEDOUT"].includes(code) &&
  !responseCode &&
  syscall !== "connect" &&
  !/^(Connection timeout|Greeting never received|Reached maximum number of retries)/.test(message);

export function smtpOptions(smtpUrl) {
  const local = isLoopback(smtpUrl.hostname);
  const secure = smtpUrl.protocol === "smtps:";
  const { username, password } = smtpUrl;
  return {
    host: smtpUrl.hostname.replace(/^\[|\]$/g, ""),
    port: Number(smtpUrl.port) || (secure ? 465 : 587),
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    secure,
    // Medical details travel in these emails. A relay on this machine rarely has a valid certificate.
    requireTLS: !local,
    tls: { rejectUnauthorized: !local },
    pool: true,
    maxConnections: Object.values(LANES).reduce((sum, share) => sum + share),
    maxMessages: 1000,
    // For a pooled connection that closed before the message began. The outbox retries all else.
    maxRequeues: 2,
    dnsTimeout: 5000,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  };
}

/**
 * A `Mailer` has `send({ id, to, kind, subject, text, html })`. It rejects when the email was not
 * accepted, with `mayHaveArrived` on the error if that is not certain.
 */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport(smtpOptions(smtpUrl));
  const from = { name: /^"?(.*?)"?\s*</.exec(mailFrom)?.[1] ?? "", address: tidyEmail(mailFrom) };
  const domain = from.address.split("@")[1];

  return {
    async send({ id, to, kind, subject, text, html }) {
      try {
        await transport.sendMail({
          from,
          to: { address: to },
          // The same on every attempt, so that mail programs fold a repeat into the first.
          messageId: `<${id}@${domain}>`,
          headers: { "X-Message-Kind": kind, "Auto-Submitted": "auto-generated" },
          subject,
          text,
          html,
        });
      } catch (error) {
        throw Object.assign(error, { mayHaveArrived: isInDoubt(error) });
      }
    },
    verify: () => transport.verify(),
    close: () => transport.close(),
  };
}
