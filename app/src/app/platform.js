import { hide, preventAutoHideAsync } from "expo-splash-screen";

import { removeSharedCopies } from "~/lib/saveFile";

preventAutoHideAsync();

export async function onFirstScreen() {
  hide();
  removeSharedCopies();
}
