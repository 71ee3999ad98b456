import { credit, energyOn, progressOf } from "@living-alone/rules/energy";
import { localDate, MINUTE } from "@living-alone/rules/time";

import useNow from "~/hooks/useNow";
import useOnScreen from "~/hooks/useOnScreen";
import { asCheckIns, useTaps } from "~/stores/taps";
import { currentTimeZone, useUser } from "~/stores/user";

/** `energyOn` for today, plus `unlocked`. Unsent taps count already, by the server's own rules. */
export default function useEnergy() {
  const me = useOnScreen(useUser, (user) => user.me);
  const unsent = useOnScreen(useTaps, (taps) => taps.unsent);
  const now = useNow(MINUTE);
  const progress = asCheckIns(unsent, now).reduce(credit, progressOf(me));
  return { ...energyOn(progress, localDate(now, currentTimeZone())), unlocked: progress.unlocked };
}
