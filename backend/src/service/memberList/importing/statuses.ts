// The status words whose meaning is sure. Staff are asked about any other.
import {
  groupedBy,
  STATUS_MEANINGS,
  type ImportChoices,
  type ImportReport,
  type StatusMeaning,
} from "@gym/contract";
import { keyOf } from "../../../utils/folding";
import type { ListedPerson } from "../reading/people";

const WORDS: Record<StatusMeaning, RegExp> = {
  active:
    /^(active|current|activ[oa]|(de )?alta|vigente|attiv[oa]|in corso|no membership|sin abono|senza abbonamento)$/,
  ended:
    /^(ended|expired|lapsed|(caducad|vencid|finalizad|terminad|scadut|terminat)[oa])$/,
  suspended:
    /^(suspended|frozen|freeze|paused|(on )?hold|(suspendid|congelad|pausad|sospes|congelat)[oa]|[ei]n pausa)$/,
  left: /^(deactivated|inactive|not active|non active|terminated|archived|banned|blocked|cancell?ed|deleted|left|former|ex member|(de )?baja|no activ[oa]|non attiv[oa]|(desactivad|inactiv|cancelad|archivad|disattivat|inattiv|disdett|annullat|cancellat|ritirat|archiviat)[oa])$/,
};

const knownMeaning = (key: string): StatusMeaning | undefined =>
  STATUS_MEANINGS.find((meaning) => WORDS[meaning].test(key));

/** Of several status columns, the one that gives the least access counts. Undefined while a word is unexplained. */
export function statusOf(
  { statuses }: ListedPerson,
  chosen: ImportChoices["statuses"] = {},
): StatusMeaning | undefined {
  const meanings = statuses
    .map(keyOf)
    .map((key) =>
      Object.hasOwn(chosen, key) ? chosen[key] : knownMeaning(key),
    );
  if (meanings.includes("left")) return "left";
  if (meanings.includes(undefined)) return undefined;
  return (
    STATUS_MEANINGS.findLast((meaning) => meanings.includes(meaning)) ??
    "active"
  );
}

export function unknownStatuses(
  people: ListedPerson[],
): ImportReport["unknownStatuses"] {
  const words = people.flatMap(({ statuses }) => statuses);
  return [...groupedBy(words, keyOf)]
    .filter(([key]) => !knownMeaning(key))
    .map(([key, uses]) => ({ key, text: uses[0] ?? "", rows: uses.length }));
}
