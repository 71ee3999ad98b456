export default function MemosSection() {
  return null;
}
