import { isIP } from "node:net";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { email } from "@living-alone/rules/fields";
import { check } from "@living-alone/rules/validation";

const PROJECT_ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Stops a command with one line for the operator, and no stack. */
export class SetupError extends Error {}

export const isLoopback = (host) => /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);

const parseUrl = (text, protocols) => {
  const url = URL.canParse(text) ? new URL(text) : null;
  return protocols.includes(url?.protocol) ? url : null;
};
const matching = (pattern) => (text) => (pattern.test(text) ? text : null);
const splitList = (text) => text.split(",").map((item) => item.trim());
const port = (text) => (/^\d{1,5}$/.test(text) && Number(text) <= 65535 ? Number(text) : null);

function publicUrl(text) {
  const url = parseUrl(text, ["https:", "http:"]);
  if (!url || url.href !== `${url.origin}/`) return null;
  return url.protocol === "https:" || isLoopback(url.hostname) ? url.origin : null;
}

function trustedProxies(text) {
  if (text === "false") return false;
  // Trusting every hop would let a client choose its own address, so "true" is the nearest one.
  const hops = text === "true" ? 1 : Number(text);
  if (Number.isInteger(hops) && hops >= 0) return (address, hop) => hop < hops;
  const isProxy = (item) => item === "loopback" || isIP(item.replace(/\/\d{1,3}$/, ""));
  return splitList(text).every(isProxy) ? splitList(text) : null;
}

/** Name: [what it must be, a parser that gives null for anything else]. */
const SETTINGS = {
  HOST: ["a host name or an IP address", matching(/^[\w.:-]+$/)],
  PORT: ["a number from 0 to 65535", port],
  METRICS_PORT: ["a number from 0 to 65535", port],
  DATA_DIR: ["a folder", (text) => path.resolve(PROJECT_ROOT, text)],
  DATABASE_URL: ["a postgres:// address", matching(/^postgres(ql)?:\/\//)],
  SERVER_SECRET: ["64 hex digits", matching(/^[\da-f]{64}$/i)],
  SMTP_URL: [
    "an smtp:// or smtps:// address, with any special characters of the password percent-encoded",
    (text) => (parseUrl(text, ["smtp:", "smtps:"])?.hostname ? new URL(text) : null),
  ],
  MAIL_FROM: [
    'an email address, alone or as "Name <address>"',
    (text) => (check(email, text).value ? text : null),
  ],
  PUBLIC_URL: ["an https:// address with no path (http:// only on loopback)", publicUrl],
  TRUST_PROXY: ["the number of proxies, or a list of their addresses", trustedProxies],
  IOS_APP_ID: ["a team id and a bundle id, joined by a dot", matching(/^[A-Z\d]{10}\.[\w.-]+$/)],
  ANDROID_PACKAGE: ["an Android package name", matching(/^\w+(\.\w+)+$/)],
  ANDROID_CERT_SHA256: [
    "a list of SHA-256 fingerprints, each as 32 hex pairs with colons",
    (text) => {
      const prints = splitList(text.toUpperCase());
      return prints.every(matching(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/)) ? prints : null;
    },
  ],
};

/** Each setting on its own. Commands that serve nothing need no more than this. */
export function readSettings(env) {
  const read = (name, fallback) => {
    const text = env[name]?.trim() || fallback;
    if (text === undefined) return null;
    const [expected, parse] = SETTINGS[name];
    const value = parse(text);
    if (value === null) throw new SetupError(`${name} must be ${expected}.`);
    return value;
  };
  const settings = {
    host: read("HOST", "127.0.0.1"),
    port: read("PORT", "8080"),
    metricsPort: read("METRICS_PORT"),
    dataDir: read("DATA_DIR", "data"),
    databaseUrl: read("DATABASE_URL"),
    secret: read("SERVER_SECRET"),
    smtpUrl: read("SMTP_URL"),
    mailFrom: read("MAIL_FROM"),
    publicUrl: read("PUBLIC_URL"),
    trustProxy: read("TRUST_PROXY", "false"),
    iosAppId: read("IOS_APP_ID"),
    androidPackage: read("ANDROID_PACKAGE"),
    androidCertificates: read("ANDROID_CERT_SHA256"),
    webBuild: path.join(PROJECT_ROOT, "app/dist"),
  };
  if (settings.databaseUrl && !settings.secret) {
    throw new SetupError("DATABASE_URL needs SERVER_SECRET, the same on every server.");
  }
  return { ...settings, trialMode: !settings.smtpUrl };
}

/** The settings, checked against each other as a server needs them. */
export function readServerSettings(env) {
  const settings = readSettings(env);
  const { host, trialMode } = settings;
  const conflict = [
    [trialMode && !isLoopback(host), "HOST must be a loopback address until SMTP_URL is set."],
    [trialMode && settings.publicUrl, "PUBLIC_URL needs SMTP_URL: without it no email is sent."],
    [!trialMode && !settings.mailFrom, "SMTP_URL needs MAIL_FROM, the sender of the emails."],
    [!isLoopback(host) && !settings.publicUrl, "PUBLIC_URL is needed when HOST is not loopback."],
    [
      !settings.androidPackage !== !settings.androidCertificates,
      "ANDROID_PACKAGE and ANDROID_CERT_SHA256 must be set together.",
    ],
  ].find(([applies]) => applies);
  if (conflict) throw new SetupError(conflict[1]);
  return settings;
}
