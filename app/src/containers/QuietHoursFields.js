import { NIGHT } from "@living-alone/rules/quietHours";
import { userChangeSchema } from "@living-alone/rules/schemas";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import DateTimeField from "~/components/DateTimeField";
import SwitchRow from "~/components/SwitchRow";
import useSchemaForm from "~/hooks/useSchemaForm";
import { Failure } from "~/lib/failure";
import { changeUser } from "~/stores/user";

const OFF = { quietStart: null, quietEnd: null };

export function useQuietHoursForm({ initial: { quietStart, quietEnd }, onSaved }) {
  return useSchemaForm({
    schema: userChangeSchema,
    defaultValues: { quietStart, quietEnd },
    fieldOf: { noQuietTime: "quietEnd" },
    async save(hours) {
      if (hours.quietStart && hours.quietStart === hours.quietEnd) throw new Failure("noQuietTime");
      await changeUser(hours);
      await onSaved();
    },
  });
}

export default function QuietHoursFields({ control }) {
  const { t } = useTranslation();
  const start = useController({ control, name: "quietStart" });
  const end = useController({ control, name: "quietEnd" });
  const on = start.field.value !== null;

  function turn(nowOn) {
    const { quietStart, quietEnd } = nowOn ? NIGHT : OFF;
    start.field.onChange(quietStart);
    end.field.onChange(quietEnd);
  }

  return (
    <>
      <Card rows>
        <SwitchRow
          title={t("settings.quiet.title")}
          detail={t("settings.quiet.explanation")}
          value={on}
          onChange={turn}
          testID="quiet-switch"
        />
      </Card>
      {on &&
        Object.entries({ start, end }).map(([edge, { field, fieldState }]) => (
          <DateTimeField
            key={edge}
            mode="time"
            label={t(`settings.quiet.${edge}`)}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            testID={`quiet-${edge}`}
          />
        ))}
    </>
  );
}
