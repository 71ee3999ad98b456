import { existsSync } from "node:fs";

import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";

const WEB_APP_POLICY = {
  defaultSrc: ["'self'"],
  // ajv compiles its validators, and SQLite is WebAssembly.
  scriptSrc: ["'self'", "'unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:", "blob:"],
  fontSrc: ["'self'", "data:"],
  workerSrc: ["'self'", "blob:"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

export async function webBuildRoutes(app, { settings }) {
  if (!existsSync(settings.webBuild)) return;
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: WEB_APP_POLICY },
  });
  await app.register(fastifyStatic, {
    root: settings.webBuild,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader(
        "cache-control",
        HASHED_NAME.test(file) ? "max-age=31536000, immutable" : "no-cache",
      ),
  });
}

/** The files by which iOS and Android let a tag's address open the app. */
export async function appLinkRoutes(app, { settings }) {
  const { iosAppId, androidPackage, androidCertificates } = settings;
  if (iosAppId) {
    app.get("/.well-known/apple-app-site-association", async () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: [{ "/": "/tag/*" }] }] },
    }));
  }
  if (androidPackage) {
    app.get("/.well-known/assetlinks.json", async () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: androidPackage,
          sha256_cert_fingerprints: androidCertificates,
        },
      },
    ]);
  }
}
