// From the text of a row's fields to their values.
import {
  emailAddress,
  fullName,
  MAX_SESSIONS,
  msg,
  phoneNumber,
  staffNote,
  type Message,
  type Wording,
} from "@gym/contract";
import { foldText } from "../../../utils/folding";
import { Refusal } from "../../../utils/refusal";
import { readDate, settleDateOrder, type DateOrder } from "./dates";
import { nameOf, type Entry } from "./entries";

const PROBLEMS_LISTED = 20;
const QUOTED_LENGTH = 60;
// Three digits after a point or comma could be thousands or decimals, so they are refused.
const SESSION_COUNT =
  /^\+?(\d+([.,]\d{1,2})?|\d(\.\d+)?e\+\d+) ?(sessions?|credits?|class(es)?|visits?|sesion(es)?|clases?|ingress[oi]|lezion[ei])?$/;
export const UNLIMITED =
  /\b(unlimited|no limit|ilimitad[ao]s?|sin limite|illimitat[aeio])\b|∞/;
// The export writes the sessions that an unlimited member keeps from an earlier plan like this.
const KEPT_SESSIONS = /\+ ?(\d+)$/;
// What a spreadsheet makes of a long number. Its last digits are lost.
const ROUNDED_NUMBER = /^\d[.,]\d+e\+\d+$/i;

export interface ListedPerson {
  line: number;
  fullName: string;
  email: string | null;
  phone: string | null;
  note: string | null;
  startDate: string | null;
  endDate: string | null;
  sessionsLeft: number | null;
  unlimited: boolean;
  statuses: string[];
  plan: string | null;
  planSessions: string | null;
  weeklyLimit: string | null;
  fixedDays: string[];
  /** What was left out. A detail that cannot be read does not stop a member from coming in. */
  remarks: Message[];
}

type Complain = (cause: Message) => void;

const quoted = (text: string): { text: string } => ({
  text: text.slice(0, QUOTED_LENGTH),
});

function readName(entry: Entry, complain: Complain): string {
  const name = nameOf(entry);
  if (!name) complain(msg("members.row.noName"));
  else if (!fullName.safeParse(name).success)
    complain(msg("members.row.badName"));
  else if (name.includes("\ufffd")) complain(msg("members.row.damagedName"));
  return name;
}

function readEmail([text]: string[], complain: Complain): string | null {
  if (!text) return null;
  const email = emailAddress.safeParse(text.replace(/^mailto:/i, "")).data;
  if (!email) complain(msg("members.row.badEmail", quoted(text)));
  return email ?? null;
}

function readCount([text]: string[], complain: Complain): number | null {
  if (!text) return null;
  const count = Number(
    SESSION_COUNT.exec(foldText(text))?.[1]?.replace(",", "."),
  );
  if (!(Number.isInteger(count) && count <= MAX_SESSIONS))
    complain(msg("members.row.badCount", quoted(text)));
  return count;
}

function readBalance(
  entry: Entry,
  complain: Complain,
): Pick<ListedPerson, "sessionsLeft" | "unlimited"> {
  const [stated = ""] = [...entry.sessionsLeft, ...entry.sessionsTotal];
  if (UNLIMITED.test(foldText(stated))) {
    const kept = KEPT_SESSIONS.exec(stated)?.slice(1) ?? [];
    return { unlimited: true, sessionsLeft: readCount(kept, complain) };
  }
  if (entry.sessionsLeft[0] || !entry.sessionsTotal[0])
    return {
      unlimited: false,
      sessionsLeft: readCount(entry.sessionsLeft, complain),
    };
  const total = readCount(entry.sessionsTotal, complain) ?? 0;
  const used = readCount(entry.sessionsUsed, complain) ?? 0;
  if (used > total) complain(msg("members.row.overspent", { used, total }));
  return { unlimited: false, sessionsLeft: total - used };
}

function readDay(
  [text]: string[],
  order: DateOrder,
  onUnread: (text: { text: string }) => void,
): string | null {
  const day = text ? readDate(text, order) : null;
  if (text && !day) onUnread(quoted(text));
  return day;
}

function readPerson(
  entry: Entry,
  order: DateOrder,
  complain: Complain,
): ListedPerson {
  const remarks = entry.overflows ? [msg("members.row.overflows")] : [];
  const leaveOut = (value: { text: string }): null => {
    remarks.push(msg("members.row.leftOut", value));
    return null;
  };
  const [phone = "", note] = [entry.phone[0], entry.note.join("\n")];
  const isPhone =
    phoneNumber.safeParse(phone).success && !ROUNDED_NUMBER.test(phone);
  return {
    line: entry.line,
    fullName: readName(entry, complain),
    email: readEmail(entry.email, complain),
    phone: isPhone ? phone || null : leaveOut(quoted(phone)),
    note: staffNote.safeParse(note).success
      ? note || null
      : leaveOut(quoted(note)),
    startDate: readDay(entry.startDate, order, leaveOut),
    endDate: readDay(entry.endDate, order, (text) =>
      complain(msg("members.row.badDate", text)),
    ),
    ...readBalance(entry, complain),
    statuses: entry.status,
    plan: entry.plan[0] ?? null,
    planSessions: entry.planSessions[0] ?? null,
    weeklyLimit: entry.weeklyLimit[0] ?? null,
    fixedDays: entry.fixedDays,
    remarks,
  };
}

function refusalOf(problems: [line: number, causes: Message[]][]): Refusal {
  const fields: Record<string, Wording> = {};
  for (const [line, causes] of problems.slice(0, PROBLEMS_LISTED))
    fields[`line ${line}`] = msg("members.row.problem", { line, causes });
  const count = problems.length - PROBLEMS_LISTED;
  if (count > 0)
    fields["later lines"] = msg("members.row.moreProblems", { count });
  return new Refusal({
    code: "INVALID_INPUT",
    message: [msg("members.import.mendLines"), ...Object.values(fields)],
    fields,
  });
}

export function readPeople(
  entries: Entry[],
  dateOrder: DateOrder | undefined,
): ListedPerson[] {
  const order =
    dateOrder ??
    settleDateOrder(
      entries.flatMap(({ line, endDate, startDate }) =>
        [...endDate, ...startDate].map((text) => ({ line, ...quoted(text) })),
      ),
    );
  const problems: [number, Message[]][] = [];
  const people = entries.map((entry) => {
    const causes: Message[] = [];
    const person = readPerson(entry, order, (cause) => causes.push(cause));
    if (causes.length > 0) problems.push([entry.line, causes]);
    return person;
  });
  if (problems.length > 0) throw refusalOf(problems);
  return people;
}
