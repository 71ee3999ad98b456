import { press } from "./account.js";

/** Opens the Calendar tab, and waits until today shows a check-in. The app must be in English. */
export async function seeTodayMarked(page) {
  await press(page, "tab-calendar");
  await page.getByRole("button", { name: /^Today, .*checked in/ }).waitFor();
}

/** Waits until a screen reader would say `sentence` (a part of it, or a pattern) for the date. */
export const seeDay = (page, date, sentence) =>
  page.getByTestId(`calendar-day-${date}`).and(page.getByLabel(sentence)).waitFor();

/** Drags a finger across the month, to the left when `distance` is negative. */
export async function swipeMonth(page, distance) {
  const box = await page.getByTestId("calendar-grid").boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const at = (share) => [{ x: box.x + box.width / 2 + distance * (share - 0.5), y: box.y + 100 }];
  await touch("touchStart", at(0));
  for (const share of [0.2, 0.4, 0.6, 0.8, 1]) await touch("touchMove", at(share));
  await touch("touchEnd", []);
}
