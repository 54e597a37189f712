import { api, t, type RenewalRequest } from "@gym/contract";
import { type ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Loaded } from "../../../components/States";
import { useServer } from "../../../hooks/useServer";
import { PendingPage, useApproval } from "../recovery/PendingPage";
import { requestTitle } from "../recovery/requestStory";
import {
  RenewalFields,
  RenewalResult,
  useRenewalChoice,
} from "./RenewalFields";

type Props = { request: RenewalRequest };

export function PendingRenewal({ request }: Props): ReactElement {
  const member = useServer(api.member, { params: { id: request.memberId } });
  const choice = useRenewalChoice(request.months);
  const approval = useApproval(request.id, choice.terms, {
    enabled: !choice.error,
  });
  return (
    <PendingPage
      request={request}
      approval={approval}
      summary={<AppText kind="small">{t("renewal.takePayment")}</AppText>}
    >
      <Card>
        <AppText kind="heading">{requestTitle(request)}</AppText>
      </Card>
      <Loaded query={member}>
        {({ membership }) => (
          <RenewalFields choice={choice} membership={membership} />
        )}
      </Loaded>
      {!choice.error && (
        <Loaded query={approval}>
          {({ renewal }) => renewal && <RenewalResult facts={renewal} />}
        </Loaded>
      )}
    </PendingPage>
  );
}
