import Entry from "~/scenes/Medical/Entry";
import Fields from "~/scenes/Medical/Fields";
import List from "~/scenes/Medical/List";
import More from "~/scenes/Medical/More";
import Preview from "~/scenes/Medical/Preview";
import Releases from "~/scenes/Medical/Releases";

export default [
  { name: "MedicalList", component: List, title: "medical.title" },
  { name: "MedicalEntry", component: Entry, title: "medical.title" },
  { name: "MedicalFields", component: Fields, title: "medical.title" },
  { name: "MedicalMore", component: More, title: "medical.more.title" },
  { name: "MedicalPreview", component: Preview, title: "medical.preview.title" },
  { name: "MedicalReleases", component: Releases, title: "medical.releases.title" },
];
