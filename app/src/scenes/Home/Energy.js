import { useTranslation } from "react-i18next";

import Figures from "~/components/Figures";
import useEnergy from "~/hooks/useEnergy";

export default function Energy() {
  const { t } = useTranslation();
  const { today, total, streakDays } = useEnergy();
  const figures = [
    {
      icon: "lightning-bolt",
      value: today,
      shown: today > 0 ? `+${today}` : today,
      label: t("home.energy.today"),
      testID: "home-energy-today",
    },
    {
      icon: "star-four-points",
      value: total,
      label: t("home.energy.total"),
      testID: "home-energy-total",
    },
    { icon: "fire", value: streakDays, label: t("home.energy.streak"), testID: "home-streak" },
  ];
  return <Figures figures={figures} />;
}
