import type { PushedNotice, WebSubscription } from "@gym/contract";
import { createListeners } from "../utils/listeners";

/** A phone's token, or a browser's subscription. */
export type PushToken = string | WebSubscription;

type Subscribe = (handler: (notice: PushedNotice) => void) => () => void;

/** How notices reach the app, whatever carries them. */
export interface PushGateway {
  /** The device's own push token, or null where it has none. */
  register: () => Promise<PushToken | null>;
  onReceive: Subscribe;
  onOpen: Subscribe;
}

export interface LocalPushGateway extends PushGateway {
  fireReceive: (notice: PushedNotice) => void;
  fireOpen: (notice: PushedNotice) => void;
}

/** The local version: a fake token, and events that its holder fires. */
export function createLocalPushGateway(): LocalPushGateway {
  const [received, opened] = [
    createListeners<PushedNotice>(),
    createListeners<PushedNotice>(),
  ];
  return {
    register: async () => "local-push-token",
    onReceive: received.add,
    onOpen: opened.add,
    fireReceive: received.emit,
    fireOpen: opened.emit,
  };
}
