import assert from "node:assert/strict";
import { test } from "node:test";

import { readServerSettings, SetupError } from "./settings.js";

const MAIL = { SMTP_URL: "smtps://mail.example.com", MAIL_FROM: "Safety <alerts@example.com>" };

const BAD = {
  HOST: [{ HOST: "two words" }, { HOST: "0.0.0.0" }],
  PORT: [{ PORT: "http" }, { PORT: "65536" }, { PORT: "-1" }],
  METRICS_PORT: [{ METRICS_PORT: "9.5" }],
  DATABASE_URL: [{ DATABASE_URL: "mysql://u:hunter2@db" }, { DATABASE_URL: "postgres://db/x" }],
  SERVER_SECRET: [{ SERVER_SECRET: "hunter2" }],
  SMTP_URL: [
    { ...MAIL, SMTP_URL: "mail.example.com:587" },
    { ...MAIL, SMTP_URL: "smtp://me:hunter2%@mail.example.com" },
    { ...MAIL, SMTP_URL: "smtp://me:25/hunter2@mail.example.com" },
    { ...MAIL, SMTP_URL: "smtp://mail.example.com?ignoreTLS=true" },
  ],
  MAIL_FROM: [{ ...MAIL, MAIL_FROM: "Safety" }, { SMTP_URL: MAIL.SMTP_URL }],
  PUBLIC_URL: [
    { ...MAIL, PUBLIC_URL: "http://safety.example.com" },
    { ...MAIL, PUBLIC_URL: "https://example.com/safety" },
    { ...MAIL, HOST: "0.0.0.0" },
    { PUBLIC_URL: "https://safety.example.com" },
  ],
  TRUST_PROXY: [{ TRUST_PROXY: "nginx" }, { TRUST_PROXY: "10.0.0.0/33" }],
  IOS_APP_ID: [{ IOS_APP_ID: "com.example.safety" }],
  ANDROID_PACKAGE: [{ ANDROID_PACKAGE: "safety" }, { ANDROID_PACKAGE: "com.example.safety" }],
  ANDROID_CERT_SHA256: [{ ANDROID_CERT_SHA256: "AB:CD" }],
};

for (const [name, cases] of Object.entries(BAD)) {
  test(`a bad ${name} gives one line that names it, and not its value`, () => {
    for (const env of cases) {
      assert.throws(
        () => readServerSettings(env),
        (error) =>
          error instanceof SetupError &&
          error.message.includes(name) &&
          !/\n|hunter2/.test(error.message),
        JSON.stringify(env),
      );
    }
  });
}

test("with no settings, or blank ones, the server is a trial on loopback", () => {
  const { host, port, trialMode, trustProxy, metricsPort } = readServerSettings({ PORT: " " });
  assert.deepEqual(
    [host, port, trialMode, trustProxy, metricsPort],
    ["127.0.0.1", 8080, true, false, null],
  );
});

test("settings for a real service are read as they are pasted", () => {
  const { publicUrl, trustProxy, trialMode } = readServerSettings({
    ...MAIL,
    HOST: "::",
    PUBLIC_URL: " https://Safety.example.com/\r",
    TRUST_PROXY: "loopback, 10.0.0.0/8, fd00::/64",
  });
  assert.deepEqual(
    [publicUrl, trustProxy, trialMode],
    ["https://safety.example.com", ["loopback", "10.0.0.0/8", "fd00::/64"], false],
  );
});
