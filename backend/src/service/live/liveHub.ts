import { groupedBy, STREAM_HEARTBEAT_MS, type LiveTopic } from "@gym/contract";
import type { Store } from "../../db/store";
import { lastSignalSeq, signalsAfter } from "../../repository/notices";
import type { Caller } from "../../security/tokens";
import { isoOf } from "../../utils/clock";
import { startLoop } from "../../utils/loop";

// Commits by this server, and by others on PostgreSQL, wake the hub at once. Polling is for the
// command line writing to SQLite, and for a NOTIFY lost during a reconnect.
const POLL_MS = 500;
const MAX_STREAMS_A_SIGN_IN = 16;

export interface Listener {
  caller: Caller;
  /** Without a topic, a heartbeat. */
  send: (topic?: LiveTopic) => void;
  close: () => void;
}

export interface LiveHub {
  /** Returns how to remove the listener. */
  add: (listener: Listener) => () => void;
  stop: () => Promise<void>;
}

/** Follows the signal table, and passes each row on to this server's open streams. */
export async function startLiveHub(
  store: Store,
  onError: (error: unknown) => void,
): Promise<LiveHub> {
  const listeners = new Set<Listener>();
  let seen = await lastSignalSeq(store.engine);

  const close = (listener: Listener): void => {
    listeners.delete(listener);
    listener.close();
  };

  async function deliver(): Promise<void> {
    const signals = await signalsAfter(store.engine, seen);
    if (signals.length === 0) return;
    seen = signals.at(-1)?.seq ?? seen;
    const byAudience = groupedBy(signals, (row) => row.audience);
    for (const listener of listeners) {
      const { memberId, role } = listener.caller;
      const audiences =
        role === "staff"
          ? ["everyone", "staff", memberId]
          : ["everyone", memberId];
      const topics = new Set(
        audiences
          .flatMap((audience) => byAudience.get(audience) ?? [])
          .map((row) => row.topic),
      );
      // Every stream of that person closes. Those that are still allowed reconnect.
      if (topics.has("access")) {
        listener.send("access");
        close(listener);
      } else {
        for (const topic of topics) listener.send(topic);
      }
    }
  }

  const loop = startLoop(POLL_MS, deliver, onError);
  store.on("commit", loop.wake);
  const stopListening = store.engine.onForeignCommit?.(loop.wake);
  const heartbeat = setInterval(() => {
    const now = isoOf(store.clock());
    for (const listener of listeners) {
      if (listener.caller.accessUntil <= now) close(listener);
      else listener.send();
    }
  }, STREAM_HEARTBEAT_MS);

  return {
    add: (listener) => {
      const siblings = [...listeners].filter(
        (other) => other.caller.signInId === listener.caller.signInId,
      );
      if (siblings[0] && siblings.length >= MAX_STREAMS_A_SIGN_IN)
        close(siblings[0]);
      listeners.add(listener);
      listener.send("ready");
      return () => listeners.delete(listener);
    },
    stop: async () => {
      clearInterval(heartbeat);
      listeners.forEach(close);
      await Promise.all([loop.stop(), stopListening?.()]);
    },
  };
}
