import { MAX_PAUSE } from "@living-alone/rules/limits";
import { pauseProblem } from "@living-alone/rules/schemas";
import { DAY, localDate, localTime } from "@living-alone/rules/time";
import { deadlinesFrom, isAlert } from "@living-alone/rules/timers";
import moment from "moment-timezone";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import ChoiceList from "~/components/ChoiceList";
import DateTimeField from "~/components/DateTimeField";
import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import Text from "~/components/Text";
import ResumeButton from "~/containers/ResumeButton";
import useAction from "~/hooks/useAction";
import useWatch from "~/hooks/useWatch";
import { describeProblem } from "~/i18n/errors";
import { formatWhen } from "~/i18n/format";
import { Failure } from "~/lib/failure";
import { showToast } from "~/stores/feedback";
import { currentTimeZone, pauseUntil } from "~/stores/user";

const PRESET_DAYS = [1, 2, 7];

export default function Pause({ navigation }) {
  const { t } = useTranslation();
  const { watch, now } = useWatch();
  const zone = currentTimeZone();
  const paused = watch.state === "paused";
  const [length, setLength] = useState(paused ? "date" : PRESET_DAYS[0]);
  const [date, setDate] = useState(localDate(watch.pausedUntil ?? now + 3 * DAY, zone));
  const [time, setTime] = useState(localTime(watch.pausedUntil ?? now, zone));

  const picked = moment.tz(`${date} ${time}`, "YYYY-MM-DD HH:mm", true, zone).valueOf();
  const until = length === "date" ? picked : now + length * DAY;
  const problem = Number.isNaN(until) ? { reason: "date-time" } : pauseProblem(until, now);

  const saving = useAction(async () => {
    if (problem) throw new Failure("invalid", { problems: { pausedUntil: problem } });
    await pauseUntil(until);
    showToast(t("settings.pause.until", { when: formatWhen(until) }));
    navigation.goBack();
  });

  const footer = (
    <SubmitButton
      form={saving}
      icon="pause"
      label={t(paused ? "settings.pause.change" : "settings.pause.title")}
      testID="pause-save"
    />
  );
  return (
    <Screen testID="pause-screen" footer={footer}>
      <Text>{t("settings.pause.explanation")}</Text>
      {paused && <ResumeButton onResumed={navigation.goBack} testID="pause-resume" />}
      {isAlert(watch.state) && <Banner tone="caution" message={t("settings.pause.closesAlert")} />}
      <ChoiceList
        label={t("settings.pause.length")}
        choices={[
          ...PRESET_DAYS.map((count) => ({
            value: count,
            label: t("settings.pause.days", { count }),
          })),
          { value: "date", label: t("settings.pause.pick") },
        ]}
        value={length}
        onChange={setLength}
        testID="pause-length"
      />
      {length === "date" && (
        <>
          <DateTimeField
            mode="date"
            label={t("settings.pause.date")}
            value={date}
            min={localDate(now, zone)}
            max={localDate(now + MAX_PAUSE, zone)}
            onChange={setDate}
            error={problem && describeProblem(problem)}
            testID="pause-date"
          />
          <DateTimeField
            mode="time"
            label={t("settings.pause.time")}
            value={time}
            onChange={setTime}
            testID="pause-time"
          />
        </>
      )}
      {!problem && (
        <Banner
          icon="calendar-clock"
          message={t("settings.pause.afterwards", {
            end: formatWhen(until),
            warning: formatWhen(deadlinesFrom(until, watch.windowHours).warning),
          })}
        />
      )}
    </Screen>
  );
}
