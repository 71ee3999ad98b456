import { MINUTE } from "@living-alone/rules/time";
import { Platform } from "react-native";

import { phone } from "../../testing/phone";

import { saveFile } from "~/lib/saveFile";

const FILE = { name: "记录.csv", mimeType: "text/csv", text: "我很平安" };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a shared file is removed once the other app has had time to read it", async () => {
  await saveFile(FILE);
  await saveFile(FILE);
  expect(phone.shared).toEqual(FILE);
  expect([...phone.files.values()].includes(FILE.text)).toBe(Platform.OS === "android");
  jest.advanceTimersByTime(5 * MINUTE);
  expect(phone.files.size).toBe(0);
});

test("a full disk is reported, and nothing is shared", async () => {
  phone.diskFull = true;
  await expect(saveFile(FILE)).rejects.toThrow("No space");
  expect(phone.shared).toBeUndefined();
});
