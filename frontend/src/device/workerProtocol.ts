// What the web app and its service worker, frontend/worker, must agree on.

/** Also the key of the app's one page in the cache. */
export const APP_ROOT = "/app/";
export const CACHE_NAME = "app-files";
/** In the address of a window that a tap on a notification opens. It holds the notice as JSON. */
export const OPENED_PARAMETER = "opened";

/** A file with a hash in its name never changes. */
export const isHashedFile = (address: string): boolean =>
  /[.-][\da-f]{32}[.@]/.test(address);
