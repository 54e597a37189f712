import { api, saySlot } from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useGymClock } from "../../../hooks/useGymClock";
import { useMe } from "../../../hooks/useMe";
import { useServer } from "../../../hooks/useServer";
import { OwnAccount } from "../access/OwnAccount";
import { CalendarSection } from "../notices/CalendarControls";
import { ReminderSection } from "../notices/ReminderRows";
import { RequestCard } from "../recovery/RequestCard";
import { WithdrawButton } from "../recovery/WithdrawButton";
import { sayMembership } from "./phrases";
import { LATEST_RENEWAL, PAYMENT_NOTE, RenewalSheet } from "./RenewalSheet";

export function Profile(): ReactElement {
  const me = useMe();
  const { today } = useGymClock();
  const renewal = useServer(api.myRenewals, LATEST_RENEWAL).data?.items[0];
  return (
    <Page tab label={me.fullName} title="Profile">
      <Section label="Membership" footnote={PAYMENT_NOTE}>
        <RowGroup>
          <Row label={sayMembership(me.membership, today)} />
        </RowGroup>
        {renewal && renewal.status !== "withdrawn" && (
          <RequestCard request={renewal}>
            <WithdrawButton request={renewal} />
          </RequestCard>
        )}
        {renewal?.status !== "pending" && (
          <Button
            needsServer
            look="outline"
            label="Ask for a renewal"
            onPress={() => openSheet(<RenewalSheet />)}
          />
        )}
      </Section>
      <Section
        label="Fixed slots"
        footnote="You are booked into these when each week is published. The gym sets them."
      >
        <Loaded query={useServer(api.myFixedSlots, {})}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState text="You have no fixed slots" />
            ) : (
              <RowGroup>
                {items.map((slot) => (
                  <Row key={slot.id} label={slot.name} value={saySlot(slot)} />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
      </Section>
      <ReminderSection />
      <CalendarSection />
      <OwnAccount />
    </Page>
  );
}
