export default function HandsFreeSection() {
  return null;
}
