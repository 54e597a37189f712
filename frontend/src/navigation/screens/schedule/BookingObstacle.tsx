import { api, type Balance } from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { openSheet } from "../../../context/sheets";
import { useServer } from "../../../hooks/useServer";
import { LATEST_RENEWAL, RenewalSheet } from "../membership/RenewalSheet";

function obstacleIn({
  membership,
  remaining,
  credits,
}: Balance): string | false {
  if (!membership) return "You have no membership yet.";
  if (membership.status === "suspended")
    return "Your membership is suspended, so you cannot book. Ask at the gym.";
  if (membership.status === "expired") return "Your membership has ended.";
  const hasMakeUp = credits.some(({ status }) => status === "available");
  return remaining === 0 && !hasMakeUp && "You have no sessions left.";
}

/** Says, before any tap, why the member cannot book, and offers the way on. */
export function BookingObstacle({
  balance,
}: {
  balance: Balance;
}): ReactElement {
  const obstacle = obstacleIn(balance);
  const renewable = !!obstacle && balance.membership?.status !== "suspended";
  const renewal = useServer(api.myRenewals, LATEST_RENEWAL, {
    enabled: renewable,
  }).data?.items[0];
  const asked = renewable && renewal?.status === "pending";
  return (
    <Callout
      tone="neutral"
      text={
        asked ? `${obstacle} Your renewal request is with the gym.` : obstacle
      }
    >
      {renewable && !asked && (
        <Button
          compact
          needsServer
          look="outline"
          label="Ask for a renewal"
          onPress={() => openSheet(<RenewalSheet />)}
        />
      )}
    </Callout>
  );
}
