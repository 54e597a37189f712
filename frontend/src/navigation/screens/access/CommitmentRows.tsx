import { t, type Commitments } from "@gym/contract";
import type { ReactElement } from "react";
import { Row, RowGroup } from "../../../components/Rows";

const KINDS = ["bookings", "waitlistEntries", "requests", "devices"] as const;

/** What a person is about to lose. Nothing where that is nothing. */
export function CommitmentRows(
  counts: Partial<Commitments>,
): ReactElement | null {
  const lines = KINDS.flatMap((kind) => {
    const count = counts[kind];
    return count ? [t(`commitments.${kind}`, { count })] : [];
  });
  if (lines.length === 0) return null;
  return (
    <RowGroup>
      {lines.map((line) => (
        <Row key={line} label={line} />
      ))}
    </RowGroup>
  );
}
