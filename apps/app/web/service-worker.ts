// Keeps the whole app on the device, so that it starts offline. Stored notes never pass through here.

import { pushed as en } from '../src/i18n/en/server';
import { pushed as ar } from '../src/i18n/translations/ar.json';
import { pushed as de } from '../src/i18n/translations/de.json';
import { pushed as es } from '../src/i18n/translations/es.json';
import { pushed as fr } from '../src/i18n/translations/fr.json';
import { pushed as ja } from '../src/i18n/translations/ja.json';
import { pushed as zh } from '../src/i18n/translations/zh.json';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build: every file of the app, and a hash of them all. */
declare const BUILD: { files: string[]; hash: string };

const { scope } = self.registration;
const cacheName = `${scope} ${BUILD.hash}`;
const appFiles = new Set(BUILD.files.map((file) => new URL(file, scope).href));
const SHARE_TARGET = `${scope}capture`;
const PUSHED: Record<string, { title: string; body: string }> = { ar, de, es, fr, ja, zh };
const REPEAT = 'repeat';
const SCREEN = /^[a-z-]*$/;

// A new version waits until the old one's tabs are closed, so a running app keeps its own files.
self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(cacheName).then((cache) => cache.addAll([...appFiles])));
});

self.addEventListener('activate', (event) => {
  event.waitUntil(removeOlderVersions().then(() => self.clients.claim()));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  const address = origin + pathname;
  if (request.method === 'POST' && address === SHARE_TARGET) {
    event.respondWith(keepShared(request));
    return;
  }
  const isScreen = request.mode === 'navigate' && SCREEN.test(address.slice(scope.length));
  const file = isScreen ? `${scope}index.html` : address;
  if (request.method !== 'GET' || !appFiles.has(file)) return;
  event.respondWith(
    caches.match(file, { cacheName, ignoreVary: true }).then((kept) => kept ?? fetch(request)),
  );
});

self.addEventListener('push', (event) => event.waitUntil(showReminder()));

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.clients.openWindow(`${scope}reminders`));
});

/** What the share sheet posts waits on this device, for the user to accept it. No server sees it. */
async function keepShared(request: Request): Promise<Response> {
  const form = new Response(await request.formData());
  await (await caches.open(SHARE_TARGET)).put(SHARE_TARGET, form);
  return Response.redirect(SHARE_TARGET, 303);
}

async function showReminder(): Promise<void> {
  const windows = await self.clients.matchAll({ type: 'window' });
  // An app that is in view has shown the reminder itself, with its title. But Safari ends the
  // subscription of a site whose pushes show nothing, so this one is shown and taken back.
  const isInView = windows.some(({ visibilityState }) => visibilityState === 'visible');
  // The app's own choice of language is in its database, which a worker cannot open.
  const { title, body } = PUSHED[navigator.language.slice(0, 2)] ?? en;
  const options = isInView ? { tag: REPEAT, silent: true } : { requireInteraction: true };
  await self.registration.showNotification(title, { body, ...options });
  for (const repeat of await self.registration.getNotifications({ tag: REPEAT })) repeat.close();
}

async function removeOlderVersions(): Promise<void> {
  for (const name of await caches.keys()) {
    if (name.startsWith(`${scope} `) && name !== cacheName) await caches.delete(name);
  }
}
