import {
  api,
  laterDay,
  sayRange,
  t,
  type DayRange,
  type MemberRequest,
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
import { RequestPage } from "./RequestPage";
import { PendingPage, useApproval } from "./PendingPage";
import { chooseRange } from "./RangeField";
import { RevokeSheet } from "./RefusalSheets";
import { RequestCard } from "./RequestCard";
import { RequestDetails } from "./RequestDetails";
import { GrantSummary, useGrant } from "./useGrant";

function PendingRecovery({
  request,
}: {
  request: RecoveryRequest;
}): ReactElement {
  const { today } = useGymClock();
  const [changed, setChanged] = useState<DayRange>();
  const range = changed ?? {
    fromDate: laterDay(request.fromDate, today),
    toDate: request.answerBy,
  };
  const grant = useGrant(request.memberId, range, request.sessionId);
  const approval = useApproval(
    request.id,
    { ...changed, ...grant.terms },
    { enabled: grant.settled },
  );
  const changeDates = (): void =>
    chooseRange({
      value: range,
      membership: grant.member?.membership ?? null,
      today,
      onChange: setChanged,
    });
  return (
    <PendingPage
      request={request}
      approval={approval}
      question={grant.question}
      summary={<GrantSummary facts={approval.data?.recovery} />}
    >
      <Card>
        <HStack>
          <VStack grow gap={2}>
            <AppText kind="heading">{sayRange(changed ?? request)}</AppText>
            {changed && (
              <AppText kind="small">
                {t("request.askedFor", { range: request })}
              </AppText>
            )}
          </VStack>
          <IconButton
            icon="calendar-outline"
            label={t("decision.changeDates")}
            onPress={changeDates}
          />
        </HStack>
        <RequestDetails forStaff request={request} />
      </Card>
      {grant.panel}
    </PendingPage>
  );
}

function Decided({ request }: { request: MemberRequest }): ReactElement {
  const revocable =
    request.kind === "recovery" && request.credit?.status === "available";
  return (
    <RequestPage request={request}>
      <RequestCard forStaff request={request}>
        {revocable && (
          <Button
            compact
            needsServer
            look="caution"
            label={t("revoke.open")}
            onPress={() => openSheet(<RevokeSheet id={request.id} />)}
          />
        )}
      </RequestCard>
    </RequestPage>
  );
}

export function Decision({
  route: { params },
}: StaticScreenProps<{ id: string }>): ReactElement {
  const query = useServer(api.request, { params });
  const request = query.data;
  if (!request) {
    return (
      <Page label={t("decision.eitherKind")} title={t("decision.title")}>
        <Loaded query={query}>{() => null}</Loaded>
      </Page>
    );
  }
  if (request.status !== "pending") return <Decided request={request} />;
  // Beside the list, this screen stays while the request changes. What was picked or typed must not carry over.
  return request.kind === "recovery" ? (
    <PendingRecovery key={request.id} request={request} />
  ) : (
    <PendingRenewal key={request.id} request={request} />
  );
}
