import DeleteAccount from "~/scenes/Settings/DeleteAccount";
import Language from "~/scenes/Settings/Language";
import Pause from "~/scenes/Settings/Pause";
import Profile from "~/scenes/Settings/Profile";
import QuietHours from "~/scenes/Settings/QuietHours";
import SignOut from "~/scenes/Settings/SignOut";
import Window from "~/scenes/Settings/Window";

export default [
  { name: "Window", component: Window, title: "settings.window.title" },
  { name: "QuietHours", component: QuietHours, title: "settings.quiet.title" },
  { name: "Pause", component: Pause, title: "settings.pause.title" },
  { name: "Profile", component: Profile, title: "settings.profile.title" },
  { name: "Language", component: Language, title: "settings.language.title" },
  { name: "SignOut", component: SignOut, title: "settings.signOut.title" },
  { name: "DeleteAccount", component: DeleteAccount, title: "settings.delete.title" },
];
