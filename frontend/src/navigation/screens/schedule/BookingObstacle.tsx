import { api, say, t, type Obstacle } from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { openSheet } from "../../../context/sheets";
import { useServer } from "../../../hooks/useServer";
import { LATEST_RENEWAL, RenewalSheet } from "../membership/RenewalSheet";

/** These refusals are written for the desk too, so the member's own screens say them to "you". */
const SAID_TO_MEMBER = [
  "NO_MEMBERSHIP",
  "MEMBERSHIP_SUSPENDED",
  "MEMBERSHIP_ENDED",
  "NO_SESSIONS",
] as const;

function sayObstacle({ code, message }: Obstacle): string {
  const known = SAID_TO_MEMBER.find((each) => each === code);
  return known ? t(`booking.obstacle.${known}`) : `${message}.`;
}

/** Says, before any tap, why the server would refuse a booking, and offers the way on. */
export function BookingObstacle({
  obstacle,
}: {
  obstacle: Obstacle;
}): ReactElement {
  const { needsRenewal } = obstacle;
  const renewal = useServer(api.myRenewals, LATEST_RENEWAL, {
    enabled: needsRenewal,
  }).data?.items[0];
  const asked = needsRenewal && renewal?.status === "pending";
  return (
    <Callout
      tone="neutral"
      text={say([
        sayObstacle(obstacle),
        asked ? t("booking.renewalPending") : "",
      ])}
    >
      {needsRenewal && !asked && (
        <Button
          compact
          needsServer
          look="outline"
          label={t("booking.askRenewal")}
          onPress={() => openSheet(<RenewalSheet />)}
        />
      )}
    </Callout>
  );
}
