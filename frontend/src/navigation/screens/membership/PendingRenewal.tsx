import { api, type RenewalRequest } from "@gym/contract";
import { type ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Loaded } from "../../../components/States";
import { useServer } from "../../../hooks/useServer";
import { PendingPage } from "../recovery/DecisionPage";
import { requestTitle } from "../recovery/requestStory";
import { RenewalResult } from "./MembershipSheets";

export function PendingRenewal({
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
        <AppText kind="small">
          Take the payment at the desk, outside the app.
        </AppText>
      }
    >
      <Card>
        <AppText kind="heading">{requestTitle(request)}</AppText>
      </Card>
      <Loaded query={member}>
        {({ membership }) => (
          <RenewalResult membership={membership} months={request.months} />
        )}
      </Loaded>
    </PendingPage>
  );
}
