// In Chromium, NetInfo hears of changes of speed but not always of coming back online.
export function onReconnect(handler) {
  const listener = () => handler();
  window.addEventListener("online", listener);
  return () => window.removeEventListener("online", listener);
}
