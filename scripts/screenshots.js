// Remakes the README's pictures from the real app and a sandbox server: `npm run screenshots`.
import fs from "node:fs";
import path from "node:path";
import { DAY, HOUR, MINUTE } from "@living-alone/rules/time";
import { gone, press, see, signIn } from "../e2e/steps/account.js";
import { enterFields, enterList } from "../e2e/steps/medical.js";
import { launchBrowser, PHONE } from "../e2e/support/browser.js";
import { peopleOf } from "../server/testing/people.js";
import { startServer } from "../server/testing/remote.js";
import { installPackages } from "./lib/install.js";
import { root } from "./lib/paths.js";
import { main } from "./lib/processes.js";
import { buildWebApp } from "./lib/webBuild.js";

const FOLDER = path.join(root, "docs/screenshots");
const TIME_ZONE = "Europe/London";
const FIRST_MORNING = Date.parse("2027-03-02T08:10:00Z");
const DAYS = 23;
const PAUSE = { from: 8, days: 3 };

const setClock = (server, at) => server.setClock({ now: new Date(at).toISOString() });

/** Three weeks of morning check-ins and a short trip, ending a few hours after the last one. */
async function liveThroughMarch(server) {
  await setClock(server, FIRST_MORNING);
  const settings = { windowHours: 26, phone: "+44 7700 900123", timeZone: TIME_ZONE };
  const user = await peopleOf(server).signUp("mei@example.com", settings);
  const daughter = await user.addContact({
    name: "Ann",
    email: "ann@example.com",
    relation: "Daughter",
    shareMedical: true,
  });
  let at;
  for (let day = 0; day < DAYS; day += 1) {
    if (day > PAUSE.from && day <= PAUSE.from + PAUSE.days) continue;
    at = FIRST_MORNING + day * DAY + ((day * 17) % 40) * MINUTE;
    await setClock(server, at);
    await user.checkIn({ timeZone: TIME_ZONE });
    if (day === PAUSE.from) {
      await user.call("PUT", "/me", {
        pausedUntil: new Date(at + (PAUSE.days + 0.5) * DAY).toISOString(),
      });
    }
  }
  await setClock(server, at + 2 * HOUR + 20 * MINUTE);
  return { user, daughter };
}

async function enterMedicalDetails(page) {
  await enterFields(page, "about", {
    fullName: "Mei Lin",
    dateOfBirth: "25 March 1948",
    address: "Flat 5, 88 Elm Road, Leeds",
  });
  await enterList(page, "allergies", [{ name: "Penicillin", severity: "severe" }]);
  await enterList(page, "conditions", [{ name: "Type 2 diabetes" }]);
  await enterList(page, "medications", [
    { name: "Metformin", dose: "500 mg", schedule: "Morning, evening" },
    { name: "Warfarin", dose: "3 mg", schedule: "Evening" },
  ]);
  await enterFields(page, "bloodType", { bloodType: "B+" });
  await enterFields(page, "history", { history: "New left hip, 2020" });
}

async function capture(page, name) {
  await gone(page, "toast");
  await page.evaluate("document.fonts.ready");
  await page.screenshot({ path: path.join(FOLDER, `${name}.png`) });
}

async function takePictures(server, browser) {
  const { user, daughter } = await liveThroughMarch(server);
  const context = await browser.newContext({
    ...PHONE,
    timezoneId: TIME_ZONE,
    deviceScaleFactor: 1.5,
    reducedMotion: "reduce",
    permissions: ["notifications"],
  });
  // The pictures are of a server that sends real email, which shows no notice of a trial.
  await context.route("**/service", async (route) => {
    const service = await (await route.fetch()).json();
    await route.fulfill({ json: { ...service, trialMode: false } });
  });
  const page = await context.newPage();
  await page.goto(server.url);
  await signIn({ page, server }, user.email);
  await see(page, "home-countdown");
  await capture(page, "home");

  await press(page, "tab-calendar");
  await see(page, "calendar-summary", "Checked in on");
  await capture(page, "calendar");

  await press(page, "tab-info");
  await enterMedicalDetails(page);
  await page.getByTestId("medical-section").getByRole("heading").scrollIntoViewIfNeeded();
  await capture(page, "medical");

  for (const testId of ["tab-settings", "settings-language", "language-zh-Hans", "header-back"]) {
    await press(page, testId);
  }
  await press(page, "tab-home");
  await page.emulateMedia({ colorScheme: "dark" });
  await capture(page, "home-zh-dark");

  await page.emulateMedia({ colorScheme: "light" });
  await server.setClock({ advanceSeconds: 50 * 3600 });
  await page.goto(await daughter.alertUrl("emergency"));
  await capture(page, "alert-page");
}

await main(async () => {
  await installPackages();
  await buildWebApp();
  fs.mkdirSync(FOLDER, { recursive: true });
  const browser = await launchBrowser();
  const server = await startServer("sandbox", { root });
  try {
    await takePictures(server, browser);
  } finally {
    await Promise.all([browser.close(), server.stop()]);
  }
  console.log("The pictures are in docs/screenshots.");
});
