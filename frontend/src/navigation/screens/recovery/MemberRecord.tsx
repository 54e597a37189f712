import {
  GRANTS_COUNTED_DAYS,
  MISSES_COUNTED_DAYS,
  sayList,
  t,
  type MemberRecord as RecordOfMember,
} from "@gym/contract";
import type { ReactElement } from "react";
import { Figures } from "../../../components/Figures";
import { Row, RowGroup } from "../../../components/Rows";
import { useGymClock } from "../../../hooks/useGymClock";
import { joined } from "../../../utils/phrases";
import { remainingFigure, sayMembership } from "../membership/phrases";

/** What staff weigh before they grant a recovery. */
export function MemberRecord({
  record,
}: {
  record: RecordOfMember;
}): ReactElement {
  const { today } = useGymClock();
  const { lateCancels, noShows, recoveriesGranted, unusedCredits } = record;
  const { membership } = record.member;
  const days = MISSES_COUNTED_DAYS;
  return (
    <>
      <Figures
        figures={{
          [t("record.remaining")]: remainingFigure(membership, today),
          [t("record.missed", { days })]: lateCancels + noShows,
          [t("record.granted", { days: GRANTS_COUNTED_DAYS })]:
            recoveriesGranted,
        }}
      />
      <RowGroup>
        <Row
          label={t("record.membership")}
          value={sayMembership(membership, today)}
        />
        {lateCancels + noShows > 0 && (
          <Row
            label={t("record.lastDays", { days })}
            detail={joined(
              t("record.lateCancels", { count: lateCancels }),
              t("record.noShows", { count: noShows }),
            )}
          />
        )}
        <Row
          label={t("record.unused")}
          detail={sayList(
            unusedCredits.map(({ expiresOn }) =>
              t("record.until", { day: expiresOn }),
            ),
          )}
          value={String(unusedCredits.length)}
        />
      </RowGroup>
    </>
  );
}
