import {
  api,
  daysApart,
  ENDING_WARNING_DAYS,
  isUnlimited,
  LOW_SESSIONS,
  stillUsable,
  t,
  type Balance,
} from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";
import { Callout } from "../../../components/Callout";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Loaded } from "../../../components/States";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { MakeUps } from "../recovery/MakeUps";
import { Recoveries } from "../recovery/Recoveries";
import { BalanceFigures } from "./BalanceFigures";
import { sayMembership } from "./phrases";
import { AskForRenewalButton } from "./RenewalSheet";

/** Why it is time to renew, if it is. A renewal would not help a suspended member. */
function sayRunningOut(
  { membership, remaining }: Balance,
  today: string,
): string | undefined {
  if (!membership || membership.status === "suspended") return undefined;
  const day = membership.endDate;
  if (day < today) return t("balance.ended");
  if (daysApart(today, day) <= ENDING_WARNING_DAYS)
    return t("balance.ending", { day });
  if (remaining > LOW_SESSIONS || isUnlimited(membership)) return undefined;
  return remaining === 0
    ? t("booking.obstacle.NO_SESSIONS")
    : t("membership.alert.left", { count: remaining });
}

export function Sessions(): ReactElement {
  const navigation = useNavigation();
  const { today } = useGymClock();
  const query = useServer(api.balance, {});
  return (
    <Page
      tab
      label={
        query.data
          ? sayMembership(query.data.membership, today)
          : t("balance.yours")
      }
      title={t("balance.title")}
    >
      <Loaded query={query}>
        {(balance) => (
          <>
            <BalanceFigures balance={balance} middle="attended" />
            {!balance.pendingRenewal && (
              <Callout tone="news" text={sayRunningOut(balance, today)}>
                <AskForRenewalButton compact />
              </Callout>
            )}
            <Recoveries today={today} />
            <MakeUps
              credits={stillUsable(balance.credits, today)}
              membership={balance.membership}
            />
            <RowGroup>
              <Row
                label={t("ledger.history")}
                detail={t("ledger.ownHint")}
                onPress={() => navigation.navigate("MyLedger")}
              />
            </RowGroup>
          </>
        )}
      </Loaded>
    </Page>
  );
}
