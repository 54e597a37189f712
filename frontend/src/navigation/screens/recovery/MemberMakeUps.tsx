import {
  api,
  creditRange,
  sayRange,
  stillUsable,
  t,
  type Credit,
} from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { sayCreditOrigin } from "./phrases";

/** For the member's page: their pending recoveries and their make-ups. Nothing, where they have neither. */
export function MemberMakeUps({
  member,
}: {
  member: { id: string };
}): ReactElement | null {
  const navigation = useNavigation();
  const { today } = useGymClock();
  const [unfolded, setUnfolded] = useState(false);
  const { data } = useServer(api.memberCredits, { params: { id: member.id } });
  if (!data || data.items.length + data.pendingRequests.length === 0)
    return null;

  const usable = stillUsable(data.items, today);
  const ended = data.items.filter((credit) => !usable.includes(credit));
  const opens = (id: string | null) =>
    id ? () => navigation.navigate("Decision", { id }) : undefined;
  const row = (credit: Credit): ReactElement => (
    <Row
      key={credit.id}
      label={sayCreditOrigin(credit)}
      detail={sayRange(creditRange(credit))}
      value={t(`makeUp.status.${credit.status}`)}
      onPress={opens(credit.requestId)}
    />
  );
  const rows = [
    ...data.pendingRequests.map((request) => (
      <Row
        key={request.id}
        label={t("decision.recoveryRequest")}
        detail={sayRange(request)}
        value={t("request.stage.pending")}
        onPress={opens(request.id)}
      />
    )),
    ...usable.map(row),
    ...(unfolded ? ended.map(row).reverse() : []),
  ];
  return (
    <Section label={t("makeUp.section")}>
      {rows.length > 0 && <RowGroup>{rows}</RowGroup>}
      {!unfolded && ended.length > 0 && (
        <Button
          look="quiet"
          label={t("makeUp.showEnded", { count: ended.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Section>
  );
}
