import {
  api,
  PAYMENT_WORDS,
  sayClass,
  sayCount,
  type LedgerLine,
  type LedgerReason,
} from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded, ShowMore } from "../../../components/States";
import { useServer, useServerPages } from "../../../hooks/useServer";
import { joined, sayStamp } from "../../../utils/phrases";
import { AccountHistory } from "../access/AccountHistory";

const REASONS: Record<LedgerReason, string> = {
  opening: "Opening balance",
  booked: "Booked",
  refunded: "Refunded",
  late_cancel: "Late cancel",
  renewed: "Renewed",
  adjusted: "Changed by staff",
  recovery_granted: "Recovery granted",
  recovery_revoked: "Recovery revoked",
  credit_restored: "Make-up restored",
  credit_expired: "Make-up expired",
};

function sayChange({ sessions, credits }: LedgerLine): string {
  const amount = sessions || credits;
  return `${amount < 0 ? "−" : "+"}${sayCount(Math.abs(amount), PAYMENT_WORDS[credits ? "credit" : "session"])}`;
}

export function MemberHistory({
  route: { params },
}: StaticScreenProps<{ id: string }>): ReactElement {
  const member = useServer(api.member, { params }).data;
  const ledger = useServerPages(api.ledger, { params, query: { limit: 30 } });
  return (
    <Page label={member?.fullName ?? "Member"} title="History">
      <AccountHistory memberId={params.id} />
      <Section label="Balance">
        <Loaded query={ledger}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState text="No sessions yet" />
            ) : (
              <RowGroup>
                {items.map((line) => (
                  <Row
                    key={line.seq}
                    label={joined(
                      REASONS[line.reason],
                      line.session && sayClass(line.session),
                      line.note,
                    )}
                    detail={sayStamp(line)}
                    value={sayChange(line)}
                  />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
        <ShowMore pages={ledger} />
      </Section>
    </Page>
  );
}
