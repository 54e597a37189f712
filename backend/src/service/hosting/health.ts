import { setTimeout as after } from "node:timers/promises";
import { DAY_MS, msg, type Outage } from "@gym/contract";
import { outageOf } from "../../db/outages";
import type { Store } from "../../db/store";
import { inTransaction } from "../../db/transaction";
import { writeAndRemoveFiller } from "../../repository/hosting";
import { Refusal } from "../../utils/refusal";

/** Anyone can ask, so a good answer is reused for this long. */
const GOOD_FOR_MS = 2000;
/** Shorter than most monitors wait, so that they get a cause and not a timeout. */
const PATIENCE_MS = 3000;

export function unavailable(cause: Outage): Refusal {
  return new Refusal({
    code: "UNAVAILABLE",
    message: msg(`server.outage.${cause}`),
    cause,
  });
}

/** What this one server knows of its own state. It is kept in memory, since the database may be what is wrong. */
export class Health {
  private goodUntil = 0;
  private probing: Promise<Outage | undefined> | undefined;
  private proxy: { address: string; seenAt: number } | undefined;

  constructor(private readonly store: Store) {}

  /** Why a booking could not be stored now, found by making a write. Undefined when it could. */
  async outage(): Promise<Outage | undefined> {
    if (performance.now() < this.goodUntil) return undefined;
    this.probing ??= this.probe().finally(() => (this.probing = undefined));
    return Promise.race([
      this.probing,
      after(PATIENCE_MS, "locked" as const, { ref: false }),
    ]);
  }

  noteFailure(): void {
    this.goodUntil = 0;
  }

  noteUntrustedProxy(address: string): void {
    this.proxy = { address, seenAt: performance.now() };
  }

  /** The address of one that passed on a request within the last day. */
  untrustedProxy(): string | null {
    return this.proxy && performance.now() - this.proxy.seenAt < DAY_MS
      ? this.proxy.address
      : null;
  }

  private async probe(): Promise<Outage | undefined> {
    const { engine } = this.store;
    try {
      // Not through the store, which would tell other servers and empty every cache.
      await inTransaction(
        engine,
        { begin: engine.begin, commit: "commit" },
        writeAndRemoveFiller,
      );
      this.goodUntil = performance.now() + GOOD_FOR_MS;
      return undefined;
    } catch (error) {
      return outageOf(error) ?? "unreachable";
    }
  }
}
