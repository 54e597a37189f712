import { setImmediate as nextTurn } from "node:timers/promises";
import { CompiledQuery } from "kysely";
import type { Engine, Sql } from "./engine";
import { inTransaction } from "./transaction";

const MAX_BATCH = 256;
const MAX_GATHER_MS = 10;

interface Unit<B> {
  work: (batch: B) => Promise<unknown>;
  resolve: (value: unknown) => void;
  reject: (error: unknown) => void;
}

const [SAVE, KEEP, UNDO] = [
  "savepoint one",
  "release one",
  "rollback to one",
].map((text) => CompiledQuery.raw(text)) as [
  CompiledQuery,
  CompiledQuery,
  CompiledQuery,
];

/** Runs one write inside a savepoint, so that its failure costs its neighbours nothing. Returns how to answer it. */
async function runUnit<B>(
  open: Sql,
  batch: B,
  unit: Unit<B>,
): Promise<() => void> {
  await open.run(SAVE, []);
  let answer: () => void;
  try {
    const value = await unit.work(batch);
    answer = () => unit.resolve(value);
  } catch (error) {
    // Some failures, such as a full disk, end the whole transaction. Every write in it then fails for that cause.
    await open.run(UNDO, []).catch(() => Promise.reject(error));
    answer = () => unit.reject(error);
  }
  await open.run(KEEP, []);
  return answer;
}

/**
 * A write with no neighbours fails with its transaction. A savepoint would slow a long one more and more,
 * since SQLite walks all that the savepoint has saved after most statements.
 */
async function runAlone<B>(batch: B, unit: Unit<B>): Promise<() => void> {
  const value = await unit.work(batch);
  return () => unit.resolve(value);
}

/** Wraps each transaction. `runWrites` gives its argument to every write in it. */
export type AroundBatch<B> = (
  open: Sql,
  runWrites: (batch: B) => Promise<void>,
) => Promise<void>;

/**
 * The one way to change the database. Writes run one at a time, each all or nothing. Those that
 * wait together share a commit, and so one sync to disk, and none is answered before that commit.
 */
export class Writer<B = Sql> {
  private readonly queue: Unit<B>[] = [];
  private draining: Promise<void> | undefined;

  constructor(
    private readonly engine: Engine,
    private readonly around: AroundBatch<B> = (open, runWrites) =>
      runWrites(open as B),
    private readonly onCommit: () => void = () => {},
  ) {}

  write<T>(work: (batch: B) => Promise<T>): Promise<T> {
    return new Promise<T>((resolve, reject) => {
      this.queue.push({ work, resolve: resolve as Unit<B>["resolve"], reject });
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

  private async commit(units: Unit<B>[]): Promise<void> {
    const answers: (() => void)[] = [];
    try {
      await inTransaction(this.engine, this.engine, (open) =>
        this.around(open, async (batch) => {
          for (const unit of units)
            answers.push(
              await (units.length > 1
                ? runUnit(open, batch, unit)
                : runAlone(batch, unit)),
            );
        }),
      );
    } catch (error) {
      for (const unit of units) unit.reject(error);
      return;
    }
    for (const answer of answers) answer();
    this.onCommit();
  }
}
