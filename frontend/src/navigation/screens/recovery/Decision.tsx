import {
  api,
  sayRange,
  type DayRange,
  type RecoveryRequest,
} from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { Page } from "../../../components/Page";
import { HStack, VStack } from "../../../components/Stacks";
import { Loaded } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { PendingRenewal } from "../membership/PendingRenewal";
import { PendingPage, RequestPage } from "./DecisionPage";
import { chooseRange } from "./RangeField";
import { restOfRange } from "./recoveryRanges";
import { RevokeSheet } from "./RefusalSheets";
import { Quoted, RequestCard } from "./RequestCard";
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
        <HStack>
          <VStack grow gap={2}>
            <AppText kind="heading">{sayRange(changed ?? request)}</AppText>
            {changed && (
              <AppText kind="small">Asked for {sayRange(request)}</AppText>
            )}
          </VStack>
          <IconButton
            icon="calendar-outline"
            label="Change dates"
            onPress={changeDates}
          />
        </HStack>
        <Quoted text={request.note} />
      </Card>
      {panel}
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
