import type { Signals } from "./signals";

export interface MembersTables {
  importJob: { id: string; updatedAt: string };
}

export const membersTables: Signals<MembersTables> = {
  importJob: { topic: "server" },
};
