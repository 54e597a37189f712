import { releaseInput, type StorePlatform } from "@gym/contract";
import { announceRelease, currentRelease } from "../service/releases/releases";
import { checked, print, withStore } from "./shell";

export interface ReleaseOptions {
  platform: StorePlatform;
  latest: string;
  minimum?: string;
  storeUrl?: string;
  note?: string[];
}

/** What is left out stays as it is, except that an older version's notes do not carry over to a new one. */
export function release({
  platform,
  latest,
  minimum,
  storeUrl,
  note,
}: ReleaseOptions): Promise<void> {
  return withStore(async (store) => {
    const announced = await store.write(null, async (tx) => {
      const current = await currentRelease(tx, platform);
      if (!storeUrl && !current.storeUrl)
        throw new Error(`The first ${platform} release needs --store-url`);
      const notes = note ?? (latest === current.latest ? current.notes : []);
      const input = {
        latest,
        minimum: minimum ?? current.minimum,
        storeUrl: storeUrl ?? current.storeUrl,
        notes,
      };
      return announceRelease(tx, platform, checked(releaseInput, input));
    });
    print(
      `${platform}: latest ${announced.latest}, minimum ${announced.minimum}, ${announced.storeUrl}`,
    );
  });
}
