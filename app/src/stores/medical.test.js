import { editProfile } from "@living-alone/rules/medical/merge";
import { emptyProfile, listFields } from "@living-alone/rules/medical/profile";
import { HOUR } from "@living-alone/rules/time";

import { phone, phoneHoldsInClear, setConnected } from "../../testing/phone";
import { setUpWorld } from "../../testing/world";

import { SECRET_KEYS } from "~/storage/keys";
import { openAccount } from "~/stores/account";
import { changeContact } from "~/stores/contacts";
import {
  clearMedical,
  fieldOverLimit,
  keepDraft,
  refreshReleases,
  saveEntry,
  saveFields,
  setNoneKnown,
  syncMedical,
  useMedical,
} from "~/stores/medical";
import { sync } from "~/stores/sync";

const world = setUpWorld();

const SHARING = { contacts: [{ shareMedical: true }] };
const medicine = (name, dose = "") => ({ name, dose, schedule: "" });
const WARFARIN = medicine("Warfarin", "3 mg");
const FULL = { bloodType: "O-", history: "Stroke, 2019", medications: [WARFARIN] };

const onPhone = () => useMedical.getState().profile;
const uploads = () =>
  world.line.requests.filter(({ method, url }) => method === "PUT" && url === "/medical");

/** Another phone uploads `changes`, made an hour ago, to the copy that it has, by default the server's. */
async function editElsewhere(user, changes, copy) {
  const { body, status } = await user.call("GET", "/medical");
  const base = copy ?? (status === 200 ? body : emptyProfile());
  return (await user.call("PUT", "/medical", editProfile(base, changes, Date.now() - HOUR))).body;
}

async function newPhoneOf(user) {
  phone.secrets.set(SECRET_KEYS.token, user.token);
  await openAccount();
}

test("details stay on the phone until a contact shares, and go up again each time one does", async () => {
  const user = await world.signIn();
  await saveFields(FULL);
  await sync();
  expect(JSON.stringify(world.line.requests)).not.toContain("Warfarin");

  for (let round = 0; round < 2; round += 1) {
    await changeContact(user.contacts[0].id, { shareMedical: true });
    await syncMedical();
    expect(await user.get("/medical")).toMatchObject(FULL);
    await changeContact(user.contacts[0].id, { shareMedical: false });
    await syncMedical();
    expect((await user.call("GET", "/medical")).status).toBe(404);
    expect(onPhone()).toMatchObject(FULL);
  }
  expect(uploads()).toHaveLength(2);
});

test("a copy that was erased while the phone was away goes up again", async () => {
  const user = await world.signIn(SHARING);
  await saveFields(FULL);
  await syncMedical();
  for (const shareMedical of [false, true]) {
    await user.call("PUT", `/contacts/${user.contacts[0].id}`, { shareMedical });
  }
  await sync();
  expect(await user.get("/medical")).toMatchObject(FULL);
});

test("a new phone takes the server's copy and uploads nothing", async () => {
  const user = await world.signUp(SHARING);
  await user.call("PUT", "/medical", FULL);
  await newPhoneOf(user);
  await sync();
  await sync();
  expect(onPhone()).toMatchObject(FULL);
  expect(uploads()).toEqual([]);
});

test("edits made on a new phone before its first sync add to the server's copy", async () => {
  const user = await world.signUp(SHARING);
  await editElsewhere(user, { ...FULL, allergies: ["Penicillin"] });
  await newPhoneOf(user);
  await saveEntry("medications", { entry: medicine("Aspirin") });
  await saveFields({ history: "New hip" });
  await setNoneKnown("allergies", true);
  expect(useMedical.getState().fetched).toBe(false);

  await sync();
  expect(await user.get("/medical")).toMatchObject({
    bloodType: "O-",
    allergies: ["Penicillin"],
    history: "Stroke, 2019\n\nNew hip",
    medications: [WARFARIN, medicine("Aspirin")],
  });
  expect(useMedical.getState().combined).toBe(true);

  await saveEntry("allergies", { old: { name: "Penicillin" } });
  expect(onPhone()).toMatchObject({ allergies: [], noKnownAllergies: false });
});

test("a form that was opened blank before the first sync does not replace the history", async () => {
  const user = await world.signIn(SHARING);
  await editElsewhere(user, FULL);
  await sync();
  await saveFields({ history: "New hip" }, { before: { history: "" } });
  expect(onPhone().history).toBe("Stroke, 2019\n\nNew hip");
});

test("two phones' edits to different parts both hold, even when their uploads cross", async () => {
  const user = await world.signIn(SHARING);
  const shared = await editElsewhere(user, FULL);
  await sync();
  await saveEntry("medications", { old: WARFARIN, entry: medicine("Apixaban") });
  await syncMedical();
  await editElsewhere(user, { conditions: ["Gout"] }, shared);

  await sync();
  const both = { ...FULL, conditions: ["Gout"], medications: [medicine("Apixaban")] };
  expect(await user.get("/medical")).toMatchObject(both);
  expect(useMedical.getState()).toMatchObject({ profile: both, unsent: false, combined: false });
});

test("a new phone's partial upload, after an erasure, takes nothing from the old phone", async () => {
  const user = await world.signIn();
  await saveFields(FULL);
  await user.call("PUT", `/contacts/${user.contacts[0].id}`, { shareMedical: true });
  await editElsewhere(user, { conditions: ["Gout"] }, emptyProfile());
  await sync();
  expect(await user.get("/medical")).toMatchObject({ ...FULL, conditions: ["Gout"] });
});

test("an edit made while an upload is under way is not undone by its answer", async () => {
  const user = await world.signIn(SHARING);
  world.line.intercept = async ({ method }, forward) => {
    if (method === "PUT") {
      world.line.intercept = null;
      await saveFields({ bloodType: "AB+" });
    }
    return forward();
  };
  await saveFields(FULL);
  await syncMedical();
  await syncMedical();
  expect((await user.get("/medical")).bloodType).toBe("AB+");
});

test("an offline edit outlasts a restart, is marked unsent, and goes up later", async () => {
  const user = await world.signIn(SHARING);
  setConnected(false);
  await saveFields(FULL);
  await world.restart();
  await syncMedical();
  expect(useMedical.getState()).toMatchObject({ unsent: true, failure: { code: "unreachable" } });

  setConnected(true);
  await sync();
  expect(useMedical.getState()).toMatchObject({ unsent: false, failure: null });
  expect(await user.get("/medical")).toMatchObject(FULL);
});

test("erasing everything reaches the server, and a stale phone can't undo it", async () => {
  const user = await world.signIn(SHARING);
  const stale = await editElsewhere(user, FULL);
  await sync();
  await clearMedical();
  await syncMedical();
  await user.call("PUT", "/medical", stale);
  await sync();
  expect(JSON.stringify(await user.get("/medical"))).not.toMatch(/Warfarin|Stroke|O-/i);
});

test("two lists that together pass the limit lose nothing, and the list is named", async () => {
  const user = await world.signUp(SHARING);
  await editElsewhere(user, { conditions: Array.from({ length: 100 }, (_, i) => `c${i}`) });
  await newPhoneOf(user);
  await saveEntry("conditions", { entry: { name: "Gout" } });
  await sync();
  expect(onPhone().conditions).toHaveLength(101);
  expect(useMedical.getState().failure.code).toBe("invalid");
  expect(fieldOverLimit(onPhone())).toBe("conditions");

  await saveEntry("conditions", { old: { name: "c0" } });
  await syncMedical();
  expect((await user.get("/medical")).conditions).toContain("Gout");
});

test("a draft outlasts the app, is never sent, and like the details is not in the phone's files", async () => {
  await world.signIn(SHARING);
  const draft = { target: { part: "medications" }, typed: { name: "planted-draft" } };
  await saveFields({ history: "planted-history" });
  await keepDraft("form", draft);
  await world.restart();
  await sync();
  expect(useMedical.getState().drafts).toEqual({ form: draft });
  expect(onPhone().history).toBe("planted-history");
  expect(JSON.stringify(world.line.requests)).not.toContain("planted-draft");
  expect(phoneHoldsInClear("planted-")).toBe(false);
  expect([...phone.secrets.values()].join()).not.toContain("planted-");
});

test("a save that the disk refuses is reported, and keeps the draft", async () => {
  await world.signIn();
  await keepDraft("form", { typed: { history: "New hip" } });
  phone.diskFull = true;
  await expect(saveFields({ history: "New hip" }, { draftId: "form" })).rejects.toThrow();
  expect(useMedical.getState()).toMatchObject({ profile: { history: "" }, drafts: { form: {} } });
});

test("a profile at every limit, in Chinese, emoji and markup, reaches the contact whole", async () => {
  const user = await world.signIn({ ...SHARING, me: { windowHours: 6 } });
  const text = (start, length = 200) => {
    const head = `${start}<b>青霉素</b>`;
    return head + "💊".repeat(length - head.length);
  };
  const hundred = (entryAt) => Array.from({ length: 100 }, (_, index) => entryAt(index));
  const notes = ["fullName", "address", "howToGetIn", "doctorName", "careWishes", "dependants"];
  const largest = {
    ...Object.fromEntries(notes.map((name) => [name, text(name)])),
    ...listFields(
      "allergies",
      hundred((i) => ({ name: text(`a${i}`), reaction: text("r"), severity: "severe" })),
    ),
    conditions: hundred((i) => text(`c${i}`)),
    implants: hundred((i) => text(`i${i}`)),
    medications: hundred((i) => ({ name: text(`m${i}`), dose: text("d"), schedule: text("s") })),
    history: text("h", 10_000),
  };
  await saveFields(largest);
  await syncMedical();
  await world.restart();
  expect(onPhone()).toMatchObject(largest);
  expect(await user.get("/medical")).toMatchObject(largest);

  await world.advance(12 * HOUR);
  const [email] = await user.contacts[0].mail("emergency");
  expect(email.text).toContain(largest.medications[99].name);
  expect(email.text).toContain(largest.history);
  await refreshReleases();
  expect(useMedical.getState().releases).toMatchObject([{ contactName: "Ann", openedAt: null }]);
});
