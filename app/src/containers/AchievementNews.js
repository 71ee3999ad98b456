export default function AchievementNews() {
  return null;
}
