// Draws the app's mark into every icon file: `npm run icons`.
import fs from "node:fs";
import path from "node:path";
import { launchBrowser } from "../e2e/support/browser.js";
import { appDir } from "./lib/paths.js";

const BLUE = "#1864ab";
const YELLOW = "#ffd43b";

// On a grid of 100: a house, and in it a tick with a head, like someone waving.
const HOUSE =
  "M44.5 8.5a8.5 8.5 0 0 1 11 0L91 39a9 9 0 0 1 3 6.8V82a11 11 0 0 1-11 11H17A11 11 0 0 1 6 82V45.8A9 9 0 0 1 9 39Z";
const TICK = "M30 64l14 13 26-28";

/** `scale` is the share of the picture that the mark fills. Android tints a `plain` mark itself. */
function draw({ scale, ground, corner = 0, plain = false }) {
  const offset = 50 * (1 - scale);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  ${ground ? `<rect width="100" height="100" rx="${corner}" fill="${ground}"/>` : ""}
  <g transform="translate(${offset.toFixed(1)} ${offset.toFixed(1)}) scale(${scale})">
    <mask id="cut">
      <path d="${HOUSE}" fill="#fff"/>
      <path d="${TICK}" fill="none" stroke="#000" stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>
      <circle cx="45" cy="43" r="9" fill="#000"/>
    </mask>
    <path d="${HOUSE}" fill="#fff" mask="url(#cut)"/>
    ${plain ? "" : `<circle cx="45" cy="43" r="6.5" fill="${YELLOW}"/>`}
  </g>
</svg>
`;
}

const pictures = {
  "assets/icon.png": { size: 1024, scale: 0.68, ground: BLUE },
  // A launcher may crop all but the circle of 66/108 in the middle.
  "assets/adaptive-icon.png": { size: 1024, scale: 0.5 },
  "assets/splash.png": { size: 640, scale: 0.9 },
  "assets/notification-icon.png": { size: 96, scale: 0.96, plain: true },
  "assets/favicon.png": { size: 96, scale: 0.78, ground: BLUE, corner: 22 },
  "public/icon-192.png": { size: 192, scale: 0.64, ground: BLUE },
  "public/icon-512.png": { size: 512, scale: 0.64, ground: BLUE },
};

const browser = await launchBrowser();
const page = await browser.newPage();
for (const [file, { size, ...look }] of Object.entries(pictures)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>body{margin:0}svg{display:block}</style>${draw(look)}`);
  // The App Store refuses an icon that has an alpha channel.
  const omitBackground = !look.ground || Boolean(look.corner);
  fs.writeFileSync(path.join(appDir, file), await page.screenshot({ omitBackground }));
}
await browser.close();
