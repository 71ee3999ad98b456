// Phone browsers show notifications only through a service worker. This one caches nothing.
async function showApp() {
  const pages = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
  const app = pages.find(({ url }) => new URL(url).pathname === "/");
  await (app ? app.focus() : self.clients.openWindow("/"));
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(showApp());
});
