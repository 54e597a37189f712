import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import type { Locale, Topic } from "@gym/contract";
import { isoOf, type Clock } from "../utils/clock";
import { momentAt } from "../utils/zone";
import { Changes } from "./changes";
import type { Engine, Sql } from "./engine";
import { prepared, type Slots } from "./prepared";
import type { Row } from "./tables";
import { watching } from "./watching";
import { Writer } from "./writer";

/** How far the database has come, on any server. */
export interface Revision {
  /** The last commit that changed anything which a screen shows. */
  seq: number;
  /** Differs between databases, and after everything has been replaced. */
  epoch: string;
  changedAt: Partial<Record<Topic, number>>;
}

/** The gym at one moment: what every rule is judged against. */
export interface Scope extends Sql {
  gym: Row<"gym">;
  /** The caller's, or the gym's where there is no caller. */
  locale: Locale;
  revision: Revision;
  /** Whether notices also go to the push relay. */
  relaying: boolean;
  nowMs: number;
  now: string;
  today: string;
}

export interface Tx extends Scope {
  /** Who is making the change. Null for the server itself and its command line. */
  actorId: string | null;
  /** What this write has changed so far. */
  changes: Changes;
  /** Steps that run at the end of this write and as part of it, for what depends on its whole result. */
  lastSteps: (() => Promise<void>)[];
}

interface GymState {
  gym: Row<"gym">;
  stamp: string;
  revision: Revision;
}

/** What the writes of one transaction share. */
interface Batch {
  open: Sql;
  watched: Sql;
  /** Read by the first write that needs it. `updateGym` keeps it current. */
  state?: GymState;
  ofThisWrite: Changes;
  kept: Changes;
}

const gymQuery = prepared((db) =>
  db.selectFrom(["gym", "revision"]).selectAll(),
);
const signalQuery = prepared((db, p: Slots<{ changes: string; at: string }>) =>
  db
    .insertInto("signal")
    .values({ changes: p.changes, at: p.at })
    .returning("seq"),
);
const stampQuery = prepared((db, p: Slots<{ stamp: string }>) =>
  db.updateTable("revision").set({ stamp: p.stamp }),
);

async function readGym(on: Sql): Promise<GymState> {
  const row = await gymQuery.one(on, {});
  if (!row) throw new Error("The database has no gym row");
  const { stamp, ...gym } = row;
  const revision = stamp
    ? (JSON.parse(stamp) as Revision)
    : { seq: 0, epoch: randomUUID(), changedAt: {} };
  return { gym, stamp, revision };
}

/** Stores a transaction's changes with it, for every server's open streams and caches. */
async function announce(
  { open, state, kept }: Pick<Batch, "open" | "state" | "kept">,
  at: string,
): Promise<void> {
  if (kept.empty) return;
  const { epoch, changedAt } = (state ?? (await readGym(open))).revision;
  const changes = JSON.stringify(kept);
  const { seq = 0 } = (await signalQuery.one(open, { changes, at })) ?? {};
  const revision: Revision = {
    seq,
    epoch: kept.everything ? randomUUID() : epoch,
    changedAt: { ...changedAt },
  };
  for (const topic of kept.topics) revision.changedAt[topic] = seq;
  await stampQuery.all(open, { stamp: JSON.stringify(revision) });
}

/** For a transaction of its own that has replaced the data, such as a restore. */
export function announceEverything(open: Sql): Promise<void> {
  const kept = Object.assign(new Changes(), { everything: true });
  return announce({ open, kept }, isoOf(Date.now()));
}

class Rehearsed extends Error {
  constructor(readonly value: unknown) {
    super("rehearsed");
  }
}

/** The database and the clock. Emits "commit" after each of its own commits. */
export class Store extends EventEmitter<{ commit: [] }> {
  private readonly writer: Writer<Batch>;
  private lastRead: GymState | undefined;

  constructor(
    readonly engine: Engine,
    readonly clock: Clock,
    private readonly relaying = false,
  ) {
    super();
    this.writer = new Writer<Batch>(
      engine,
      async (open, runWrites) => {
        const batch: Batch = {
          open,
          watched: watching(open, (signal, rows) =>
            batch.ofThisWrite.note(signal, rows),
          ),
          ofThisWrite: new Changes(),
          kept: new Changes(),
        };
        await runWrites(batch);
        await announce(batch, isoOf(clock()));
      },
      () => this.emit("commit"),
    );
  }

  /** A caller that has just read the revision's stamp passes it, and saves a query while that stamp stands. */
  async read(stamp?: string): Promise<Scope> {
    const state =
      stamp && this.lastRead?.stamp === stamp
        ? this.lastRead
        : (this.lastRead = await readGym(this.engine));
    return this.scopeOn(this.engine, state);
  }

  /** Do no other I/O inside `work`: every other write waits for it. */
  write<T>(actorId: string | null, work: (tx: Tx) => Promise<T>): Promise<T> {
    return this.writer.write((batch) => this.run(batch, actorId, work));
  }

  /** Runs a write for its result, then undoes it. */
  async rehearse<T>(
    work: (tx: Tx) => Promise<T>,
    actorId: string | null = null,
  ): Promise<T> {
    return this.write<never>(actorId, async (tx) => {
      throw new Rehearsed(await work(tx));
    }).catch((error: unknown) => {
      if (error instanceof Rehearsed) return error.value as T;
      throw error;
    });
  }

  async close(): Promise<void> {
    await this.writer.idle();
    await this.engine.db.destroy();
  }

  private async run<T>(
    batch: Batch,
    actorId: string | null,
    work: (tx: Tx) => Promise<T>,
  ): Promise<T> {
    const changes = (batch.ofThisWrite = new Changes());
    const scope = this.scopeOn(
      batch.watched,
      (batch.state ??= await readGym(batch.open)),
    );
    try {
      const tx: Tx = { ...scope, actorId, changes, lastSteps: [] };
      const result = await work(tx);
      for (const step of tx.lastSteps) await step();
      batch.kept.add(changes);
      return result;
    } catch (error) {
      // The write is about to be undone, with any change that it made to the gym's row.
      if (changes.topics.has("gym")) batch.state = undefined;
      throw error;
    }
  }

  private scopeOn(on: Sql, { gym, revision }: GymState): Scope {
    const nowMs = this.clock();
    const now = isoOf(nowMs);
    return {
      db: on.db,
      dialect: on.dialect,
      run: on.run,
      gym,
      locale: { language: gym.language, clock: gym.clock },
      revision,
      relaying: this.relaying,
      nowMs,
      now,
      today: momentAt(now, gym.timeZone).localDate,
    };
  }
}
