import type { StorePlatform } from "@gym/contract";
import type { Generated } from "kysely";
import type { Signals } from "./signals";

export interface ReleasesTables {
  appRelease: {
    seq: Generated<number>;
    platform: StorePlatform;
    minimum: string;
    /** The day on which `minimum` starts. Null where it started at once. */
    requiredFrom: string | null;
    /** The minimum that is in force until that day. */
    earlierMinimum: string | null;
    /** When older apps were told that it starts tomorrow. */
    remindedAt: string | null;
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
