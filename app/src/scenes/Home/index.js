import { isAlert } from "@living-alone/rules/timers";

import Screen from "~/components/Screen";
import CheckInButton from "~/containers/CheckInButton";
import { ReminderBanner } from "~/containers/InstantReminder";
import MedicalReviewPrompt from "~/containers/MedicalReviewPrompt";
import PermissionBanner from "~/containers/PermissionBanner";
import TrialNotice from "~/containers/TrialNotice";
import useWatch from "~/hooks/useWatch";
import AlertReport from "~/scenes/Home/AlertReport";
import Coverage from "~/scenes/Home/Coverage";
import Energy from "~/scenes/Home/Energy";
import LostKeyBanner from "~/scenes/Home/LostKeyBanner";
import Status from "~/scenes/Home/Status";
import SyncBanners from "~/scenes/Home/SyncBanners";
import { useTaps } from "~/stores/taps";

export default function Home() {
  const { me, now, watch, due } = useWatch();
  const tapWaits = useTaps(({ unsent }) => unsent.length > 0);
  return (
    <Screen testID="home-screen" news={`${watch.state} ${tapWaits}`} footer={<CheckInButton />}>
      <SyncBanners watch={watch} due={due} />
      <ReminderBanner />
      <Status watch={watch} due={due} now={now} />
      {isAlert(watch.state) && <AlertReport alert={me.alert} tapWaits={tapWaits} />}
      <Coverage />
      <PermissionBanner />
      <LostKeyBanner />
      <Energy />
      <MedicalReviewPrompt />
      <TrialNotice />
    </Screen>
  );
}
