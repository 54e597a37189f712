import { create } from "zustand";

/** Set while a browser is willing to put the app on the home screen. It must be called from a tap. */
export const useHomeScreenOffer = create<{ accept?: () => Promise<unknown> }>(
  () => ({}),
);
