import { t, type NoticeType, type PushedNotice } from "@gym/contract";
import { openSheet } from "../../../context/sheets";
import { RenewalSheet } from "../membership/RenewalSheet";

const CALL_FOR_RENEWAL: string[] = [
  "membership_ending",
  "sessions_low",
] satisfies NoticeType[];

/** The one thing to do about an alert, where there is one. */
export function shortcutFor({
  type,
}: PushedNotice): { label: string; run: () => void } | undefined {
  if (!CALL_FOR_RENEWAL.includes(type)) return undefined;
  return {
    label: t("notices.askRenewal"),
    run: () => openSheet(<RenewalSheet />),
  };
}
