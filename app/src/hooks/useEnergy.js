import { credit, energyOn, progressOf } from "@living-alone/rules/energy";
import { localDate } from "@living-alone/rules/time";

import useNow from "~/hooks/useNow";
import { asCheckIns, useTaps } from "~/stores/taps";
import { currentTimeZone, useUser } from "~/stores/user";

/** `energyOn` for today, plus `unlocked`. Unsent taps count already, by the server's own rules. */
export default function useEnergy() {
  const me = useUser((user) => user.me);
  const unsent = useTaps((taps) => taps.unsent);
  const now = useNow();
  const progress = asCheckIns(unsent, now).reduce(credit, progressOf(me));
  return { ...energyOn(progress, localDate(now, currentTimeZone())), unlocked: progress.unlocked };
}
