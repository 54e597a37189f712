import { randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import { CompiledQuery } from "kysely";
import type { Engine, Sql } from "./engine";

const MAX_BATCH = 256;
const MAX_GATHER_MS = 5;
const SAVEPOINT = CompiledQuery.raw("savepoint unit");
const RELEASE = CompiledQuery.raw("release unit");
const UNDO = CompiledQuery.raw("rollback to unit");

interface Unit {
  work: (tx: Sql) => Promise<unknown>;
  resolve: (value: unknown) => void;
  reject: (error: unknown) => void;
}

export async function inTransaction<T>(
  engine: Engine,
  { begin, commit }: Pick<Engine, "begin" | "commit">,
  work: (tx: Sql) => Promise<T>,
): Promise<T> {
  return engine.db.connection().execute(async (db) => {
    const run = (text: string) => db.executeQuery(CompiledQuery.raw(text));
    try {
      await run(begin);
      const result = await work({ db, dialect: engine.dialect });
      await run(commit);
      return result;
    } catch (error) {
      // The first error is the one to report; after it there may be nothing left to roll back.
      await run("rollback").catch(() => {});
      throw error;
    }
  });
}

/**
 * The one way to change the database. Writes run one at a time, each all or nothing. Those that
 * wait together share a commit, and so one sync to disk, and none is answered before that commit.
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
      const batch = this.queue.splice(0, MAX_BATCH);
      try {
        const answers = await inTransaction(this.engine, this.engine, (tx) =>
          runBatch(tx, batch),
        );
        for (const answer of answers) answer();
        this.onCommit();
      } catch (error) {
        for (const unit of batch) unit.reject(error);
      }
    }
    this.draining = undefined;
  }
}

async function runBatch(tx: Sql, batch: Unit[]): Promise<(() => void)[]> {
  const answers: (() => void)[] = [];
  let changed = false;
  for (const unit of batch) {
    await tx.db.executeQuery(SAVEPOINT);
    try {
      const value = await unit.work(tx);
      answers.push(() => unit.resolve(value));
      changed = true;
    } catch (error) {
      await tx.db.executeQuery(UNDO).catch(() => Promise.reject(error));
      answers.push(() => unit.reject(error));
    }
    await tx.db.executeQuery(RELEASE);
  }
  // Whatever a server keeps in memory is good only while this stamp stands.
  if (changed)
    await tx.db.updateTable("revision").set({ stamp: randomUUID() }).execute();
  return answers;
}
