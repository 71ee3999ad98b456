import { hide, preventAutoHideAsync } from "expo-splash-screen";

import { removeSharedCopies } from "~/lib/saveFile";

export function onLaunch() {
  preventAutoHideAsync();
}

export async function onFirstScreen() {
  hide();
  removeSharedCopies();
}
