import { MINUTE_MS } from "@gym/contract";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import { UpdateBanner, updateHeadline } from "./UpdateNotice";
import { useRefusedAsOutdatedAt } from "../../../context/launch";
import { useDeviceMemory } from "../../../device/deviceMemory";
import { useRelease } from "../../../hooks/useRelease";
import { useWhenQuiet } from "../../../hooks/useWhenQuiet";
import { openUpdateCard, startUpdate } from "./updating";

const QUIET_FOR_MS = 1500;

/** Checks the version at launch, and shows the banner and, once a version, the card. */
export function VersionWatch({
  atRest,
}: {
  atRest: boolean;
}): ReactElement | null {
  const { release, status, check } = useRelease();
  const refusedAt = useRefusedAsOutdatedAt();
  const seen = useDeviceMemory((memory) => memory.versionCardsSeen);
  const newer = status === "behind" ? release : undefined;
  const latest = newer?.latest;

  const checkNow = useEffectEvent(() => void check());
  useEffect(() => checkNow(), [refusedAt]);
  // Signed out there is no live stream, so a blocked app asks by itself.
  useEffect(() => {
    const timer =
      status === "blocked"
        ? setInterval(() => checkNow(), MINUTE_MS)
        : undefined;
    return () => clearInterval(timer);
  }, [status]);
  useEffect(
    () =>
      void (
        latest &&
        AccessibilityInfo.announceForAccessibility(updateHeadline(latest))
      ),
    [latest],
  );
  useWhenQuiet(
    atRest && !!latest && !seen.includes(latest) && latest,
    QUIET_FOR_MS,
    () => newer && openUpdateCard(newer),
  );

  if (!newer) return null;
  return (
    <UpdateBanner
      testID="update-banner"
      latest={newer.latest}
      onOpen={() => openUpdateCard(newer)}
      onUpdate={() => startUpdate(newer)}
    />
  );
}
