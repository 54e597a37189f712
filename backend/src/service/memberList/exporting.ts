import Papa from "papaparse";
import type { Scope } from "../../db/store";
import { exportedMembers } from "../../repository/memberLists";

const HEADINGS = [
  "Full name",
  "Email",
  "End date",
  "Sessions left",
  "Make-ups",
  "Status",
];

export async function exportMemberList(scope: Scope): Promise<string> {
  const data = (await exportedMembers(scope, scope.today)).map((member) => [
    member.fullName,
    member.email,
    member.endDate,
    member.sessionsLeft,
    member.credits,
    member.active ? "Active" : "Deactivated",
  ]);
  // Excel takes a file for UTF-8 only when it opens with this mark.
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse({ fields: HEADINGS, data }, { escapeFormulae: true })
  );
}
