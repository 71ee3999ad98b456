import { DAY } from "@living-alone/rules/time";
import { act, screen, waitFor } from "@testing-library/react-native";

import { setConnected } from "../../../testing/phone";
import { gone, press, see, showApp, type } from "../../../testing/screens";
import { setUpWorld } from "../../../testing/world";

import { sync } from "~/stores/sync";

const world = setUpWorld();

const serverHolds = (user, fields) =>
  waitFor(async () => expect(await user.get("/medical")).toMatchObject(fields));

async function save() {
  await press("medical-save");
  await gone("medical-form");
}

test("details are entered, kept when a form is left, and shared with one switch", async () => {
  const user = await world.signIn();
  showApp();
  await press("tab-info");
  await see("medical-recipients", "Nobody would get");

  await press("medical-part-about");
  await type("medical-input-dateOfBirth", "5/3/1948");
  await press("medical-save");
  await see("medical-input-dateOfBirth-error", "more than one way");
  await press("medical-born-1948-05-03");
  await save();
  await see("medical-part-about", "3 May 1948");

  await press("medical-part-medications");
  await press("medical-add");
  await type("medical-input-name", "Warfarin");
  await press("header-back");
  await press("medical-draft-finish");
  await see("medical-restored");
  expect(screen.getByTestId("medical-input-name")).toHaveDisplayValue("Warfarin");
  await press("medical-time-evening");
  await save();
  await see("medical-entry-0", "Evening");
  await gone("medical-draft");
  await press("header-back");

  await press(`medical-share-${user.contacts[0].email}`);
  await see("medical-recipients", "Ann would get");
  await serverHolds(user, {
    dateOfBirth: "1948-05-03",
    medications: [{ name: "Warfarin", dose: "", schedule: "Evening" }],
  });
});

test("old details prompt a review, and the screen says while the server's copy is behind", async () => {
  const user = await world.signIn({ contacts: [{ shareMedical: true }] });
  const reviewedAt = new Date(Date.parse((await user.get("/me")).now) - 200 * DAY).toISOString();
  await user.call("PUT", "/medical", { noKnownAllergies: true, reviewedAt });
  showApp();
  await press("tab-info");
  await see("medical-review-due");
  await see("medical-part-allergies", "None known");
  await see("medical-part-medications", "Not filled in");

  act(() => setConnected(false));
  await press("medical-still-correct");
  await gone("medical-review-due");
  await see("medical-behind");
  act(() => setConnected(true));
  await act(sync);
  await gone("medical-behind");
  expect((await user.get("/medical")).reviewedAt > reviewedAt).toBe(true);
});
