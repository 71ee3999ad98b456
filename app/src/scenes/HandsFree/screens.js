import NfcGuide from "~/scenes/HandsFree/NfcGuide";
import VoiceGuide from "~/scenes/HandsFree/VoiceGuide";

export default [
  { name: "VoiceGuide", getComponent: () => VoiceGuide, title: "handsFree.voice.title" },
  { name: "NfcGuide", getComponent: () => NfcGuide, title: "handsFree.nfc.title" },
];
