import {
  api,
  sayRange,
  type BodyOf,
  type DayRange,
  type MemberRequest,
  type RecoveryRequest,
  type RenewalRequest,
} from "@gym/contract";
import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Across, Down } from "../../../components/Layout";
import { Page } from "../../../components/Page";
import { chooseRange } from "../../../components/RangeField";
import { Quoted, RequestCard } from "../../../components/RequestCard";
import { RoundButton } from "../../../components/RoundButton";
import { Loaded } from "../../../components/States";
import { Words } from "../../../components/Words";
import { openSheet } from "../../../context/sheets";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { useWrite } from "../../../hooks/useWrite";
import { firstName, sayDaysAgo } from "../../../utils/phrases";
import { restOfRange } from "../../../utils/recoveryRanges";
import { requestTitle } from "../../../utils/requestStory";
import { RenewalResult } from "./parts/MembershipSheets";
import { ReasonField } from "./parts/ReasonField";
import { RejectSheet, RevokeSheet } from "./parts/RefusalSheets";
import { useGrant } from "./parts/useGrant";
import { useLeaveGuard } from "./parts/useLeaveGuard";

type Verdict = BodyOf<typeof api.decide>;

function RequestPage({
  request,
  footer,
  children,
}: {
  request: MemberRequest;
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const { today } = useGymClock();
  return (
    <Page
      label={`${request.kind} request · ${sayDaysAgo(request.timeline[0]?.localDate ?? today, today)}`}
      title={request.memberName}
      actions={
        <RoundButton
          glyph="person-outline"
          label="Open member"
          onPress={() =>
            navigation.navigate("MemberPage", { id: request.memberId })
          }
        />
      }
      footer={footer}
    >
      {children}
    </Page>
  );
}

type PendingProps = {
  request: MemberRequest;
  terms?: Partial<Verdict>;
  possible: boolean;
  summary: ReactNode;
  children: ReactNode;
};

function Pending({
  request,
  terms,
  possible,
  summary,
  children,
}: PendingProps): ReactElement {
  const [reason, setReason] = useState("");
  const leave = useLeaveGuard(reason !== "");
  const send = async (body: Verdict): Promise<string> => {
    await call(api.decide, { params: { id: request.id }, body });
    leave();
    return `${body.decision === "approve" ? "Approved" : "Rejected"}. ${firstName(request.memberName)} has been told`;
  };
  const approve = useWrite(() =>
    send({ ...terms, decision: "approve", reason }),
  );
  const reject = (): void =>
    openSheet(
      <RejectSheet
        reason={reason}
        send={(why) => send({ decision: "reject", reason: why })}
      />,
    );
  const footer = (
    <>
      {summary}
      <Across>
        <Button
          grow
          needsServer
          look="outline"
          label="Reject"
          disabled={approve.pending}
          onPress={reject}
        />
        <Button
          grow
          needsServer
          label="Approve"
          disabled={!possible}
          pending={approve.pending}
          onPress={() => approve.run()}
        />
      </Across>
    </>
  );
  return (
    <RequestPage request={request} footer={footer}>
      {children}
      <ReasonField value={reason} onChange={setReason} />
    </RequestPage>
  );
}

function PendingRecovery({
  request,
}: {
  request: RecoveryRequest;
}): ReactElement {
  const { today } = useGymClock();
  const [changed, setChanged] = useState<DayRange>();
  const range = changed ??
    restOfRange(request, today) ?? { fromDate: today, toDate: today };
  const { member, panel, ...grant } = useGrant(request.memberId, range);
  const changeDates = (): void =>
    chooseRange({
      value: range,
      membership: member?.membership ?? null,
      today,
      onChange: setChanged,
    });
  return (
    <Pending request={request} {...grant}>
      <Card>
        <Across>
          <Down grow gap={2}>
            <Words kind="heading">{sayRange(changed ?? request)}</Words>
            {changed && (
              <Words kind="small">Asked for {sayRange(request)}</Words>
            )}
          </Down>
          <RoundButton
            glyph="calendar-outline"
            label="Change dates"
            onPress={changeDates}
          />
        </Across>
        <Quoted text={request.note} />
      </Card>
      {panel}
    </Pending>
  );
}

function PendingRenewal({
  request,
}: {
  request: RenewalRequest;
}): ReactElement {
  const member = useServer(
    api.member,
    { params: { id: request.memberId } },
    { staleTime: 0 },
  );
  return (
    <Pending
      request={request}
      possible={!!member.data}
      summary={
        <Words kind="small">
          Take the payment at the desk, outside the app.
        </Words>
      }
    >
      <Card>
        <Words kind="heading">{requestTitle(request)}</Words>
      </Card>
      <Loaded query={member}>
        {({ membership }) => (
          <RenewalResult membership={membership} months={request.months} />
        )}
      </Loaded>
    </Pending>
  );
}

export function Decision({
  route: { params },
}: StaticScreenProps<{ id: string }>): ReactElement {
  const query = useServer(api.request, { params }, { staleTime: 0 });
  const request = query.data;
  if (!request) {
    return (
      <Page label="Request" title="Request">
        <Loaded query={query}>{() => null}</Loaded>
      </Page>
    );
  }
  if (request.status === "pending")
    return request.kind === "recovery" ? (
      <PendingRecovery request={request} />
    ) : (
      <PendingRenewal request={request} />
    );
  return (
    <RequestPage request={request}>
      <RequestCard forStaff request={request}>
        {request.kind === "recovery" &&
          request.credit?.status === "available" && (
            <Button
              compact
              needsServer
              look="caution"
              label="Revoke approval"
              onPress={() => openSheet(<RevokeSheet id={request.id} />)}
            />
          )}
      </RequestCard>
    </RequestPage>
  );
}
