import { api, t } from "@gym/contract";
import type { ReactElement } from "react";
import { Page } from "../../../components/Page";
import { useMe } from "../../../hooks/useMe";
import { useServerPages } from "../../../hooks/useServer";
import { LEDGER_PAGE, LedgerLines } from "./LedgerLines";
import { sayLeft } from "./phrases";

export function MyLedger(): ReactElement {
  const ledger = useServerPages(api.myLedger, { query: LEDGER_PAGE });
  return (
    <Page label={sayLeft(useMe().membership)} title={t("ledger.history")}>
      <LedgerLines ledger={ledger} />
    </Page>
  );
}
