import DeleteAccount from "~/scenes/Settings/DeleteAccount";
import Language from "~/scenes/Settings/Language";
import Pause from "~/scenes/Settings/Pause";
import Profile from "~/scenes/Settings/Profile";
import QuietHours from "~/scenes/Settings/QuietHours";
import SignOut from "~/scenes/Settings/SignOut";
import Window from "~/scenes/Settings/Window";

export default [
  { name: "Window", getComponent: () => Window, title: "settings.window.title" },
  { name: "QuietHours", getComponent: () => QuietHours, title: "settings.quiet.title" },
  { name: "Pause", getComponent: () => Pause, title: "settings.pause.title" },
  { name: "Profile", getComponent: () => Profile, title: "settings.profile.title" },
  { name: "Language", getComponent: () => Language, title: "settings.language.title" },
  { name: "SignOut", getComponent: () => SignOut, title: "settings.signOut.title" },
  { name: "DeleteAccount", getComponent: () => DeleteAccount, title: "settings.delete.title" },
];
