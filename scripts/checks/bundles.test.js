// The phones' bundles catch what the browser and Jest let through: an import that only they resolve.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { after, before, describe, it } from "node:test";
import { expoCli, expoEnv } from "../lib/expo.js";
import { listFiles } from "../lib/files.js";
import { appDir } from "../lib/paths.js";
import { runOrFail } from "../lib/processes.js";

const PLATFORMS = ["ios", "android"];
const HERMES_MAGIC = "c61fbc03c103191f";
// Hermes ships no compiler for Linux on Arm.
const bytecode = !(process.platform === "linux" && process.arch === "arm64");

// Expo exports only to a folder inside the app's.
const outputDir = path.join(appDir, ".expo", `bundles-${process.pid}`);

function exported(platform, ending) {
  const dir = path.join(outputDir, "_expo/static/js", platform);
  return fs.readFileSync(listFiles(dir).find((file) => file.endsWith(ending)));
}

const sourcesOf = (platform) => JSON.parse(exported(platform, ".map")).sources;

describe("the phone bundles", () => {
  before(() =>
    runOrFail(
      "The phone bundles did not build.",
      process.execPath,
      [
        ...[expoCli, "export", "--source-maps", "--output-dir", outputDir],
        ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
        ...(bytecode ? [] : ["--no-bytecode"]),
      ],
      { cwd: appDir, env: expoEnv(), capture: true },
    ),
  );
  after(() => fs.rmSync(outputDir, { recursive: true, force: true }));

  for (const platform of PLATFORMS) {
    it(`compile to Hermes bytecode for ${platform}`, { skip: !bytecode }, () => {
      assert.equal(exported(platform, ".hbc").toString("hex", 0, 8), HERMES_MAGIC);
    });

    it(`hold one copy of each shared library on ${platform}`, () => {
      const sources = sourcesOf(platform);
      for (const name of ["react", "moment", "ajv"]) {
        const folder = new RegExp(`^.*node_modules/${name}/`);
        const copies = new Set(sources.flatMap((source) => source.match(folder) ?? []));
        assert.equal(copies.size, 1, `${name}: ${[...copies].join(", ")}`);
      }
    });

    it(`hold no web twin, test or server code on ${platform}`, () => {
      const ours = sourcesOf(platform).filter((source) => !source.includes("node_modules"));
      assert.ok(ours.some((source) => source.endsWith("crashReports/index.js")));
      const strays = ours.filter((source) =>
        /\.(web|test)\.js$|\/testing\/|server\/src/.test(source),
      );
      assert.deepEqual(strays, []);
    });
  }
});
