import { DAY, HOUR, MINUTE, toIso } from "@living-alone/rules/time";
import { NavigationContainer } from "@react-navigation/native";
import { act, render, renderHook, waitFor } from "@testing-library/react-native";
import Papa from "papaparse";

import { phone, setAppState, setConnected } from "../../../testing/phone";
import { setUpWorld } from "../../../testing/world";

import AchievementNews from "~/containers/AchievementNews";
import useEnergy from "~/hooks/useEnergy";
import { chooseLanguage } from "~/i18n";
import { useClock } from "~/lib/clock";
import { removeSharedCopies } from "~/lib/saveFile";
import { exportHistory } from "~/scenes/Calendar/exportHistory";
import useMonth from "~/scenes/Calendar/useMonth";
import { daySentence } from "~/scenes/Calendar/words";
import { takeNewAchievements, useAchievements } from "~/stores/achievements";
import { readWholeRecord, showMonth, syncCalendar, useCalendar } from "~/stores/calendar";
import { checkIn } from "~/stores/checkIn";
import { hideToast, showToast, useFeedback } from "~/stores/feedback";
import { sync } from "~/stores/sync";
import { queueTap, sendTaps } from "~/stores/taps";

const world = setUpWorld();

const setClock = (time) => world.server.setClock({ now: toIso(Date.parse(time)) });

function useShownMonth() {
  const { record, ...shown } = useMonth();
  return { ...shown, ...record.describe(shown.month) };
}

const renderOnScreen = (useHook) => renderHook(useHook, { wrapper: NavigationContainer });

/** Signs in with a first check-in at `time`, and watches what the Calendar tab would show. */
async function start(time, timeZone = "UTC") {
  await setClock(time);
  phone.timeZone = timeZone;
  const user = await world.signIn({ contacts: [] });
  const frames = [];
  const { result } = renderOnScreen(function useFrame() {
    const frame = { ...useShownMonth(), energy: useEnergy() };
    frames.push(frame);
    return frame;
  });
  const shows = (expected) => waitFor(() => expect(result.current).toMatchObject(expected));
  const agrees = async () => {
    const { recentDays: _recent, ...energy } = (await user.get("/me")).energy;
    await shows({ energy });
  };
  return { user, result, frames, shows, agrees };
}

async function tapAt(time, timeZone = phone.timeZone) {
  await setClock(time);
  phone.timeZone = timeZone;
  await sync();
  expect(await checkIn("button")).toBe("sent");
}

const storedIds = async () => (await readWholeRecord()).checkIns.map(({ id }) => id);

describe("dates", () => {
  test.each([
    ["a leap day", "UTC", "2028-02-28T08:00Z", "2028-02-29T08:00Z"],
    ["the new year", "Asia/Shanghai", "2028-12-31T23:59:50+08:00", "2029-01-01T00:00:10+08:00"],
    [
      "clocks going forward",
      "America/New_York",
      "2029-03-10T23:30-05:00",
      "2029-03-11T23:30-04:00",
    ],
    ["clocks going back", "America/New_York", "2029-11-03T00:10-04:00", "2029-11-04T23:50-05:00"],
    ["a half-hour zone", "Asia/Kolkata", "2029-11-10T23:45+05:30", "2029-11-11T00:15+05:30"],
  ])("a run carries on across %s", async (_name, timeZone, first, second) => {
    const { shows, agrees } = await start(first, timeZone);
    await tapAt(second);
    await shows({
      days: { [second.slice(0, 10)]: { count: 1, isToday: true, joinsBefore: true } },
      energy: { total: 20, streakDays: 2 },
    });
    await agrees();
  });

  test("flying west into a credited date earns no second 10", async () => {
    const { shows, agrees } = await start("2030-01-09T08:00+11:00", "Australia/Sydney");
    await tapAt("2030-01-10T08:00+11:00");
    await tapAt("2030-01-09T22:00-10:00", "Pacific/Honolulu");
    await shows({
      days: { "2030-01-09": { count: 2, isToday: true }, "2030-01-10": { state: "checkedIn" } },
      energy: { total: 20, streakDays: 2 },
      checkedIn: 2,
      soFar: 2,
    });
    await agrees();
  });

  test("a date lost to the date line keeps the run", async () => {
    const { shows, agrees } = await start("2030-02-04T22:00-08:00", "America/Los_Angeles");
    await tapAt("2030-02-06T08:00+11:00", "Australia/Sydney");
    await shows({ days: { "2030-02-05": { state: "skipped" } }, energy: { streakDays: 2 } });
    await agrees();
  });

  test("a phone whose clock is days out marks the server's today", async () => {
    const { shows } = await start("2030-03-05T08:00Z");
    act(() => useClock.setState(({ offset }) => ({ offset: offset + 3 * DAY })));
    await checkIn("button");
    await sync();
    await shows({
      days: { "2030-03-05": { count: 1, isToday: true }, "2030-03-06": { state: "future" } },
      energy: { total: 10 },
    });
  });

  test("midnight moves today, and the month with it, while the app is open", async () => {
    await setClock("2030-03-31T23:58Z");
    await world.signIn({ contacts: [] });
    jest.useFakeTimers({ doNotFake: ["setTimeout", "clearTimeout", "setImmediate", "nextTick"] });
    try {
      const { result, unmount } = renderOnScreen(useShownMonth);
      expect(result.current.days["2030-03-31"].isToday).toBe(true);
      act(() => jest.advanceTimersByTime(3 * MINUTE));
      expect(result.current.days["2030-04-01"]).toMatchObject({ state: "open", isToday: true });
      unmount();
    } finally {
      jest.useRealTimers();
    }
  });
});

describe("taps", () => {
  test("an unsent tap counts at once, and its day never blinks when it is sent", async () => {
    const { frames, shows, agrees } = await start("2030-04-08T20:00Z");
    await setClock("2030-04-09T08:00Z");
    await sync();
    await queueTap("button");
    await shows({ days: { "2030-04-09": { state: "unsynced" } }, energy: { total: 20 } });

    const before = frames.length;
    await sendTaps();
    await shows({ days: { "2030-04-09": { state: "checkedIn" } } });
    const counts = frames.slice(before).map(({ days }) => days["2030-04-09"].count);
    expect(new Set(counts)).toEqual(new Set([1]));
    await agrees();
  });

  test("the calendar opens offline, and calls no day missed that it can't know", async () => {
    await setClock("2030-04-15T08:00Z");
    await world.signIn({ contacts: [] });
    setConnected(false);
    await world.restart();
    useClock.setState(({ offset }) => ({ offset: offset + 2 * DAY }));
    const { result } = renderOnScreen(useShownMonth);
    await waitFor(() => expect(result.current.days["2030-04-15"].state).toBe("checkedIn"));
    expect(result.current.days["2030-04-16"].state).toBe("unknown");
  });

  test("a tap that the server merges is not shown twice", async () => {
    const { user, shows } = await start("2030-05-01T08:00Z");
    await setClock("2030-05-01T10:00Z");
    await sync();
    await queueTap("button");
    await user.checkIn({ source: "nfc" });
    await sync();
    const timeline = [{ source: "button" }, { source: "nfc" }];
    await shows({ days: { "2030-05-01": { timeline, hasUnsynced: false } } });
  });

  test("a tap that the server re-dates moves to its new day, and keeps its own time", async () => {
    const { shows, agrees } = await start("2030-05-10T08:00Z");
    await setClock("2030-05-10T20:00Z");
    await sync();
    const { tap } = await queueTap("button");
    await shows({ days: { "2030-05-10": { count: 2 } } });
    await setClock("2030-05-11T07:00Z");
    await sync();
    await shows({
      days: { "2030-05-10": { count: 1 }, "2030-05-11": { timeline: [{ tappedAt: tap.at }] } },
    });
    await agrees();
  });
});

describe("sync", () => {
  test("a late arrival mends a past day, though this phone's own tap came after it", async () => {
    const { user, result, shows, agrees } = await start("2030-06-03T23:00Z");
    await setClock("2030-06-04T23:00Z");
    await setClock("2030-06-05T01:00Z");
    await sync();
    await shows({ days: { "2030-06-04": { state: "missed", alert: "warning" } } });
    expect(daySentence(result.current.days["2030-06-04"])).toBe(
      "Tuesday 4 June, missed, a warning was raised",
    );
    await user.checkIn({ source: "shortcut", at: "2030-06-04T22:00:00Z" });
    await checkIn("button");
    await sync();
    await shows({ days: { "2030-06-04": { state: "checkedIn" } }, energy: { streakDays: 3 } });
    await agrees();
  });

  test("a new phone gets every page, and goes on from where a broken sync stopped", async () => {
    await setClock("2030-07-01T08:00Z");
    const cursors = [];
    let broken = true;
    // Seven years would take the real server too long to collect.
    world.line.intercept = async ({ url }, forward) => {
      const after = Number(/after=(\d+)/.exec(url)?.[1] ?? NaN);
      if (Number.isNaN(after)) return forward();
      if (after > 0 && broken) return { status: 502, body: "" };
      cursors.push(after);
      const body = Array.from({ length: Math.min(1000, 2500 - after) }, (_, index) => {
        const cursor = after + index + 1;
        const at = toIso(Date.parse("2020-01-01") + cursor * DAY);
        const place = { localDate: at.slice(0, 10), timeZone: "UTC" };
        return { id: `c${cursor}`, cursor, at, tappedAt: at, source: "button", ...place };
      });
      return { status: 200, body };
    };
    await world.signIn({ contacts: [] });
    await expect(readWholeRecord()).rejects.toMatchObject({ code: "unreachable" });
    broken = false;
    await world.restart();
    await syncCalendar();
    await syncCalendar();
    expect(cursors).toEqual([0, 999, 1998, 2499]);
    expect(await storedIds()).toHaveLength(2500);

    showMonth("2020-02");
    const { result } = renderOnScreen(useShownMonth);
    await waitFor(() => expect(result.current).toMatchObject({ checkedIn: 29, soFar: 29 }));
    expect(useCalendar.getState().read.checkIns.length).toBeLessThan(100);
  });

  test.each([1, 4])("a restored server's %i newer check-ins are not skipped", async (count) => {
    await setClock("2030-08-01T08:00Z");
    const user = await world.signIn({ contacts: [] });
    // Another account stands for the restored one: it has the same cursors, on other check-ins.
    const restored = await world.signUp({ contacts: [], checkedIn: false });
    for (const [index, who] of [user, user, ...Array(count).fill(restored)].entries()) {
      await who.checkIn({ at: toIso(Date.parse("2030-08-01T07:00Z") - index * 5 * MINUTE) });
    }
    await syncCalendar();
    world.line.intercept = ({ url }) => restored.call("GET", url);
    await syncCalendar();
    const all = [...(await user.get("/checkins")), ...(await restored.get("/checkins"))];
    expect((await storedIds()).sort()).toEqual(all.map(({ id }) => id).sort());
  });
});

describe("achievements", () => {
  const toast = () => useFeedback.getState().toast?.message;
  afterEach(hideToast);

  test("an unlock waits for a reader and for the check-in's toast, and is said once", async () => {
    const user = await world.signIn({ contacts: [] });
    showToast("Welcome");
    render(<AchievementNews />);
    await waitFor(() => expect(useAchievements.getState().seen).toEqual({}));
    setAppState("background");
    hideToast();
    await user.checkIn({ source: "nfc" });
    await sync();
    expect(toast()).toBeUndefined();
    showToast("Checked in");
    setAppState("active");
    await sync();
    expect(toast()).toBe("Checked in");
    hideToast();
    await waitFor(() => expect(toast()).toContain("First NFC check-in"));

    await world.restart();
    expect(await takeNewAchievements({ firstNfc: 1 })).toEqual([]);
  });

  test("a new phone announces nothing old, and keeps what the server forgets", async () => {
    await world.signIn({ contacts: [] });
    expect(await takeNewAchievements({ streak3: 1 })).toEqual([]);
    expect(await takeNewAchievements({ firstNfc: 2 })).toEqual(["firstNfc"]);
    expect(useAchievements.getState().seen).toEqual({ streak3: 1, firstNfc: 2 });
  });
});

test("the export has check-ins, alerts and unsent taps, in the user's language", async () => {
  const { user } = await start("2030-09-01T07:30+08:00", "Asia/Shanghai");
  await world.advance(24 * HOUR);
  await user.checkIn({ source: "nfc" });
  await world.advance(HOUR);
  await sync();
  await queueTap("button");
  await chooseLanguage("zh-Hans");
  await exportHistory();
  removeSharedCopies();

  const { name, text } = phone.shared;
  expect([name, text[0]]).toEqual(["报平安记录-2030-09-02.csv", "\uFEFF"]);
  expect(Papa.parse(text).data.map((row) => row.join("|"))).toEqual([
    "日期|时间|时区|事件|方式|点按时间（送达较晚时）|备注",
    "2030-09-01|07:30|Asia/Shanghai|报平安|按钮||",
    "2030-09-02|07:30|Asia/Shanghai|向紧急联系人发出预警|||",
    "2030-09-02|07:30|Asia/Shanghai|报平安|NFC 标签||",
    "2030-09-02|07:30|Asia/Shanghai|警报解除|||",
    "2030-09-02|08:30|Asia/Shanghai|报平安|按钮||尚未同步",
  ]);
});
