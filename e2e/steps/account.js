/** Steps through the app's screens, by test ID so that they work in either language. */
import { peopleOf } from "../../server/testing/people.js";
import { codeIn, linkIn } from "../../server/testing/remote.js";

export const press = (page, testId) => page.getByTestId(testId).filter({ visible: true }).click();

export const type = (page, testId, text) =>
  page.getByTestId(testId).filter({ visible: true }).fill(text);

/** Waits until the element shows, with `text` in it if given. */
export const see = (page, testId, text) =>
  page.getByTestId(testId).filter({ hasText: text, visible: true }).first().waitFor();

export const gone = (page, testId) => page.getByTestId(testId).waitFor({ state: "hidden" });

/** The app moves the browser's history a moment after it goes back, which cancels a reload under way. */
export const reload = (page) =>
  page.reload().catch((error) => {
    if (!error.message.includes("ERR_ABORTED")) throw error;
    return page.reload();
  });

export const mailTo = (server, address, kind) => peopleOf(server).mailTo(address, kind);

export async function signIn({ page, server }, email) {
  await type(page, "welcome-email", email);
  await press(page, "welcome-send");
  await see(page, "code-screen");
  const mail = (await mailTo(server, email, "code")).at(-1);
  await type(page, "code-input", codeIn(mail));
  await press(page, "code-submit");
}

export async function fillContact(page, { name, email, shareMedical }) {
  await type(page, "contact-name", name);
  await type(page, "contact-email", email);
  if (shareMedical) await press(page, "contact-share-medical");
}

export const ANN = { name: "Ann", email: "ann@example.com" };

export async function finishSetup(
  { page },
  { name = "Mei", windowHours = 24, contact = ANN } = {},
) {
  await type(page, "profile-name", name);
  const key = windowHours < 24 ? "ArrowLeft" : "ArrowRight";
  for (let step = 0; step < Math.abs(windowHours - 24); step += 1) {
    await page.getByTestId("window-slider").press(key);
  }
  await press(page, "setup-next");
  await fillContact(page, contact);
  await press(page, "setup-next");
  await press(page, "setup-finish");
  await see(page, "home-state");
}

/** The contact presses the button on their invitation's page. */
export async function confirmContact(server, email) {
  const invitation = (await mailTo(server, email, "invite")).at(-1);
  await peopleOf(server).press(linkIn(invitation, "invite"), "confirm");
}

/** Has the app sync, as it does on coming back to the foreground. */
export async function returnToApp(page) {
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith("/me")),
    page.evaluate(() => document.dispatchEvent(new Event("visibilitychange"))),
  ]);
}

/** Jumps the sandbox's clock, which then stands still, and lets the app catch up. */
export async function passHours({ page, server }, hours) {
  await server.setClock({ advanceSeconds: hours * 3600 });
  await returnToApp(page);
}

/**
 * From Welcome to Home, with one verified contact. Gives `call(method, route, body)`, which asks the
 * API as this user and resolves with the answer's body.
 */
export async function startMonitoring(phone, { email = "mei@example.com", ...setup } = {}) {
  const verified = phone.page.waitForResponse("**/auth/verify");
  await signIn(phone, email);
  const { token } = await (await verified).json();
  await finishSetup(phone, setup);
  await confirmContact(phone.server, (setup.contact ?? ANN).email);
  await returnToApp(phone.page);
  await gone(phone.page, "home-coverage");
  return async (method, route, body) =>
    (await phone.server.call(method, route, { token, body })).body;
}
