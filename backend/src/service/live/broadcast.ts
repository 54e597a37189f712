// Tells many open apps without a stampede. They are told in small groups that take turns, so the reads that
// follow are spread out, and each group gets all that has happened since its last turn as one update.
import { setTimeout as sleep } from "node:timers/promises";
import type { LiveUpdate } from "@gym/contract";
import { Changes } from "../../db/changes";
import type { Store } from "../../db/store";
import { countsOfClass, type ClassCounts } from "../../repository/live";
import type { Caller } from "../../security/tokens";

const GROUP_SIZE = 10;
/** However many apps are open, each has its turn within this time. */
const ROUND_MS = 1200;
const LONGEST_PAUSE_MS = 12;
/** A few open apps are told at once, but not more often than this. */
const SHORTEST_ROUND_MS = 100;

export interface Listener {
  caller: Caller;
  /** Without an update, a heartbeat. */
  send: (update?: LiveUpdate) => void;
  close: () => void;
}

interface Group {
  /** Each with whether it hears of every change, as the desk does. */
  listeners: Map<Listener, boolean>;
  untold: Changes;
}

function ranksOf(
  memberId: string,
  classes: ClassCounts[],
): LiveUpdate["ranks"] {
  const ranks = classes.flatMap(({ queue }) =>
    queue.flatMap((entry, index) =>
      entry.memberId === memberId ? [[entry.id, index + 1] as const] : [],
    ),
  );
  return ranks.length > 0 ? Object.fromEntries(ranks) : undefined;
}

export class Broadcast {
  private readonly groups: Group[] = [];
  /** Read once for all the groups, until the class changes again. */
  private readonly counts = new Map<string, Promise<ClassCounts | undefined>>();
  private seq = 0;
  private running: Promise<void> | undefined;

  constructor(
    private readonly store: Store,
    private readonly onError: (error: unknown) => void,
  ) {}

  join(listener: Listener, hearsAll: boolean): void {
    let group = this.groups.find(
      ({ listeners }) => listeners.size < GROUP_SIZE,
    );
    if (!group)
      this.groups.push(
        (group = { listeners: new Map(), untold: new Changes() }),
      );
    group.listeners.set(listener, hearsAll);
  }

  remove(listener: Listener): void {
    for (const { listeners } of this.groups) listeners.delete(listener);
  }

  add(changes: Changes, seq: number): void {
    this.seq = seq;
    for (const id of [...changes.classes, ...changes.places])
      this.counts.delete(id);
    for (const { listeners, untold } of this.groups)
      if (listeners.size > 0) untold.add(changes, { personal: false });
    this.running ??= this.takeTurns();
  }

  async stop(): Promise<void> {
    await this.running;
  }

  private async takeTurns(): Promise<void> {
    do {
      const shortestRound = sleep(SHORTEST_ROUND_MS);
      const pause = Math.min(ROUND_MS / this.groups.length, LONGEST_PAUSE_MS);
      for (const group of this.groups) {
        if (group.untold.empty) continue;
        await Promise.all([this.tell(group).catch(this.onError), sleep(pause)]);
      }
      await shortestRound;
    } while (this.groups.some(({ untold }) => !untold.empty));
    this.counts.clear();
    this.running = undefined;
  }

  private async published(ids: Set<string>): Promise<ClassCounts[]> {
    const reads = [...ids].map((id) => {
      const read = this.counts.get(id) ?? countsOfClass(this.store.engine, id);
      this.counts.set(id, read);
      return read;
    });
    return (await Promise.all(reads)).filter((each) => each !== undefined);
  }

  private async tell(group: Group): Promise<void> {
    const [{ untold }, { seq }] = [group, this];
    group.untold = new Changes();
    if (untold.everything) {
      for (const listener of group.listeners.keys())
        listener.send({ seq, everything: true });
      return;
    }
    const changed = await this.published(untold.classes);
    const counted = await this.published(untold.places);
    const forMembers: LiveUpdate = { seq };
    if (untold.forEveryone.size > 0)
      forMembers.topics = [...untold.forEveryone];
    if (changed.length > 0)
      forMembers.classIds = [
        ...new Set(changed.flatMap(({ id, weekId }) => [id, weekId])),
      ];
    if (counted.length > 0)
      forMembers.places = Object.fromEntries(
        counted.map(({ id, freePlaces, queue }) => [
          id,
          [freePlaces, queue.length],
        ]),
      );
    const concernsMembers = Object.keys(forMembers).length > 1;
    for (const [listener, hearsAll] of group.listeners) {
      const { memberId } = listener.caller;
      // Alerts belong to one person, who is told of them apart.
      const topics =
        hearsAll && [...untold.topics].filter((topic) => topic !== "notices");
      if (topics) listener.send({ seq, topics });
      else if (concernsMembers)
        listener.send({ ...forMembers, ranks: ranksOf(memberId, counted) });
    }
  }
}
