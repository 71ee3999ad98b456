import path from "node:path";

export const root = path.resolve(import.meta.dirname, "../..");
export const appDir = path.join(root, "app");
export const webBuildDir = path.join(appDir, "dist");
