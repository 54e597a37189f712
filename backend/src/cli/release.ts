import { api, type StorePlatform } from "@gym/contract";
import { amendRelease } from "../service/releases/announcing";
import { currentRelease } from "../service/releases/releases";
import { checked, print, withStore } from "./shell";

export interface ReleaseOptions {
  platform: StorePlatform;
  latest: string;
  minimum?: string;
  requiredFrom?: string;
  storeUrl?: string;
  note?: string[];
}

/** What is left out stays as it is, except that notes belong to their version and a date to its minimum. */
export function release({
  platform,
  latest,
  minimum,
  requiredFrom,
  storeUrl,
  note,
}: ReleaseOptions): Promise<void> {
  return withStore(async (store) => {
    const { answer } = await store.write(null, async (tx) => {
      const current = await currentRelease(tx, platform);
      if (!storeUrl && !current.storeUrl)
        throw new Error(`The first ${platform} release needs --store-url`);
      const changes = checked(api.amendRelease.body, {
        latest,
        minimum,
        requiredFrom: requiredFrom ?? (minimum ? null : undefined),
        storeUrl,
        notes: note ?? (latest === current.latest ? undefined : []),
      });
      return amendRelease(tx, platform, changes);
    });
    const { upcoming } = answer;
    const later = upcoming
      ? ` (${upcoming.minimum} from ${upcoming.requiredFrom})`
      : "";
    print(
      `${platform}: latest ${answer.latest}, minimum ${answer.minimum}${later}, ${answer.storeUrl}`,
    );
  });
}
