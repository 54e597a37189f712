import { PLAN_MONTHS, sayDay, type Membership } from "@gym/contract";

export const PLAN_OPTIONS = PLAN_MONTHS.map(
  (months) => [months, `${months} months`] as const,
);

/** The year is left out only where it is this year. */
function sayDate(day: string, today: string): string {
  return sayDay(
    day,
    day.slice(0, 4) === today.slice(0, 4) ? "dayMonth" : "full",
  );
}

export function sayMembership(
  membership: Membership | null,
  today: string,
): string {
  if (!membership) return "No membership yet";
  const end = sayDate(membership.endDate, today);
  if (membership.status === "suspended") return `Suspended, ends ${end}`;
  if (membership.status === "expired") return `Ended on ${end}`;
  return membership.startDate > today
    ? `From ${sayDate(membership.startDate, today)} until ${end}`
    : `Active until ${end}`;
}
