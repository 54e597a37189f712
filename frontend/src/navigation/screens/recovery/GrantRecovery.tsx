import {
  api,
  sayRange,
  t,
  type MemberRecord,
  type RecoveryRequest,
} from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { ItemCard } from "../../../components/ItemCard";
import { Page } from "../../../components/Page";
import { Section } from "../../../components/Section";
import { VStack } from "../../../components/Stacks";
import { Loaded } from "../../../components/States";
import { useFacts } from "../../../hooks/useFacts";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { useWrite } from "../../../hooks/useWrite";
import { useLeaveGuard } from "../../useLeaveGuard";
import { Tick } from "./ClassChoice";
import { Outlook } from "./PendingPage";
import { sayQuoted } from "./phrases";
import { RangeField } from "./RangeField";
import { ReasonField } from "./ReasonField";
import { presetRange, restOfRange } from "./recoveryRanges";
import { GrantSummary, useGrant } from "./useGrant";

type WaitingProps = {
  requests: RecoveryRequest[];
  closingId: string | undefined;
  /** Null leaves them all waiting. */
  onChoose: (id: string | null) => void;
};

function WaitingRequests({
  requests,
  closingId,
  onChoose,
}: WaitingProps): ReactElement | null {
  if (requests.length === 0) return null;
  return (
    <Section
      label={t("grant.alreadyAsked")}
      footnote={t(closingId ? "grant.closesRequest" : "grant.closesNone")}
    >
      <VStack role="radiogroup" aria-label={t("grant.alreadyAsked")}>
        {requests.map((request) => {
          const checked = request.id === closingId;
          return (
            <ItemCard
              key={request.id}
              title={sayRange(request)}
              detail={sayQuoted(request.note)}
              checked={checked}
              trailing={<Tick checked={checked} />}
              onPress={() => onChoose(checked ? null : request.id)}
            />
          );
        })}
      </VStack>
    </Section>
  );
}

function GrantForm({
  record: { member, pendingRequests },
}: {
  record: MemberRecord;
}): ReactElement {
  const { today } = useGymClock();
  const { membership } = member;
  // It starts from the member's oldest pending request, if they have one.
  const [asked] = useState(pendingRequests[0]);
  const [chosen, setChosen] = useState(asked && restOfRange(asked, today));
  const [requestId, setRequestId] = useState<string | null>();
  const [reason, setReason] = useState("");
  const range = chosen ?? presetRange("thisWeek", membership, today);
  const grant = useGrant(member.id, range, asked?.sessionId ?? null);

  const params = { id: member.id };
  const body = { ...range, ...grant.terms, requestId };
  const facts = useFacts(
    api.grantRecovery,
    { params, body },
    { enabled: grant.settled },
  );
  const leave = useLeaveGuard(reason !== "");
  const write = useWrite(async (_: void, send) => {
    await facts.confirm(send, { params, body: { ...body, reason } });
    leave();
    return t("grant.done");
  });

  const footer = (
    <>
      <Outlook facts={facts} question={grant.question}>
        <GrantSummary facts={facts.data} />
      </Outlook>
      <Button
        needsServer
        label={t("grant.action")}
        disabled={!facts.ready || !!facts.error}
        pending={write.pending}
        onPress={() => write.run()}
      />
    </>
  );
  return (
    <Page label={t("grant.title")} title={member.fullName} footer={footer}>
      <WaitingRequests
        requests={pendingRequests}
        closingId={
          requestId === null
            ? undefined
            : (requestId ?? facts.data?.closes?.id ?? asked?.id)
        }
        onChoose={setRequestId}
      />
      <RangeField
        label={t("grant.when")}
        value={range}
        membership={membership}
        today={today}
        onChange={setChosen}
      />
      {grant.panel}
      <ReasonField value={reason} onChange={setReason} />
    </Page>
  );
}

/** For a member who asks at the desk. */
export function GrantRecovery({
  route: { params },
}: StaticScreenProps<{ id: string }>): ReactElement {
  const [day] = useState(useGymClock().today);
  const query = useServer(
    api.recoveryFacts,
    { params, query: { fromDate: day, toDate: day } },
    { gcTime: 0 },
  );
  if (query.data) return <GrantForm record={query.data} />;
  return (
    <Page label={t("grant.title")} title={t("request.member")}>
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}
