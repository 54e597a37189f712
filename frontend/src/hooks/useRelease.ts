import {
  api,
  MINUTE_MS,
  versionStatus,
  type Release,
  type VersionStatus,
} from "@gym/contract";
import { useEffect } from "react";
import { create } from "zustand";
import { useRefusedAsOutdatedAt } from "../context/launch";
import { installedApp } from "../device/installedApp";
import { useServer } from "./useServer";
import { useUnsavedCount } from "./useUnsavedWork";

const THIS_PLATFORM = { query: { platform: installedApp.platform } };
const LAUNCHED_AT = Date.now();

/** In a browser: whether the server now has other scripts than those that this page loaded. */
function servesAnotherBuild(release: Release | undefined): boolean {
  if (installedApp.platform !== "web" || __DEV__) return false;
  const loaded = Array.from(document.scripts, (tag) => tag.getAttribute("src"));
  return !!release?.scripts?.some((src) => !loaded.includes(src));
}

function statusOf(release: Release | undefined, readAt: number): VersionStatus {
  const status = versionStatus(installedApp.version, release);
  // An answer saved before this launch may describe the build that has just been replaced.
  const rebuilt = readAt >= LAUNCHED_AT && servesAnotherBuild(release);
  return status === "current" && rebuilt ? "behind" : status;
}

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
      refusedAt > dataUpdatedAt ? "blocked" : statusOf(data, dataUpdatedAt),
    check: async () => {
      const result = await refetch();
      return result.isSuccess
        ? statusOf(result.data, result.dataUpdatedAt)
        : undefined;
    },
  };
}

const useNoticeIsUp = create<boolean>(() => false);

/**
 * Whether the blocking notice takes the place of the app's screens. It waits for unsaved work, such as slips that
 * cannot be shown again. Once it is up, a form opened from it does not take it down.
 */
export function useIsBlocked(): boolean {
  const { status } = useRelease();
  const unsaved = useUnsavedCount((count) => count > 0);
  const alreadyUp = useNoticeIsUp();
  const blocked = status === "blocked" && (alreadyUp || !unsaved);
  useEffect(() => useNoticeIsUp.setState(blocked), [blocked]);
  return blocked;
}
