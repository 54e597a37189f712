import { api } from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Page } from "../../../components/Page";
import { EmptyState, Loaded } from "../../../components/States";
import { useServerPages } from "../../../hooks/useServer";
import { RecoveryCard } from "./RecoveryCard";

/** Where a notice about a request leads. */
export function Recovery({
  route,
}: StaticScreenProps<{ id: string }>): ReactElement {
  return (
    <Page label="Your request" title="Recovery session">
      <Loaded query={useServerPages(api.myRecoveries, { query: {} })}>
        {({ items }) => {
          const request = items.find(({ id }) => id === route.params.id);
          return request ? (
            <RecoveryCard request={request} />
          ) : (
            <EmptyState text="That request is not here. Your requests are on Sessions." />
          );
        }}
      </Loaded>
    </Page>
  );
}
