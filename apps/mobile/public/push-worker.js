// The part of the service worker that shows notifications. The server words them.

self.addEventListener('push', (event) => {
  const { title, body, path, topic } = event.data.json();
  const options = {
    body,
    data: { path },
    tag: topic,
    renotify: true,
    icon: '/icon-192.png',
    badge: '/badge.png',
  };
  event.waitUntil(self.registration.showNotification(title, options));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openScreen(event.notification.data.path));
});

/** An open app goes there by itself, with no reload under someone who is writing. */
async function openScreen(path) {
  const [lastUsed] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!lastUsed) return self.clients.openWindow(path);
  lastUsed.postMessage({ type: 'OPEN', path });
  return lastUsed.focus();
}
