import {
  can,
  groupedBy,
  inLocale,
  sayWeekday,
  sessionsLeft,
  t,
  type Membership,
} from "@gym/contract";
import { csvFile, type CsvCell } from "@gym/contract/csv";
import type { Scope } from "../../db/store";
import {
  everyAccount,
  everyFixedSlot,
  type Account,
  type HeldSlot,
} from "../../repository/memberLists";
import { usableCredits } from "../requests/credits";

const COLUMNS = [
  "fullName",
  "email",
  "endDate",
  "sessionsLeft",
  "makeUps",
  "status",
  "plan",
  "phone",
  "fixedDays",
  "note",
  "startDate",
  "planSessions",
  "weeklyLimit",
] as const;

function balanceOf(membership: Membership): CsvCell {
  const left = sessionsLeft(membership);
  if (membership.plan.sessions) return left;
  return t("members.unlimited") + (left > 0 ? ` + ${left}` : "");
}

/** With bars between the figures, because a spreadsheet would take 10/10/10 for a date. */
function planSessionsOf({ plan: { sessions } }: Membership): string {
  return sessions
    ? Object.values(sessions).join(" | ")
    : t("members.unlimited");
}

function cellsOf(
  { membership, ...member }: Account,
  makeUps: number,
  slots: HeldSlot[],
): Record<(typeof COLUMNS)[number], CsvCell> {
  const status = member.active ? (membership?.status ?? "none") : "deactivated";
  return {
    fullName: member.fullName,
    email: member.email,
    endDate: membership?.endDate,
    sessionsLeft: membership && balanceOf(membership),
    makeUps,
    status: t(`members.status.${status}`),
    plan: membership?.plan.name,
    phone: member.phone,
    fixedDays: slots
      .map(
        ({ weekday, time, name }) =>
          `${sayWeekday(weekday, "short")} ${time} ${name}`,
      )
      .join("; "),
    note: member.staffNote,
    startDate: membership?.startDate,
    planSessions: membership && planSessionsOf(membership),
    weeklyLimit: membership?.plan.perWeek,
  };
}

/** In the reader's language, all of which the import reads back. */
export async function exportMemberList(scope: Scope): Promise<string> {
  const members = (await everyAccount(scope)).filter(({ role }) =>
    can(role, "holdPlaces"),
  );
  const credits = groupedBy(await usableCredits(scope), (one) => one.memberId);
  const slots = groupedBy(await everyFixedSlot(scope), (one) => one.memberId);
  return inLocale(scope.locale, () =>
    csvFile(
      COLUMNS.map((column) => t(`members.field.${column}`)),
      members.map((member) => {
        const makeUps = credits.get(member.id)?.length ?? 0;
        const cells = cellsOf(member, makeUps, slots.get(member.id) ?? []);
        return COLUMNS.map((column) => cells[column]);
      }),
    ),
  );
}
