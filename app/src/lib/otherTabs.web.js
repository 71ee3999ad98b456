const channel = new BroadcastChannel("living-alone");

/** `topic` is "session" after signing in or out, and "data" after a write to the database. */
export const tellOtherTabs = (topic) => channel.postMessage(topic);

export function onNewsFromOtherTabs(handler) {
  const listener = ({ data }) => handler(data);
  channel.addEventListener("message", listener);
  return () => channel.removeEventListener("message", listener);
}
