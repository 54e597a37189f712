import { isOlderVersion, t, type Release } from "@gym/contract";
import { installedApp } from "../../../device/installedApp";
import { useGymClock } from "../../../hooks/useGymClock";
import { useRelease } from "../../../hooks/useRelease";
import { sayAvailable, sayCountdown } from "./phrases";
import { deadlineOf } from "./updating";

export interface UpdateOffer {
  text: string;
  /** The release that the card describes. Missing where there is no newer version to describe. */
  newer?: Release;
}

/** What to say about an update that this app can still work without, if there is one. */
export function useUpdateOffer(): UpdateOffer | undefined {
  const { release, status } = useRelease();
  const { today } = useGymClock();
  if (!release || status === "current" || status === "blocked")
    return undefined;
  if (!isOlderVersion(installedApp.version, release.latest))
    return { text: t("update.newBuild") };
  const deadline = deadlineOf(release);
  return {
    text: deadline
      ? sayCountdown(deadline, today)
      : sayAvailable(release.latest),
    newer: release,
  };
}
