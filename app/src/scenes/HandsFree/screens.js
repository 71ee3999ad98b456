import NfcGuide from "~/scenes/HandsFree/NfcGuide";
import VoiceGuide from "~/scenes/HandsFree/VoiceGuide";

export default [
  { name: "VoiceGuide", component: VoiceGuide, title: "handsFree.voice.title" },
  { name: "NfcGuide", component: NfcGuide, title: "handsFree.nfc.title" },
];
