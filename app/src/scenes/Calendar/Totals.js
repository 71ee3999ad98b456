import { useTranslation } from "react-i18next";

import Figures from "~/components/Figures";
import useEnergy from "~/hooks/useEnergy";

export default function Totals() {
  const { t } = useTranslation();
  const { streakDays, bestStreak, total } = useEnergy();
  const figure = (id, icon, value) => ({
    icon,
    value,
    label: t(`calendar.totals.${id}`),
    testID: `calendar-${id}`,
  });
  return (
    <Figures
      figures={[
        figure("streak", "fire", streakDays),
        figure("best", "trophy", bestStreak),
        figure("energy", "star-four-points", total),
      ]}
    />
  );
}
