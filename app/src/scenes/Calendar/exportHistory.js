import { spansOf, timelineOf } from "@living-alone/rules/calendar/record";
import { localDate, localTime } from "@living-alone/rules/time";
import Papa from "papaparse";

import { t } from "~/i18n";
import { now } from "~/lib/clock";
import { saveFile } from "~/lib/saveFile";
import { eventName } from "~/scenes/Calendar/words";
import { readWholeRecord } from "~/stores/calendar";
import { currentTimeZone } from "~/stores/user";

const COLUMNS = ["date", "time", "zone", "event", "source", "tappedAt", "note"];

// Without it, Excel reads the file in the system's old code page and garbles Chinese.
const BYTE_ORDER_MARK = "\uFEFF";

function rowOf(entry) {
  const { at, tappedAt = at, timeZone, source, unsynced } = entry;
  return [
    entry.localDate,
    localTime(at, timeZone),
    timeZone,
    eventName(entry, now()),
    source ? t(`calendar.export.sources.${source}`) : "",
    tappedAt === at ? "" : `${localDate(tappedAt, timeZone)} ${localTime(tappedAt, timeZone)}`,
    unsynced ? t("calendar.legend.unsynced") : "",
  ];
}

/** Saves every check-in, pause and alert as a CSV file, oldest first. */
export async function exportHistory() {
  const { checkIns, history } = await readWholeRecord();
  const timeZone = currentTimeZone();
  const csv = Papa.unparse(
    {
      fields: COLUMNS.map((column) => t(`calendar.export.columns.${column}`)),
      data: timelineOf(checkIns, spansOf(history, checkIns, timeZone)).map(rowOf),
    },
    { escapeFormulae: true },
  );
  await saveFile({
    name: `${t("calendar.export.fileName")}-${localDate(now(), timeZone)}.csv`,
    mimeType: "text/csv",
    text: BYTE_ORDER_MARK + csv,
  });
}
