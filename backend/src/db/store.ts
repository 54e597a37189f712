import { type Locale } from "@gym/contract";
import { EventEmitter } from "node:events";
import { isoOf, type Clock } from "../utils/clock";
import { momentAt } from "../utils/zone";
import type { Engine, Sql } from "./engine";
import { perRevision } from "./perRevision";
import { prepared } from "./prepared";
import type { Row } from "./tables";
import { Writer } from "./writer";

/** The gym at one moment: what every rule is judged against. */
export interface Scope extends Sql {
  gym: Row<"gym">;
  /** The caller's, or the gym's where there is no caller. */
  locale: Locale;
  /** Changes with every commit, on any server. */
  revision: string;
  nowMs: number;
  now: string;
  today: string;
}

export interface Tx extends Scope {
  /** Who is making the change. Null for the server itself and its command line. */
  actorId: string | null;
  /** Whether notices also go to the push relay. */
  relaying: boolean;
}

const gymQuery = prepared((db) =>
  db.selectFrom(["gym", "revision"]).selectAll(),
);

type StampedGym = Row<"gym"> & Row<"revision">;

type GymTime = Pick<Scope, "nowMs" | "now" | "today"> & { zone: string };

async function readGym(on: Sql): Promise<StampedGym> {
  const gym = await gymQuery.one(on, {});
  if (!gym) throw new Error("The database has no gym row");
  return gym;
}

class Rehearsed extends Error {
  constructor(readonly value: unknown) {
    super("rehearsed");
  }
}

/** The database and the clock. Emits "commit" after each of its own commits. */
export class Store extends EventEmitter<{ commit: [] }> {
  private readonly writer: Writer;
  private readonly gymAt = perRevision(() => readGym(this.engine));
  private lastWritten: { on: Sql; gym: StampedGym } | undefined;
  private lastTime: GymTime | undefined;

  constructor(
    readonly engine: Engine,
    readonly clock: Clock,
    private readonly relaying = false,
  ) {
    super();
    this.writer = new Writer(engine, () => this.emit("commit"));
  }

  /** A caller that has just read the revision passes it, and saves a query while that revision stands. */
  async read(revision?: string): Promise<Scope> {
    const gym = await (revision
      ? this.gymAt({ revision }, "")
      : readGym(this.engine));
    return this.scopeOn(this.engine, gym, null);
  }

  /** Do no other I/O inside `work`: every other write waits for it, and it may run twice. */
  write<T>(actorId: string | null, work: (tx: Tx) => Promise<T>): Promise<T> {
    return this.writer.write(async (on) => {
      // Writes that share a transaction share this row, which `updateGym` keeps current.
      if (this.lastWritten?.on !== on)
        this.lastWritten = { on, gym: await readGym(on) };
      return work(this.scopeOn(on, this.lastWritten.gym, actorId));
    });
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

  /** In a rush, many calls share a millisecond. */
  private timeIn(zone: string): GymTime {
    const nowMs = this.clock();
    if (this.lastTime?.nowMs !== nowMs || this.lastTime.zone !== zone) {
      const now = isoOf(nowMs);
      this.lastTime = {
        zone,
        nowMs,
        now,
        today: momentAt(now, zone).localDate,
      };
    }
    return this.lastTime;
  }

  private scopeOn(on: Sql, gym: StampedGym, actorId: string | null): Tx {
    const { nowMs, now, today } = this.timeIn(gym.timeZone);

    return {
      db: on.db,
      dialect: on.dialect,
      run: on.run,
      gym,
      locale: { language: gym.language, clock: gym.clock },
      revision: gym.stamp,
      nowMs,
      now,
      today,
      actorId,
      relaying: this.relaying,
    };
  }
}
