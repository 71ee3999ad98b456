import { act, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { bodiesOnServer, listed, write, writeElsewhere } from "../../../testing/memos";
import { phone, setAppState } from "../../../testing/phone";
import { gone, press, see, showApp, type } from "../../../testing/screens";
import { setUpWorld } from "../../../testing/world";

import { useMemos } from "~/stores/memoList";
import { syncMemos } from "~/stores/memos";

const world = setUpWorld();

test("a memo is checked, kept as a draft through a call, and delivered to whom the user picks", async () => {
  const user = await world.signIn({ contacts: [{ name: "Ann" }] });
  showApp();
  await press("tab-info");
  await press("memos-idea-pets");
  await type("memo-body", "🐈".repeat(10_001));
  await see("memo-counter", "Too long: 10,001 / 10,000");
  await press("memo-save");
  await see("memo-body-error", "at most 10,000");

  phone.diskFull = true;
  await type("memo-body", "Fish at 7");
  await see("error-banner", "draft can't be stored");
  phone.diskFull = false;
  act(() => setAppState("background"));
  await gone("error-banner");
  await waitFor(() => expect(useMemos.getState().newDrafts).toMatchObject([{ title: "Pets" }]));
  act(() => setAppState("active"));

  await press("memo-deliver");
  await see("memo-recipients", "goes to Ann");
  await press("memo-audience-chosen");
  await see("memo-recipients", "Nobody would get");
  await press("memo-recipient");
  await press("memo-save");
  await see("toast", "Saved");
  await act(syncMemos);
  await see("memos-section", "Will be delivered");
  const contactIds = [user.contacts[0].id];
  expect(await user.get("/memos")).toMatchObject([
    { title: "Pets", body: "Fish at 7", contactIds },
  ]);
  expect(useMemos.getState().newDrafts).toEqual([]);
});

test.each([
  ["made private", true, (user, id) => user.call("DELETE", `/memos/${id}`)],
  ["made deliverable", false, (user, id) => writeElsewhere(world, user, { id, body: "old" })],
])("typing is not uploaded when the open memo is %s elsewhere", async (_how, deliver, change) => {
  const user = await world.signIn();
  const id = await write({ body: "old", deliver });
  await syncMemos();
  showApp();
  await press("tab-info");
  await press("memos-row");
  await type("memo-body", "typed");
  await change(user, id);
  await act(syncMemos);
  await press("memo-save");
  await see("toast", "Saved");
  await act(syncMemos);
  expect(await bodiesOnServer(user)).toEqual([]);
  expect(await listed()).toContain("private: typed");
});

test("a keystore that is locked while Info is drawn ahead is not spoken of, and is tried again", async () => {
  await world.signIn();
  await write({ title: "Keys", body: "Next door" });
  await world.restart();
  phone.keystoreLocked = true;
  showApp();
  await waitFor(() => expect(useMemos.getState().error).toMatchObject({ code: "keystoreLocked" }));
  await screen.findByTestId("error-banner", { includeHiddenElements: true });
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    expect.stringContaining("locked"),
  );

  phone.keystoreLocked = false;
  await press("tab-info");
  await see("memos-row", "Keys");
});
