import i18n from "~/i18n";
import { useClock } from "~/lib/clock";
import { whenOnScreen } from "~/lib/foreground";
import { listenForTags } from "~/nfc/links";
import { listenInBackground } from "~/notifications/background";
import { localChannel, serverChannel } from "~/notifications/pushChannels";
import { refreshNotifications, showPushedReminder } from "~/notifications/schedule";
import { usePermissions } from "~/permissions";
import { noteReminder } from "~/stores/reminders";
import { useSession } from "~/stores/session";
import { useTaps } from "~/stores/taps";
import { refreshUser, useUser } from "~/stores/user";

const INPUTS = [useSession, useUser, useClock, usePermissions, useTaps];

/** Starts the reminders and the check-ins that need no screen. Gives a function that stops them. */
export function startNotifications() {
  i18n.on("languageChanged", refreshNotifications);
  const stops = [
    () => i18n.off("languageChanged", refreshNotifications),
    ...INPUTS.map((store) => store.subscribe(refreshNotifications)),
    whenOnScreen(refreshNotifications),
    localChannel.onReceive(noteReminder),
    serverChannel.onReceive((reminder) => {
      noteReminder(reminder);
      refreshUser().then(showPushedReminder);
    }),
    listenInBackground(localChannel),
    listenForTags(),
  ];
  return () => stops.forEach((stop) => stop());
}
