import fs from "node:fs";
import path from "node:path";

const DEBIAN_POSTGRES = "/usr/lib/postgresql";
const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const MAC_CHROMIUMS = ["Chromium", "Google Chrome"].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

export const isRoot = process.getuid?.() === 0;

const firstThatExists = (files) => files.find((file) => fs.existsSync(file)) ?? null;

export function findOnPath(name) {
  const dirs = (process.env.PATH ?? "").split(path.delimiter).filter(Boolean);
  return firstThatExists(dirs.map((dir) => path.join(dir, name)));
}

/** The browser's path, or null. */
export function findChromium() {
  const { CHROMIUM_PATH } = process.env;
  if (CHROMIUM_PATH) return firstThatExists([CHROMIUM_PATH]);
  return CHROMIUM_NAMES.map(findOnPath).find(Boolean) ?? firstThatExists(MAC_CHROMIUMS);
}

/** The folder of PostgreSQL's server programs, or null. Debian keeps them off the PATH. */
export function findPostgresBinDir() {
  const { POSTGRES_BIN_DIR } = process.env;
  const versions = fs.existsSync(DEBIAN_POSTGRES) ? fs.readdirSync(DEBIAN_POSTGRES) : [];
  const inDebian = versions
    .sort((a, b) => b - a)
    .map((version) => path.join(DEBIAN_POSTGRES, version, "bin/postgres"));
  const server = POSTGRES_BIN_DIR
    ? firstThatExists([path.join(POSTGRES_BIN_DIR, "postgres")])
    : (findOnPath("postgres") ?? firstThatExists(inDebian));
  return server && path.dirname(fs.realpathSync(server));
}
