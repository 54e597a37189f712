import {
  sayClass,
  sayDay,
  t,
  type LedgerLine,
  type Listing,
} from "@gym/contract";
import type { ReactElement } from "react";
import { Row, RowGroup } from "../../../components/Rows";
import { EmptyState, Loaded, ShowMore } from "../../../components/States";
import type { Pages } from "../../../hooks/useServer";
import { joined, sayStamp } from "../../../utils/phrases";

export const LEDGER_PAGE = { limit: 30 };

function sayChange({ sessions, credits }: LedgerLine): string {
  const amount = sessions || credits;
  if (amount === 0) return "";
  const unit = credits ? "common.makeUps" : "common.sessions";
  return `${amount < 0 ? "−" : "+"}${t(unit, { count: Math.abs(amount) })}`;
}

function sayDetail(line: LedgerLine, forStaff = false): string {
  const stamp = forStaff ? sayStamp(line) : sayDay(line.localDate, "full");
  return line.session ? `${sayClass(line.session)}\n${stamp}` : stamp;
}

type Props = {
  ledger: Pages<Listing<LedgerLine>>;
  /** Staff also see who made each change, and at what time. */
  forStaff?: boolean;
};

export function LedgerLines({ ledger, forStaff }: Props): ReactElement {
  return (
    <>
      <Loaded query={ledger}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState text={t("ledger.empty")} />
          ) : (
            <RowGroup>
              {items.map((line) => (
                <Row
                  key={line.seq}
                  label={joined(t(`ledger.${line.reason}`), line.note)}
                  detail={sayDetail(line, forStaff)}
                  value={sayChange(line)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <ShowMore pages={ledger} />
    </>
  );
}
