/// <reference lib="webworker" />
import {
  cleanupOutdatedCaches,
  createHandlerBoundToURL,
  precacheAndRoute,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import type { OrderNotificationData } from './push';

declare const self: ServiceWorkerGlobalScope;

// The app's own files are cached so that it starts offline. API responses never pass through here.
precacheAndRoute(self.__WB_MANIFEST);
cleanupOutdatedCaches();
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

async function openOrder(data: OrderNotificationData): Promise<void> {
  const windows = await self.clients.matchAll({
    type: 'window',
    includeUncontrolled: true,
  });
  const appWindow = windows.find(client =>
    client.url.startsWith(self.registration.scope),
  );
  if (appWindow) {
    appWindow.postMessage(data);
    await appWindow.focus();
  } else {
    await self.clients.openWindow(data.url);
  }
}

// On a first visit this lets screens that load later open offline too.
self.addEventListener('activate', event =>
  event.waitUntil(self.clients.claim()),
);

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openOrder(event.notification.data));
});
