// The web app's service worker. It shows pushes, and keeps the app's files so that it opens offline.
// It downloads only what the first screen needs anyway. Any other file is kept once it has been used.
import type { PushedNotice } from "@gym/contract";
import {
  APP_ROOT,
  CACHE_NAME,
  isHashedFile,
  OPENED_PARAMETER,
} from "../src/device/workerProtocol";

declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/service-worker.mts. */
declare const BUILD: { all: string[]; firstScreen: string[] };

/** For each language, the address of its messages in one build. */
const LANGUAGES = `${APP_ROOT}languages.json`;
type LanguageFiles = Record<string, string>;

const fetchFresh = async (address: string): Promise<Response> => {
  const response = await fetch(address, { cache: "no-cache" });
  if (!response.ok) throw new Error(`${address} answered ${response.status}`);
  return response;
};

/** This build's files for the languages that the device used with the last one. */
async function languagesInUse(
  cache: Cache,
  current: LanguageFiles,
): Promise<string[]> {
  const earlier: LanguageFiles =
    (await (await cache.match(LANGUAGES))?.json()) ?? {};
  const files = [];
  for (const [language, file] of Object.entries(current)) {
    const earlierFile = earlier[language];
    if (earlierFile && (await cache.match(earlierFile))) files.push(file);
  }
  return files;
}

async function install(): Promise<void> {
  const [cache, page, languages] = await Promise.all([
    caches.open(CACHE_NAME),
    fetchFresh(APP_ROOT),
    fetchFresh(LANGUAGES),
  ]);
  const inUse = await languagesInUse(cache, await languages.clone().json());
  await cache.addAll([...new Set([...BUILD.firstScreen, ...inUse])]);
  await cache.put(LANGUAGES, languages);
  // Last, so that an install that is cut short leaves the earlier build whole.
  await cache.put(APP_ROOT, page);
  await self.skipWaiting();
}

async function dropEarlierBuilds(): Promise<void> {
  for (const name of await caches.keys())
    if (name !== CACHE_NAME) await caches.delete(name);
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const { pathname } = new URL(request.url);
    if (isHashedFile(pathname) && !BUILD.all.includes(pathname))
      await cache.delete(request);
  }
}

async function keptOrFetched(
  event: FetchEvent,
  address: string,
): Promise<Response> {
  const cache = await caches.open(CACHE_NAME);
  const kept = await cache.match(address, { ignoreVary: true });
  if (kept) return kept;
  const response = await fetch(address);
  if (response.ok) event.waitUntil(cache.put(address, response.clone()));
  return response;
}

self.addEventListener("install", (event) => event.waitUntil(install()));
self.addEventListener("activate", (event) =>
  event.waitUntil(dropEarlierBuilds().then(() => self.clients.claim())),
);
self.addEventListener("fetch", (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.origin || !pathname.startsWith(APP_ROOT)) return;
  if (isHashedFile(pathname)) event.respondWith(keptOrFetched(event, pathname));
  else if (event.request.mode === "navigate")
    event.respondWith(keptOrFetched(event, APP_ROOT));
});

function noticeIn(data: PushMessageData | null): Partial<PushedNotice> {
  try {
    return data?.json() ?? {};
  } catch {
    return {};
  }
}

// Browsers end the subscription of a site whose pushes show nothing, so even an unreadable one is shown.
self.addEventListener("push", (event) => {
  const notice = noticeIn(event.data);
  event.waitUntil(
    self.registration.showNotification(notice.title || self.location.host, {
      body: notice.body,
      tag: notice.id,
      data: notice,
      icon: `${APP_ROOT}icon-192.png`,
      badge: `${APP_ROOT}badge.png`,
    }),
  );
});

async function open(notice: Partial<PushedNotice>): Promise<void> {
  // The words stay out of the browser's history.
  const opened = JSON.stringify({ ...notice, title: "", body: "" });
  const [tab] = await self.clients.matchAll({ type: "window" });
  if (!tab) {
    await self.clients.openWindow(
      `${APP_ROOT}?${OPENED_PARAMETER}=${encodeURIComponent(opened)}`,
    );
    return;
  }
  tab.postMessage(opened);
  await tab.focus();
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});
