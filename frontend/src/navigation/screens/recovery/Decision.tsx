import {
  api,
  sayRange,
  type DayRange,
  type RecoveryRequest,
  type RenewalRequest,
} from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Across, Down } from "../../../components/Stacks";
import { Page } from "../../../components/Page";
import { chooseRange } from "./RangeField";
import { Quoted, RequestCard } from "./RequestCard";
import { RoundButton } from "../../../components/IconButton";
import { Loaded } from "../../../components/States";
import { Words } from "../../../components/AppText";
import { openSheet } from "../../../context/sheets";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { restOfRange } from "./recoveryRanges";
import { requestTitle } from "./requestStory";
import { RequestPage, PendingPage } from "./DecisionPage";
import { RenewalResult } from "../membership/MembershipSheets";
import { RevokeSheet } from "./RefusalSheets";
import { useGrant } from "./useGrant";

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
    <PendingPage request={request} {...grant}>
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
    </PendingPage>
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
    <PendingPage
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
    </PendingPage>
  );
}

export function Decision({
  route: { params },
}: StaticScreenProps<{ id: string }>): ReactElement {
  const query = useServer(api.request, { params }, { staleTime: 0 });
  const request = query.data;
  if (!request) {
    return (
      <Page label="Recovery or renewal" title="Request">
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
