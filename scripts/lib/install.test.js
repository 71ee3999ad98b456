import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { it } from "node:test";
import { matchesLock } from "./install.js";
import { root } from "./paths.js";

const lock = {
  packages: {
    "": { version: "1.0.0" },
    "node_modules/a": { version: "2.0.0" },
    "node_modules/workspace": { link: true },
    "node_modules/for-macos": { version: "1.0.0", optional: true },
  },
};
const installed = { "node_modules/a": { version: "2.0.0" }, "node_modules/workspace": {} };

it("accepts an install that lacks only another system's packages", () => {
  assert.equal(matchesLock(lock, { packages: installed }), true);
});

it("notices a package at another version", () => {
  const packages = { ...installed, "node_modules/a": { version: "1.9.0" } };
  assert.equal(matchesLock(lock, { packages }), false);
});

it("notices a workspace that a partial install left out", () => {
  const packages = { "node_modules/a": installed["node_modules/a"] };
  assert.equal(matchesLock(lock, { packages }), false);
});

it("keeps the lock file free of registry addresses, so that it installs from any", () => {
  const text = fs.readFileSync(path.join(root, "package-lock.json"), "utf8");
  assert.doesNotMatch(text, /"resolved": "https?:/);
});
