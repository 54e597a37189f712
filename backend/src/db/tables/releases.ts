import type { StorePlatform } from "@gym/contract";
import type { Generated } from "kysely";
import type { Signals } from "./signals";

export interface ReleasesTables {
  appRelease: {
    seq: Generated<number>;
    platform: StorePlatform;
    minimum: string;
    latest: string;
    storeUrl: string | null;
    notes: string;
    actorId: string | null;
    at: string;
  };
}

export const releasesTables: Signals<ReleasesTables> = {
  appRelease: { topic: "releases", everyone: true },
};
