import { APP_ROOT, CACHE_NAME, isHashedFile } from "./workerProtocol";

/** Plain http has no service workers, and a development server builds none. */
export const workers =
  "serviceWorker" in navigator && !__DEV__
    ? navigator.serviceWorker
    : undefined;

/** Keeping a file counts as loading it, so without this list each would be kept again for ever. */
const alreadyKept = new Set<string>();

/** The worker never saw what the page loaded without it, such as its language. These come from the browser's own cache. */
async function keepLoaded(entries: PerformanceEntryList): Promise<void> {
  const missed = (entries as PerformanceResourceTiming[])
    .filter(({ name, workerStart }) => workerStart === 0 && isHashedFile(name))
    .map(({ name }) => name)
    .filter((address) => !alreadyKept.has(address));
  for (const address of missed) alreadyKept.add(address);
  const cache = await caches.open(CACHE_NAME);
  await Promise.allSettled(missed.map((address) => cache.add(address)));
}

/** Call it once the first screen is drawn, so that the worker takes nothing from it. */
export function keepFilesForOffline(): void {
  if (!workers) return;
  const loaded = performance.getEntriesByType("resource");
  new PerformanceObserver(
    (list) => void keepLoaded(list.getEntries()).catch(() => {}),
  ).observe({
    type: "resource",
  });
  Promise.allSettled([keepLoaded(loaded), document.fonts.ready])
    .then(() => workers.register(`${APP_ROOT}sw.js`))
    .catch(() => {});
}

/** Makes the next load come from the server. Unregistering the worker would too, but would end its push subscription. */
export async function forgetKeptPage(): Promise<void> {
  if (workers) await (await caches.open(CACHE_NAME)).delete(APP_ROOT);
}
