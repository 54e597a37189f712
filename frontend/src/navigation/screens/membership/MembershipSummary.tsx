// The top of a member's page: what the desk is most often asked, and Renew.
import {
  api,
  sayDay,
  sayRange,
  t,
  type Balance,
  type Member,
  type Membership,
} from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Row, RowGroup } from "../../../components/Rows";
import { VStack } from "../../../components/Stacks";
import { Loaded } from "../../../components/States";
import { Tappable } from "../../../components/Tappable";
import { openSheet } from "../../../context/sheets";
import { useServer } from "../../../hooks/useServer";
import { BalanceFigures } from "./BalanceFigures";
import { EndDateSheet, MemberPlanSheet } from "./MembershipSheets";
import { NewPauseSheet, PauseSheet } from "./PauseSheets";
import { usePlans } from "./PlanField";
import { RenewSheet } from "./RenewSheet";

type Props = { member: Member };

function TermRows({
  member,
  membership,
}: Props & { membership: Membership }): ReactElement {
  const hasChoice = usePlans().length > 1;
  const { pauses } = membership;
  const addPause = (): void =>
    openSheet(<NewPauseSheet membership={membership} />);
  return (
    <RowGroup>
      {hasChoice && (
        <Row
          label={t("plan.label")}
          value={membership.plan.name}
          onPress={() => openSheet(<MemberPlanSheet membership={membership} />)}
        />
      )}
      {!!member.phone && (
        <Row label={t("membership.phone")} value={member.phone} />
      )}
      <Row
        label={t("membership.endDate")}
        value={sayDay(membership.endDate, "full")}
        onPress={() => openSheet(<EndDateSheet membership={membership} />)}
      />
      {pauses.map((pause) => (
        <Row
          key={pause.id}
          label={t("pause.label")}
          value={sayRange(pause)}
          onPress={() => openSheet(<PauseSheet pause={pause} />)}
        />
      ))}
      {membership.status !== "expired" &&
        (pauses.length > 0 ? (
          <Row label={t("pause.another")} onPress={addPause} />
        ) : (
          <Row
            label={t("pause.label")}
            value={t("pause.none")}
            onPress={addPause}
          />
        ))}
    </RowGroup>
  );
}

function AskedForRenewal({
  id,
  months,
}: NonNullable<Balance["pendingRenewal"]>): ReactElement {
  const navigation = useNavigation();
  return (
    <Tappable onPress={() => navigation.navigate("Decision", { id })}>
      <Callout tone="news" text={t("renewal.asked", { months })} />
    </Tappable>
  );
}

export function MembershipSummary({ member }: Props): ReactElement {
  const query = useServer(api.memberBalance, { params: { id: member.id } });
  const { membership } = member;
  const asked = query.data?.pendingRenewal;
  return (
    <VStack gap={12}>
      {membership && (
        <Loaded query={query}>
          {(balance) => <BalanceFigures balance={balance} middle="booked" />}
        </Loaded>
      )}
      {asked && <AskedForRenewal {...asked} />}
      {membership && <TermRows member={member} membership={membership} />}
      <Button
        needsServer
        look={member.active ? "main" : "outline"}
        label={t(membership ? "renewal.renew" : "renewal.start")}
        onPress={() =>
          openSheet(<RenewSheet member={member} askedMonths={asked?.months} />)
        }
      />
    </VStack>
  );
}
