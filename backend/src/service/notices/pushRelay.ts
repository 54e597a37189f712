import type { Store } from "../../db/store";
import { startPushSender, type PushSender } from "./pushSender";

export function startPushRelay(
  store: Store,
  url: string,
  onError: (error: unknown) => void,
): PushSender {
  return startPushSender(
    store,
    { PUSH_RELAY_URL: url, WEB_PUSH_ORIGINS: [] },
    onError,
  );
}
