import { useContacts } from "~/stores/contacts";
import { useSession } from "~/stores/session";
import { useTaps } from "~/stores/taps";
import { useUser } from "~/stores/user";

/** "starting", "signedOut", "setup" or "ready". Only the last two can count on `me`. */
export default function useStage() {
  const status = useSession((session) => session.status);
  const heard = useUser(({ me }) => me !== null);
  const monitored = useUser(({ me }) => Boolean(me?.lastCheckInAt));
  // One value for both, or each tap that comes and goes would draw every navigator again.
  const checkedIn = useTaps(
    ({ unsent, refused }) => monitored || unsent.length + refused.length > 0,
  );
  const contactsKnown = useContacts(({ known }) => known);

  if (status === "signedOut") return "signedOut";
  if (status !== "open" || !heard) return "starting";
  if (checkedIn) return "ready";
  return contactsKnown ? "setup" : "starting";
}
