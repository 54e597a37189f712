import { api, type RenewalRequest } from "@gym/contract";
import { type ReactElement } from "react";
import { Words } from "../../../components/AppText";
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
