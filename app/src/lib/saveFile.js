import { MINUTE } from "@living-alone/rules/time";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

// Android's chooser closes before the chosen app has read the file; the sheet on iOS, after.
const TIME_TO_READ = 5 * MINUTE;

let removal;

const sharedFolder = () => new Directory(Paths.cache, "shared");

/** Call it at the start too, as the app may have been closed while a copy was waiting to be read. */
export function removeSharedCopies() {
  clearTimeout(removal);
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

/** Hands a text file to the share sheet. Closing the sheet without choosing is no error. */
export async function saveFile({ name, mimeType, text }) {
  removeSharedCopies();
  const folder = sharedFolder();
  folder.create();
  try {
    const file = new File(folder, name);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  } finally {
    if (Platform.OS === "android") removal = setTimeout(removeSharedCopies, TIME_TO_READ);
    else removeSharedCopies();
  }
}
