export * from "./common.js";
export * as emails from "./emails.js";
export * as pages from "./pages.js";
