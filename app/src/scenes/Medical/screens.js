import Entry from "~/scenes/Medical/Entry";
import Fields from "~/scenes/Medical/Fields";
import List from "~/scenes/Medical/List";
import More from "~/scenes/Medical/More";
import Preview from "~/scenes/Medical/Preview";
import Releases from "~/scenes/Medical/Releases";

export default [
  { name: "MedicalList", getComponent: () => List, title: "medical.title" },
  { name: "MedicalEntry", getComponent: () => Entry, title: "medical.title" },
  { name: "MedicalFields", getComponent: () => Fields, title: "medical.title" },
  { name: "MedicalMore", getComponent: () => More, title: "medical.more.title" },
  { name: "MedicalPreview", getComponent: () => Preview, title: "medical.preview.title" },
  { name: "MedicalReleases", getComponent: () => Releases, title: "medical.releases.title" },
];
