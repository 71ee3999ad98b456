import { chromium } from "playwright-core";
import { findChromium } from "../../scripts/lib/programs.js";

/** Playwright's options for a context that looks like a phone. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: "en-US",
  timezoneId: "UTC",
  colorScheme: "light",
};

export function launchBrowser() {
  const executablePath = findChromium();
  if (!executablePath) throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH.");
  return chromium.launch({ executablePath, args: ["--disable-gpu", "--disable-quic"] });
}

/** Makes the page's scripts and layout `rate` times slower, as on a cheap phone. 1 undoes it. */
export async function slowDownCpu(page, rate = 4) {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setCPUThrottlingRate", { rate });
}
