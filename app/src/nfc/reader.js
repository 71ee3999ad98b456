/** Reads and writes the address on a tag. Rejects with a `Failure` whose code starts with "nfc". */
import { Platform } from "react-native";

import { t } from "~/i18n";
import { Failure } from "~/lib/failure";

// Importing it sets up the native module, which most users never need.
const library = () => require("react-native-nfc-manager");

let sessions = 0;

/** Android also hands the app the address of a tag that is only being written or tested. */
export const isScanning = () => sessions > 0;

/** "ready", "off" or "missing"; in a browser, "browser". */
export async function readNfcStatus() {
  const manager = library().default;
  if (!(await manager.isSupported())) return "missing";
  return (await manager.isEnabled()) ? "ready" : "off";
}

export const openNfcSettings = () => library().default.goToNfcSetting();

export async function stopScanning() {
  if (isScanning()) await library().default.cancelTechnologyRequest();
}

async function withTag(work) {
  const { default: manager, NfcError, NfcTech } = library();
  const kinds = Platform.OS === "android" ? [NfcTech.Ndef, NfcTech.NdefFormatable] : [NfcTech.Ndef];
  sessions += 1;
  try {
    await manager.start();
    const kind = await manager.requestTechnology(kinds, { alertMessage: t("handsFree.nfc.hold") });
    return await work(manager, kind === NfcTech.NdefFormatable);
  } catch (cause) {
    const gaveUp = cause instanceof NfcError.UserCancel || cause instanceof NfcError.Timeout;
    throw new Failure(gaveUp ? "nfcCancelled" : "nfcFailed", { cause });
  } finally {
    await manager.cancelTechnologyRequest();
    sessions -= 1;
  }
}

export const writeAddress = (url) =>
  withTag((manager, unformatted) => {
    const { Ndef } = library();
    const bytes = Ndef.encodeMessage([Ndef.uriRecord(url)]);
    return unformatted
      ? manager.ndefFormatableHandlerAndroid.formatNdef(bytes)
      : manager.ndefHandler.writeNdefMessage(bytes);
  });

/** Null for a tag that holds no address. */
export const readAddress = () =>
  withTag(async (manager) => {
    const { Ndef } = library();
    const record = (await manager.getTag())?.ndefMessage?.[0];
    const isAddress = record && Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_URI);
    return isAddress ? Ndef.uri.decodePayload(record.payload) : null;
  });
