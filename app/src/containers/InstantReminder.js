export default function InstantReminder() {
  return null;
}
