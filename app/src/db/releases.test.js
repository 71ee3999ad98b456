/**
 * testing/releases/ holds a phone's storage as each release left it. Never edit or remake one: when
 * a test here fails, an update would lose what users have stored, and a migration is owed.
 * The keys and tokens in it belong to a sandbox that is long gone.
 */
import fs from "node:fs";
import path from "node:path";

import { listed } from "../../testing/memos";
import { phone, phoneFolder } from "../../testing/phone";

import { openDatabase } from "~/db";
import { currentLanguage } from "~/i18n";
import { closeAccount, openAccount } from "~/stores/account";
import { useAchievements } from "~/stores/achievements";
import { readWholeRecord } from "~/stores/calendar";
import { useContacts } from "~/stores/contacts";
import { whoseTag } from "~/stores/handsFree";
import { useMedical } from "~/stores/medical";
import { recoveryCode } from "~/stores/memoBackup";
import { useMemos } from "~/stores/memoList";
import { useNotices } from "~/stores/notices";
import { currentAccount } from "~/stores/session";
import { useTaps } from "~/stores/taps";
import { useUser } from "~/stores/user";

const RELEASE = path.join(__dirname, "../../testing/releases/1.0");
const stored = JSON.parse(fs.readFileSync(path.join(RELEASE, "phone.json")));

beforeEach(async () => {
  fs.cpSync(path.join(RELEASE, "files"), phoneFolder(), { recursive: true });
  phone.secrets = new Map(Object.entries(stored.secrets));
  phone.preferences = new Map(Object.entries(stored.preferences));
  expect(await openAccount()).toBe("open");
});
afterEach(closeAccount);

test("all that release 1.0 stored opens, with no server to help", async () => {
  expect(useNotices.getState().keyWasLost).toBe(false);
  expect(currentLanguage()).toBe("zh-Hans");
  expect(useUser.getState().me).toMatchObject({ displayName: "美玲", quietStart: "22:00" });
  expect(useContacts.getState().contacts).toMatchObject([{ name: "Ann", shareMedical: true }]);
  expect(useTaps.getState()).toMatchObject({
    unsent: [{ source: "button", timeZone: "Asia/Shanghai" }],
    refused: [{ source: "notification", refusal: { code: "invalid" } }],
  });
  expect(await whoseTag(stored.tag)).toBe("ours");

  const { checkIns, history } = await readWholeRecord();
  expect(checkIns.filter(({ unsynced }) => !unsynced)).toMatchObject([
    { localDate: "2027-01-01", source: "button" },
    { localDate: "2027-01-02", source: "nfc" },
  ]);
  expect([history.pauses.length, history.alerts.length]).toEqual([1, 1]);
  expect(useAchievements.getState().seen).toHaveProperty("firstNfc");

  const { profile, drafts } = useMedical.getState();
  expect(profile).toMatchObject({
    bloodType: "O-",
    history: "2019 年中风",
    medications: [{ name: "Warfarin", dose: "3 mg", schedule: "evening" }],
  });
  expect(Object.values(drafts)).toMatchObject([{ typed: { doctorName: "Dr Wa" } }]);

  expect(await listed()).toEqual([
    "notUploaded: With the neighbour",
    "private: 在床垫下面\nunder the mattress",
    "stillOnServer: deleted",
    "willBeDelivered: Feed Miso",
  ]);
  const { memos, newDrafts } = useMemos.getState();
  expect(memos.map(({ title }) => title)).toContain("存折 🔑");
  expect(newDrafts).toMatchObject([{ title: "Unfinished" }]);
  expect(await recoveryCode()).toEqual({ code: stored.recoveryCode, used: true });
});

test("a database of release 1.0 is migrated to the same tables as a new one", async () => {
  const tablesOf = (db) => db.all("SELECT name, sql FROM sqlite_master ORDER BY name");
  const { db: fresh } = await openDatabase("someone-new");
  const wanted = await tablesOf(fresh);
  await fresh.close();
  expect(await tablesOf(currentAccount().db)).toEqual(wanted);
});
