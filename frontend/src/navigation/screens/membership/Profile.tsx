import { api, FIRST_PLAN_ID, sayRange, saySlot, t } from "@gym/contract";
import type { ReactElement } from "react";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded } from "../../../components/States";
import { useGymClock } from "../../../hooks/useGymClock";
import { useMe } from "../../../hooks/useMe";
import { useServer } from "../../../hooks/useServer";
import { OwnAccount } from "../access/OwnAccount";
import { CalendarSection } from "../notices/CalendarControls";
import { ReminderSection } from "../notices/ReminderRows";
import { RequestCard } from "../recovery/RequestCard";
import { useFreshAnswers } from "../recovery/useFreshAnswers";
import { WithdrawButton } from "../recovery/WithdrawButton";
import { sayMembership } from "./phrases";
import { AskForRenewalButton, LATEST_RENEWAL } from "./RenewalSheet";

export function Profile(): ReactElement {
  const me = useMe();
  const { membership } = me;
  const { today } = useGymClock();
  const renewal = useServer(api.myRenewals, LATEST_RENEWAL).data?.items[0];
  useFreshAnswers(renewal ? [renewal] : []);
  return (
    <Page tab label={me.fullName} title={t("profile.title")}>
      <Section
        label={t("membership.label")}
        footnote={t("renewal.paymentNote")}
      >
        <RowGroup>
          <Row label={sayMembership(membership, today)} />
          {membership && membership.planId !== FIRST_PLAN_ID && (
            <Row label={t("plan.label")} value={membership.plan.name} />
          )}
          {membership?.pauses.map((pause) => (
            <Row
              key={pause.id}
              label={t("pause.label")}
              value={sayRange(pause)}
            />
          ))}
        </RowGroup>
        {renewal && renewal.status !== "withdrawn" && (
          <RequestCard request={renewal}>
            <WithdrawButton request={renewal} />
          </RequestCard>
        )}
        {renewal?.status !== "pending" && <AskForRenewalButton />}
      </Section>
      <Section label={t("profile.slots")} footnote={t("profile.slotsNote")}>
        <Loaded query={useServer(api.myFixedSlots, {})}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState text={t("profile.noSlots")} />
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
