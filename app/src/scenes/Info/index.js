import Screen from "~/components/Screen";
import MedicalSection from "~/scenes/Medical/Section";
import MemosSection from "~/scenes/Memos/Section";

export default function Info() {
  return (
    <Screen testID="info-screen">
      <MedicalSection />
      <MemosSection />
    </Screen>
  );
}
