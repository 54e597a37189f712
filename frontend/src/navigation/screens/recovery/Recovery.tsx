import { api, t } from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Page } from "../../../components/Page";
import { Loaded } from "../../../components/States";
import { useServer, useServerPages } from "../../../hooks/useServer";
import { RecoveryCard } from "./RecoveryCard";
import { useFreshAnswers } from "./useFreshAnswers";

/** One of the member's requests, opened from its card or from an alert. */
export function Recovery({
  route: { params },
}: StaticScreenProps<{ id: string }>): ReactElement {
  // The list is kept for offline use. Only a request too old to be in it is read by itself.
  const list = useServerPages(api.myRecoveries, { query: {} });
  const listed = list.data?.items.find(({ id }) => id === params.id);
  const single = useServer(api.myRecovery, { params }, { enabled: !listed });
  const request = listed ?? single.data;
  useFreshAnswers(request ? [request] : []);
  return (
    <Page label={t("recovery.yourRequest")} title={t("recovery.title")}>
      {request ? (
        <RecoveryCard request={request} />
      ) : (
        <Loaded query={single}>{() => null}</Loaded>
      )}
    </Page>
  );
}
