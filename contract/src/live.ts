/** What can change. Each table names the topic that it belongs to, and each read the topics that it follows. */
export type Topic =
  | "gym"
  | "weeks"
  | "closures"
  | "classes"
  /** Class types and the weekly template. */
  | "planning"
  | "slots"
  /** Bookings and waitlist entries. */
  | "bookings"
  /** Memberships, pauses, make-ups and the ledger. */
  | "balance"
  | "account"
  | "devices"
  | "requests"
  | "notices"
  | "releases"
  /** Backups, imports and trouble with the server. */
  | "server";

/** One event of the live stream. It names what has changed, and carries what changes too often to be read each time. */
export interface LiveUpdate {
  /** The commit that it reaches up to. A read that reached as far is not out of date. */
  seq: number;
  topics?: Topic[];
  /** The first event. Whatever was read before `seq` may be out of date. */
  opened?: true;
  /** Anything may have changed: a day has begun, or a backup was restored. */
  everything?: true;
  /** Published classes that were added, changed or cancelled, and their weeks. */
  classIds?: string[];
  /** Free places and people waiting, by class. */
  places?: Record<string, [freePlaces: number, waiting: number]>;
  /** The listener's own rank, by waitlist entry. */
  ranks?: Record<string, number>;
}

/** Whether an update can have changed a read. `held` gives that read's input and reply as text. */
export function concernsRead(
  { everything, opened, topics = [], classIds = [] }: LiveUpdate,
  follows: readonly Topic[],
  held: () => string,
): boolean {
  if (follows.length === 0) return false;
  if (everything || opened || topics.some((topic) => follows.includes(topic)))
    return true;
  if (classIds.length === 0 || !follows.includes("classes")) return false;
  // A list across several weeks can gain a class from a week that it does not mention yet.
  if (follows.includes("weeks")) return true;
  const text = held();
  return classIds.some((id) => text.includes(id));
}

export const HEARTBEAT_MS = 20_000;

export const WEEKS_KEPT_OFFLINE = 3;

/** Every open app hears of a new week at once, so each waits a while of its own before it reads its offline copy. */
export const offlineCopyDelayMs = (): number => Math.random() * 8000;

/** On a read's reply: the commit that it reaches up to. */
export const SEQ_HEADER = "x-seq";
/** On a write's reply: the topics that it changed. */
export const CHANGED_HEADER = "x-changed";
