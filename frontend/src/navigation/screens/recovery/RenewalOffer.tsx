import { api, t, type RefusalCode } from "@gym/contract";
import type { ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { openSheet } from "../../../context/sheets";
import { useServer } from "../../../hooks/useServer";
import { LATEST_RENEWAL, RenewalSheet } from "../membership/RenewalSheet";

const CURED_BY_RENEWAL: RefusalCode[] = [
  "MEMBERSHIP_ENDED",
  "NO_MEMBERSHIP",
  "OUTSIDE_MEMBERSHIP",
];

export const isCuredByRenewal = (code: string): boolean =>
  CURED_BY_RENEWAL.some((cured) => cured === code);

/** The way to ask for a renewal, or word that one is already waiting. */
export function RenewalOffer(): ReactElement | null {
  const renewals = useServer(api.myRenewals, LATEST_RENEWAL).data;
  if (!renewals) return null;
  if (renewals.items[0]?.status === "pending")
    return <AppText kind="detail">{t("recovery.renewalWaiting")}</AppText>;
  return (
    <Button
      compact
      needsServer
      look="outline"
      label={t("recovery.askRenewal")}
      onPress={() => openSheet(<RenewalSheet />)}
    />
  );
}
