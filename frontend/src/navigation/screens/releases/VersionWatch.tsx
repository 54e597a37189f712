import { HOUR_MS, MINUTE_MS, t } from "@gym/contract";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import { refused } from "../../../api/call";
import { useRefusedAsOutdatedAt } from "../../../context/launch";
import { useDeviceMemory } from "../../../device/deviceMemory";
import { useIsBlocked, useRelease } from "../../../hooks/useRelease";
import { useWhenQuiet } from "../../../hooks/useWhenQuiet";
import { UpdateBanner } from "./UpdateNotice";
import { cardIdOf, openUpdateCard, startUpdate } from "./updating";
import { useUpdateOffer } from "./useUpdateOffer";
import { useWhatsNew } from "./useWhatsNew";

const QUIET_FOR_MS = 1500;

/** Whether the server has sent this app a reply that it could not read. Only an update cures that. */
function useMetUnreadableReply(): boolean {
  const [met, setMet] = useState(false);
  useEffect(
    () =>
      refused.add((failure) => {
        if (failure.is("UNREADABLE_REPLY")) setMet(true);
      }),
    [],
  );
  return met;
}

/** The live stream brings each announcement, but not while signed out, and not when the web app's files are replaced. */
function useVersionChecks(unreadable: boolean): void {
  const { status, check } = useRelease();
  const refusedAt = useRefusedAsOutdatedAt();
  const checkNow = useEffectEvent(() => void check());
  useEffect(() => checkNow(), [refusedAt, unreadable]);
  const everyMs = status === "blocked" ? MINUTE_MS : HOUR_MS;
  useEffect(() => {
    const timer = setInterval(() => checkNow(), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
}

/** Keeps the version check current, and shows the banner and the cards. `atRest` is whether a card may open by itself. */
export function VersionWatch({
  atRest,
}: {
  atRest: boolean;
}): ReactElement | null {
  const { release, status } = useRelease();
  const noticeIsUp = useIsBlocked();
  const offer = useUpdateOffer();
  const unreadable = useMetUnreadableReply();
  useVersionChecks(unreadable);

  const newer = offer?.newer;
  const cardId = newer && cardIdOf(newer);
  const seen = useDeviceMemory((memory) => memory.versionCardsSeen);
  useWhenQuiet(
    atRest && !!cardId && !seen.includes(cardId) && cardId,
    QUIET_FOR_MS,
    () => newer && openUpdateCard(newer),
  );
  useWhatsNew(atRest && status === "current", QUIET_FOR_MS);

  const urgent =
    status === "blocked"
      ? t("update.whenFinished")
      : unreadable && t("update.unreadable");
  const text = !noticeIsUp && (urgent || offer?.text);
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!text) return null;
  return (
    <UpdateBanner
      testID="update-banner"
      text={text}
      urgent={!!urgent}
      onOpen={newer && (() => openUpdateCard(newer))}
      onUpdate={() => startUpdate(release)}
    />
  );
}
