export default function MedicalSection() {
  return null;
}
