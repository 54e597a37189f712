import type { BackupFailure } from "@gym/contract";
import type { Generated } from "kysely";
import type { Signals } from "./signals";

export interface ServerTables {
  storedAnswer: {
    memberId: string;
    key: string;
    fingerprint: string;
    answer: string;
    at: string;
  };
  crashReport: {
    seq: Generated<number>;
    message: string;
    stack: string;
    platform: string | null;
    appVersion: string | null;
    day: string;
    /** A hash of its Idempotency-Key, so that a repeat is stored once. */
    keyHash: string | null;
  };
  /** One row: how the automatic backups are going. */
  backupRecord: {
    lastGoodOn: string | null;
    failedOn: string | null;
    failure: BackupFailure | null;
  };
  /** One row: what the clock has said so far. `gaps` is JSON. */
  clockRecord: {
    seenAt: string | null;
    doubtedAt: string | null;
    gaps: string;
  };
  /** Always empty once committed. `/health` writes here to learn whether it can. */
  writeProbe: { filler: string };
}

export const serverTables: Signals<ServerTables> = {
  storedAnswer: null,
  crashReport: null,
  backupRecord: { topic: "server" },
  clockRecord: null,
  writeProbe: null,
};
