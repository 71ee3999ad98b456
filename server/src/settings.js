import { isIP, isIPv4 } from "node:net";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { email } from "@living-alone/rules/fields";
import { check } from "@living-alone/rules/validation";

const PROJECT_ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Stops a command with one line for the operator, and no stack. */
export class SetupError extends Error {}

/** Any error as one line that begins with what the operator has to look at. */
export function blameOn(culprit, error) {
  if (error instanceof SetupError) return error;
  // The driver loads as the first file is opened, and that file is not at fault.
  if (/^ERR_DLOPEN_/.test(error.code)) {
    return new SetupError(
      `The SQLite driver does not load in Node ${process.version}. Run: npm rebuild better-sqlite3`,
    );
  }
  return new SetupError(`${culprit}: ${error.message || error.code}`);
}

export const isLoopback = (host) =>
  /^(localhost|::1|\[::1\])$/i.test(host) || (isIPv4(host) && host.startsWith("127."));

export const isSecret = (text) => /^[\da-f]{64}$/i.test(text);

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

function smtpUrl(text) {
  const url = parseUrl(text, ["smtp:", "smtps:"]);
  // A bare "/", "?" or "#" in the password would turn the user name into the host.
  if (!url?.hostname || url.pathname.length > 1 || url.search || url.hash) return null;
  try {
    decodeURIComponent(`${url.username}:${url.password}`);
    return url;
  } catch {
    return null;
  }
}

function isProxy(item) {
  const [, address, prefix = 1] = /^(.*?)(?:\/(\d+))?$/s.exec(item);
  const bits = { 4: 32, 6: 128 }[isIP(address)];
  return item === "loopback" || (Number(prefix) >= 1 && Number(prefix) <= bits);
}

function trustedProxies(text) {
  if (text === "false") return false;
  // Trusting every hop would let a client choose its own address, so "true" is the nearest one.
  const hops = text === "true" ? 1 : Number(text);
  if (Number.isInteger(hops) && hops >= 0) return (address, hop) => hop < hops;
  return splitList(text).every(isProxy) ? splitList(text) : null;
}

/** Name: [what it must be, a parser that gives null for anything else]. */
const SETTINGS = {
  HOST: ["a host name or an IP address", matching(/^[\w.:-]+$/)],
  PORT: ["a number from 0 to 65535", port],
  METRICS_PORT: ["a number from 0 to 65535", port],
  DATA_DIR: ["a folder", (text) => path.resolve(PROJECT_ROOT, text)],
  DATABASE_URL: ["a postgres:// address", matching(/^postgres(ql)?:\/\//)],
  SERVER_SECRET: ["64 hex digits", (text) => (isSecret(text) ? text : null)],
  SMTP_URL: [
    "smtp://user:password@host:port or smtps://…, with special characters percent-encoded",
    smtpUrl,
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
