import { can, HEARTBEAT_MS, msg, type Topic } from "@gym/contract";
import { Changes } from "../../db/changes";
import type { Store } from "../../db/store";
import { roleOfSignIn, signalsAfter } from "../../repository/live";
import { isoOf } from "../../utils/clock";
import { startLoop } from "../../utils/loop";
import { Refusal } from "../../utils/refusal";
import { Broadcast, type Listener } from "./broadcast";

// Commits by this server, and by others on PostgreSQL, wake the hub at once. Polling is for the
// command line writing to SQLite, and for a NOTIFY lost during a reconnect.
const POLL_MS = 500;
export const MAX_STREAMS_AN_ACCOUNT = 40;

export interface LiveHub {
  /** `open` is called only if the account may have another stream. Returns how to remove the listener. */
  add: (memberId: string, open: () => Listener) => () => void;
  stop: () => Promise<void>;
}

/** Follows the signal table. What concerns one person is sent at once, and what concerns many goes through the broadcast. */
export async function startLiveHub(
  store: Store,
  onError: (error: unknown) => void,
): Promise<LiveHub> {
  const byMember = new Map<string, Set<Listener>>();
  const broadcast = new Broadcast(store, onError);
  let {
    today,
    revision: { seq: seen },
  } = await store.read();

  const everyone = (): Listener[] =>
    [...byMember.values()].flatMap((own) => [...own]);

  function remove(listener: Listener): void {
    const { memberId } = listener.caller;
    const own = byMember.get(memberId);
    if (own?.delete(listener) && own.size === 0) byMember.delete(memberId);
    broadcast.remove(listener);
  }

  function close(listener: Listener): void {
    remove(listener);
    listener.close();
  }

  /** The app learns why on its next call, and one that is still allowed connects again. */
  async function closeIfAccessChanged(listener: Listener): Promise<void> {
    const { signInId, role } = listener.caller;
    if ((await roleOfSignIn(store.engine, signInId)) !== role) close(listener);
  }

  async function tell(listener: Listener, topics: Set<Topic>): Promise<void> {
    listener.send({ seq: seen, topics: [...topics] });
    if (topics.has("devices") || topics.has("account"))
      await closeIfAccessChanged(listener);
  }

  async function deliver(): Promise<void> {
    const changes = new Changes();
    for (const signal of await signalsAfter(store.engine, seen)) {
      changes.addStored(signal.changes);
      seen = signal.seq;
    }
    if (changes.empty) return;
    broadcast.add(changes, seen);
    if (changes.everything)
      for (const listener of everyone()) await closeIfAccessChanged(listener);
    for (const [memberId, topics] of changes.byMember)
      for (const listener of byMember.get(memberId) ?? [])
        await tell(listener, topics);
  }

  /** Make-ups, requests and memberships end at midnight without any write. */
  async function beat(): Promise<void> {
    const now = isoOf(store.clock());
    for (const listener of everyone()) {
      if (listener.caller.accessUntil <= now) close(listener);
      else listener.send();
    }
    const scope = await store.read();
    if (scope.today === today) return;
    today = scope.today;
    broadcast.add(Object.assign(new Changes(), { everything: true }), seen);
  }

  const loop = startLoop(POLL_MS, deliver, onError);
  const heartbeat = startLoop(HEARTBEAT_MS, beat, onError);
  store.on("commit", loop.wake);
  const stopListening = store.engine.onForeignCommit?.(loop.wake);

  return {
    add: (memberId, open) => {
      const own = byMember.get(memberId) ?? new Set();
      if (own.size >= MAX_STREAMS_AN_ACCOUNT)
        throw new Refusal({
          code: "TOO_MANY_ATTEMPTS",
          message: msg("common.tooManyWindows"),
          retryAfterSeconds: 60,
        });
      const listener = open();
      byMember.set(memberId, own.add(listener));
      broadcast.join(listener, can(listener.caller.role, "viewRosters"));
      listener.send({ seq: seen, opened: true });
      // Access may have been taken away since the gate let this call in.
      closeIfAccessChanged(listener).catch(onError);
      return () => remove(listener);
    },
    stop: async () => {
      everyone().forEach(close);
      await Promise.all([
        loop.stop(),
        heartbeat.stop(),
        broadcast.stop(),
        stopListening?.(),
      ]);
    },
  };
}
