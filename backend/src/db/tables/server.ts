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
  };
}

export const serverTables: Signals<ServerTables> = {
  storedAnswer: null,
  crashReport: null,
};
