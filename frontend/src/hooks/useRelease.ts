import {
  api,
  MINUTE_MS,
  versionStatus,
  type Release,
  type VersionStatus,
} from "@gym/contract";
import { useRefusedAsOutdatedAt } from "../context/launch";
import { installedApp } from "../device/installedApp";
import { useServer } from "./useServer";

const THIS_PLATFORM = { query: { platform: installedApp.platform } };

export interface ReleaseCheck {
  release: Release | undefined;
  status: VersionStatus;
  /** Asks now. Undefined if no good answer came. */
  check: () => Promise<VersionStatus | undefined>;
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
    status:
      refusedAt > dataUpdatedAt
        ? "blocked"
        : versionStatus(installedApp.version, data),
    check: async () => {
      const result = await refetch();
      return result.isSuccess
        ? versionStatus(installedApp.version, result.data)
        : undefined;
    },
  };
}
