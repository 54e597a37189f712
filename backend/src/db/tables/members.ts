import type { ImportJob } from "@gym/contract";
import type { Signals } from "./signals";

export interface MembersTables {
  importJob: ImportJob & { attempt: number; updatedAt: string };
}

export const membersTables: Signals<MembersTables> = {
  importJob: { topic: "server" },
};
