import {
  api,
  MINUTE_MS,
  versionStanding,
  type Release,
  type VersionStanding,
} from "@gym/contract";
import { useRefusedAsOutdatedAt } from "../context/launch";
import { installedApp } from "../device/installedApp";
import { useServer } from "./useServer";

const THIS_PLATFORM = { query: { platform: installedApp.platform } };

export interface ReleaseCheck {
  release: Release | undefined;
  standing: VersionStanding;
  /** Asks now. Undefined if no good answer came. */
  check: () => Promise<VersionStanding | undefined>;
}

/** The last good answer stands until a better one comes, so a failed check changes nothing. */
export function useRelease(): ReleaseCheck {
  const { data, dataUpdatedAt, refetch } = useServer(
    api.appVersion,
    THIS_PLATFORM,
    { networkMode: "always", staleTime: MINUTE_MS, retryOnMount: false },
  );
  const refusedAt = useRefusedAsOutdatedAt();
  return {
    release: data,
    standing:
      refusedAt > dataUpdatedAt
        ? "blocked"
        : versionStanding(installedApp.version, data),
    check: async () => {
      const result = await refetch();
      return result.isSuccess
        ? versionStanding(installedApp.version, result.data)
        : undefined;
    },
  };
}
