import { advance, deadlines, watchOf } from "@living-alone/rules/timers";

import useNow from "~/hooks/useNow";
import { useUser } from "~/stores/user";

/** Where the server's timers stand by now. An unsent tap does not move them. */
export default function useWatch() {
  const me = useUser((user) => user.me);
  const now = useNow();
  const { watch } = advance(watchOf(me), now);
  const due = deadlines(watch);
  // An emergency that the server has not yet told us of began when it fell due, not at this render.
  if (watch.emergencyAt && !me.emergencyAt) watch.emergencyAt = due.emergency;
  return { me, now, watch, due };
}
