import fs from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { expoCli, expoEnv } from "./expo.js";
import { hashFiles, listFiles, readIfPresent } from "./files.js";
import { appDir, root, webBuildDir } from "./paths.js";
import { runOrFail } from "./processes.js";

const NOT_SOURCE = /^(\.|(node_modules|dist|android|ios|testing)$)|\.test\.js$/;
const COMPRESSIBLE = /\.(js|css|json|wasm|ttf|svg)$/;
const MIN_BYTES_TO_COMPRESS = 1024;
// The highest level takes seconds longer for each megabyte, and this runs while a user waits.
const BROTLI_QUALITY = 6;

const stampFile = path.join(webBuildDir, ".sources");
const gzip = promisify(zlib.gzip);
const brotli = promisify(zlib.brotliCompress);

function hashSources() {
  return hashFiles(root, [
    ...listFiles(appDir, NOT_SOURCE),
    ...listFiles(path.join(root, "rules"), NOT_SOURCE),
    path.join(root, "package-lock.json"),
    import.meta.filename,
  ]);
}

async function writeCompressedCopies(file) {
  const bytes = await fs.readFile(file);
  if (bytes.length < MIN_BYTES_TO_COMPRESS) return;
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
  const [gzipped, brotlied] = await Promise.all([gzip(bytes), brotli(bytes, { params })]);
  await fs.writeFile(`${file}.gz`, gzipped);
  await fs.writeFile(`${file}.br`, brotlied);
}

/** Builds the web app into app/dist, unless what is there was built from the same sources. */
export async function buildWebApp({ quiet = false } = {}) {
  const sources = hashSources();
  if (readIfPresent(stampFile) === sources) return false;

  if (!quiet) console.log("Building the web app. The first build takes a minute or two.");
  await runOrFail(
    "The web app did not build.",
    process.execPath,
    [expoCli, "export", "--platform", "web", "--output-dir", webBuildDir],
    { cwd: appDir, env: expoEnv(), capture: quiet },
  );
  const compressible = listFiles(webBuildDir, /^\./).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(compressible.map(writeCompressedCopies));
  // Written last, so that an interrupted build is done again.
  await fs.writeFile(stampFile, sources);
  return true;
}
