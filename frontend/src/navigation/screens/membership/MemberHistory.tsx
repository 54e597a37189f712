import { api, t } from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Page } from "../../../components/Page";
import { Section } from "../../../components/Section";
import { useServer, useServerPages } from "../../../hooks/useServer";
import { AccountHistory } from "../access/AccountHistory";
import { LEDGER_PAGE, LedgerLines } from "./LedgerLines";

export function MemberHistory({
  route: { params },
}: StaticScreenProps<{ id: string }>): ReactElement {
  const member = useServer(api.member, { params }).data;
  const ledger = useServerPages(api.ledger, { params, query: LEDGER_PAGE });
  return (
    <Page
      label={member?.fullName ?? t("role.member")}
      title={t("ledger.history")}
    >
      <AccountHistory memberId={params.id} />
      <Section label={t("ledger.balance")}>
        <LedgerLines forStaff ledger={ledger} />
      </Section>
    </Page>
  );
}
