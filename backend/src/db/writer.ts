import { randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import { Refusal } from "../utils/refusal";
import type { Engine, Sql } from "./engine";
import { prepared, type Slots } from "./prepared";
import { inTransaction, watchingWrites } from "./transaction";

const MAX_BATCH = 256;
const MAX_GATHER_MS = 10;

interface Unit {
  work: (tx: Sql) => Promise<unknown>;
  resolve: (value: unknown) => void;
  reject: (error: unknown) => void;
}

/** A write failed part of the way through, so its whole batch has to be undone. */
class Spoiled extends Error {
  constructor(
    readonly index: number,
    cause: unknown,
  ) {
    super("spoiled", { cause });
  }
}

const stampQuery = prepared((db, p: Slots<{ stamp: string }>) =>
  db.updateTable("revision").set({ stamp: p.stamp }),
);

/** Returns how to answer each write. Nearly every refusal comes before its first change, and needs no undoing. */
async function runBatch(open: Sql, batch: Unit[]): Promise<(() => void)[]> {
  const answers: (() => void)[] = [];
  let writes = 0;
  const tx = watchingWrites(open, () => (writes += 1));
  for (const [index, unit] of batch.entries()) {
    const before = writes;
    try {
      const value = await unit.work(tx);
      answers.push(() => unit.resolve(value));
    } catch (error) {
      if (writes > before || !(error instanceof Refusal))
        throw new Spoiled(index, error);
      answers.push(() => unit.reject(error));
    }
  }
  // Whatever a server keeps in memory is good only while this stamp stands.
  if (writes > 0) await stampQuery.all(open, { stamp: randomUUID() });
  if (writes > 0)
    await open.db
      .insertInto("signal")
      .values(
        ["notices" as const, "data" as const].map((topic) => ({
          audience: "everyone",
          topic,
          at: new Date().toISOString(),
        })),
      )
      .execute();
  return answers;
}

/**
 * The one way to change the database. Writes run one at a time, each all or nothing. Those that
 * wait together share a commit, and so one sync to disk, and none is answered before that commit.
 * A write may be undone and run again, so it must change nothing outside the database.
 */
export class Writer {
  private readonly queue: Unit[] = [];
  private draining: Promise<void> | undefined;

  constructor(
    private readonly engine: Engine,
    private readonly onCommit: () => void = () => {},
  ) {}

  write<T>(work: (tx: Sql) => Promise<T>): Promise<T> {
    return new Promise<T>((resolve, reject) => {
      this.queue.push({ work, resolve: resolve as Unit["resolve"], reject });
      this.draining ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  /** A commit costs far more than a write, so it waits, briefly, for as long as more writes keep coming. */
  private async gather(): Promise<void> {
    const until = performance.now() + MAX_GATHER_MS;
    let before: number;
    do {
      before = this.queue.length;
      await nextTurn();
    } while (this.queue.length > before && performance.now() < until);
  }

  private async drain(): Promise<void> {
    while (this.queue.length > 0) {
      await this.gather();
      await this.commit(this.queue.splice(0, MAX_BATCH));
    }
    this.draining = undefined;
  }

  private async commit(batch: Unit[]): Promise<void> {
    if (batch.length === 0) return;
    try {
      const answers = await inTransaction(this.engine, this.engine, (tx) =>
        runBatch(tx, batch),
      );
      for (const answer of answers) answer();
      this.onCommit();
    } catch (error) {
      if (!(error instanceof Spoiled)) {
        for (const unit of batch) unit.reject(error);
        return;
      }
      // Rarer than this, and so cheaper, than a savepoint around every write.
      await this.commit(batch.slice(0, error.index));
      batch[error.index]?.reject(error.cause);
      await this.commit(batch.slice(error.index + 1));
    }
  }
}
