import { MINUTE_MS } from "@gym/contract";
import type { AppEvents } from "./appEvents";
import { personalKey } from "./storage";

// In local storage, so that work in one tab keeps the others signed in.
const TOUCHED = personalKey("touchedAt");

export const appEvents: AppEvents = {
  onUncaught: (listener) =>
    addEventListener("error", (event) => event.error && listener(event.error)),
  askBeforeUnload: () => {
    const ask = (event: Event): void => event.preventDefault();
    addEventListener("beforeunload", ask);
    return () => removeEventListener("beforeunload", ask);
  },
  onUntouchedFor: (ms, listener) => {
    const lapsed = (): boolean =>
      Date.now() - Number(localStorage.getItem(TOUCHED) ?? Date.now()) >= ms;
    const touch = (): void =>
      lapsed() ? listener() : localStorage.setItem(TOUCHED, String(Date.now()));
    const watching = new AbortController();
    for (const type of ["pointerdown", "keydown"])
      addEventListener(type, touch, { capture: true, signal: watching.signal });
    const timer = setInterval(() => lapsed() && listener(), MINUTE_MS);
    touch();
    return () => {
      watching.abort();
      clearInterval(timer);
    };
  },
};
