import { WINDOW_HOURS } from "@living-alone/rules/limits";
import { isQuiet, NIGHT } from "@living-alone/rules/quietHours";
import { deadlinesFrom } from "@living-alone/rules/timers";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Card from "~/components/Card";
import Row from "~/components/Row";
import Section from "~/components/Section";
import StepSlider from "~/components/StepSlider";
import Text from "~/components/Text";
import { capitalised, formatWhen } from "~/i18n/format";
import { currentTimeZone } from "~/stores/user";

const STEP_ICONS = {
  reminder: "bell-ring-outline",
  warning: "alert-outline",
  emergency: "alert-octagon-outline",
};

/** The slider, and the three times that its value gives when counted from `start`. */
export default function WindowPicker({ hours, onChange, start, timesTitle }) {
  const { t } = useTranslation();
  const due = deadlinesFrom(start, hours);
  const valueText = t("settings.window.hours", { count: hours });
  return (
    <>
      <Card>
        <Text variant="display" center testID="window-value">
          {valueText}
        </Text>
        <StepSlider
          value={hours}
          min={WINDOW_HOURS.min}
          max={WINDOW_HOURS.max}
          onChange={onChange}
          valueText={valueText}
          labels={{
            slider: t("settings.window.title"),
            less: t("settings.window.less"),
            more: t("settings.window.more"),
          }}
          testID="window"
        />
      </Card>
      <Section title={timesTitle}>
        <Card rows>
          {Object.entries(STEP_ICONS).map(([step, icon]) => (
            <Row
              key={step}
              icon={icon}
              title={capitalised(formatWhen(due[step]))}
              detail={t(`settings.window.steps.${step}`)}
              testID={`window-${step}`}
            />
          ))}
        </Card>
      </Section>
      {isQuiet(due.warning, NIGHT, currentTimeZone()) && (
        <Banner
          tone="caution"
          icon="weather-night"
          message={t("settings.window.atNight")}
          testID="window-at-night"
        />
      )}
    </>
  );
}
