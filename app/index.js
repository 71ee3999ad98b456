import { registerRootComponent } from "expo";

import App from "~/app";
import { installCrashReports } from "~/crashReports";
import { startNotifications } from "~/notifications";

installCrashReports();
// At module scope, because a notification's action can start this file with no screen.
startNotifications();
registerRootComponent(App);
