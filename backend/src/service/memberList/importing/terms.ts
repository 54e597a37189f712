// The membership that a row describes, and where it differs from a member's record.
import {
  earlierDay,
  msg,
  plusDays,
  plusMonths,
  sessionsLeft,
  type Membership,
  type Message,
  type StatusMeaning,
} from "@gym/contract";
import type { MemberRow } from "../../../repository/members";
import type { ListedPerson } from "../reading/people";
import type { ImportPlan } from "./plans";

const MONTHS_WITHOUT_END_DATE = 12;

/** A row, with its status word and its plan's name understood. */
export interface Understood {
  person: ListedPerson;
  status: StatusMeaning | undefined;
  plan: ImportPlan | undefined;
}

export interface Term {
  startDate: string;
  endDate: string;
  sessionsLeft: number;
  suspended: boolean;
  plan: ImportPlan | undefined;
}

/** Someone marked as ended must not be able to book, whatever their date says. */
function statedEnd(
  { person, status }: Understood,
  today: string,
): string | null {
  const yesterday = plusDays(today, -1);
  return status === "ended"
    ? earlierDay(person.endDate ?? yesterday, yesterday)
    : person.endDate;
}

/** No term, where the row says nothing of a membership. */
export function newTerm(
  row: Understood,
  today: string,
): { term?: Term; remarks: Message[] } {
  const { person, plan } = row;
  const suspended = row.status === "suspended";
  const stated = statedEnd(row, today);
  const isUnlimited = plan?.sessions === null;
  if (!stated && !person.sessionsLeft && !isUnlimited && !suspended)
    return { remarks: [] };

  const endDate = stated ?? plusMonths(today, MONTHS_WITHOUT_END_DATE);
  const startDate = earlierDay(person.startDate ?? today, endDate);
  const remarks = [
    !stated &&
      msg("members.row.noEndDate", { months: MONTHS_WITHOUT_END_DATE }),
    stated !== person.endDate && msg("members.row.endedEarly"),
    person.unlimited && !isUnlimited && msg("members.row.planIsCounted"),
  ].filter((remark) => !!remark);
  const left = person.sessionsLeft ?? 0;
  return {
    term: { startDate, endDate, sessionsLeft: left, suspended, plan },
    remarks,
  };
}

export interface Changes {
  details: { email?: string; phone?: string; note?: string };
  /** For a member who has no membership. */
  opened?: Term;
  corrected?: Partial<Term>;
  remarks: Message[];
}

function corrections(
  row: Understood,
  membership: Membership,
  today: string,
): { corrected?: Partial<Term>; remarks: Message[] } {
  const { person, plan, status } = row;
  const corrected: Partial<Term> = {};
  const remarks: Message[] = [];
  // The day on which an "Ended" row ends is only assumed, so it does not move a date that has passed.
  const isAssumed = statedEnd(row, today) !== person.endDate;
  const endDate =
    isAssumed && membership.endDate < today ? null : statedEnd(row, today);
  if (endDate && endDate !== membership.endDate) {
    corrected.endDate = endDate;
    if (endDate < membership.startDate) corrected.startDate = endDate;
    remarks.push(
      msg("members.differs.endDate", {
        file: endDate,
        gym: membership.endDate,
      }),
    );
  }
  const left = sessionsLeft(membership);
  if (person.sessionsLeft !== null && person.sessionsLeft !== left) {
    corrected.sessionsLeft = person.sessionsLeft;
    remarks.push(
      msg("members.differs.sessions", { file: person.sessionsLeft, gym: left }),
    );
  }
  // A row that only says "Unlimited" fits any unlimited plan.
  const fits = !person.plan && !membership.plan.sessions;
  if (plan && plan.id !== membership.planId && !fits) {
    corrected.plan = plan;
    remarks.push(
      msg("members.differs.plan", {
        file: plan.name,
        gym: membership.plan.name,
      }),
    );
  }
  const suspended = status === "suspended";
  if (person.statuses[0] && suspended !== (membership.status === "suspended")) {
    corrected.suspended = suspended;
    remarks.push(
      msg(suspended ? "members.differs.suspended" : "members.differs.resumed"),
    );
  }
  return remarks.length > 0 ? { corrected, remarks } : { remarks };
}

/** An empty cell is never a difference, so an import clears nothing. `email` is an address that is free for this member. */
export function changesFor(
  row: Understood,
  member: MemberRow & { membership?: Membership },
  email: string | null,
  today: string,
): Changes {
  const { phone, note } = row.person;
  const details: Changes["details"] = {};
  const remarks: Message[] = [];
  if (email) {
    details.email = email;
    remarks.push(msg("members.differs.email", { file: email }));
  }
  if (phone && phone !== member.phone) {
    details.phone = phone;
    remarks.push(msg("members.differs.phone", { file: phone }));
  }
  if (note && note !== member.staffNote?.replace(/\r\n?/g, "\n")) {
    details.note = note;
    remarks.push(msg("members.differs.note"));
  }
  if (member.membership) {
    const found = corrections(row, member.membership, today);
    return { ...found, details, remarks: [...found.remarks, ...remarks] };
  }
  const { term: opened } = newTerm(row, today);
  if (opened) remarks.unshift(msg("members.differs.membership"));
  return { details, opened, remarks };
}
