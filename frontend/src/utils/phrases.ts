// Wording that several screens share.
import {
  daysApart,
  PLAN_MONTHS,
  sayCount,
  sayDay,
  sessionsLeft,
  type Credit,
  type GymClass,
  type GymMoment,
  type Member,
  type Membership,
} from "@gym/contract";

export const PLAN_OPTIONS = PLAN_MONTHS.map(
  (months) => [months, `${months} months`] as const,
);

/** Passes over a title or an initial, and the "Lee," of "Lee, Sam". */
export function firstName(fullName: string): string {
  return fullName.split(" ").find((word) => !/[.,]$/.test(word)) ?? fullName;
}

export function joined(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(" · ");
}

export function sayPlaces({ freePlaces, capacity }: GymClass): string {
  return freePlaces > 0
    ? `${freePlaces} of ${capacity} free`
    : `Full, ${sayCount(capacity, "place")}`;
}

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

export function sayAccess({
  access,
  temporaryUntil,
  temporaryExpired,
}: Member): string {
  if (access === "deactivated") return "Deactivated";
  if (!temporaryUntil) return "Active";
  if (temporaryExpired) return "Temporary password expired";
  return access === "never_signed_in"
    ? "Never signed in"
    : `Temporary password until ${sayDay(temporaryUntil.localDate)}`;
}

/** "Active" is kept for someone who can both sign in and book. */
export function sayMemberLine(member: Member, today: string): string {
  const lapsed =
    member.active &&
    member.role === "member" &&
    member.membership?.status !== "active";
  return joined(
    !(lapsed && member.access === "active") && sayAccess(member),
    lapsed && sayMembership(member.membership, today),
    member.role === "staff"
      ? "Staff"
      : sayCount(sessionsLeft(member.membership), "session"),
  );
}

export function sayCreditOrigin({ missed }: Credit): string {
  return missed
    ? `Missed ${missed.name}, ${sayDay(missed.localDate)}`
    : "Recovery session";
}

export function sayUseBy(
  expiresOn: string,
  membership: Membership | null | undefined,
): string {
  const useBy = `Use by ${sayDay(expiresOn)}`;
  if (!membership || membership.endDate >= expiresOn) return useBy;
  return `${useBy}. Using it after ${sayDay(membership.endDate)} needs a renewal`;
}

export function sayDaysAgo(day: string, today: string): string {
  const days = daysApart(day, today);
  return days <= 0 ? "today" : `${sayCount(days, "day")} ago`;
}

/** Who did something, and when. With no name, it was the server or its command line. */
export function sayStamp({
  by,
  localDate,
  localTime,
}: GymMoment & { by: string | null }): string {
  return joined(
    by ?? "The server",
    `${sayDay(localDate, "full")}, ${localTime}`,
  );
}
