import {
  daysApart,
  t,
  type Credit,
  type MemberRequest,
  type Membership,
  type MissedClass,
} from "@gym/contract";

export function sayCreditOrigin({ missed }: Credit): string {
  return missed
    ? t("makeUp.missed", { name: missed.name, day: missed.localDate })
    : t("recovery.title");
}

export function sayUseBy(
  day: string,
  membership: Pick<Membership, "endDate"> | null | undefined,
): string {
  return !membership || membership.endDate >= day
    ? t("makeUp.useBy", { day })
    : t("makeUp.useByWithRenewal", { day, end: membership.endDate });
}

export function sayMiss(gymClass: MissedClass): string {
  return t(gymClass.lateCancel ? "miss.lateCancel" : "miss.noShow", {
    gymClass,
  });
}

/** What a missed class has already earned, if anything. */
export function sayEarned(miss: MissedClass): string | undefined {
  if (miss.recovered) return t("miss.recovered");
  return miss.earnedMakeUp ? t("miss.earned") : undefined;
}

export function sayQuoted(text: string | null): string | undefined {
  return text ? t("request.quoted", { text }) : undefined;
}

export function sayAsked({ timeline }: MemberRequest, today: string): string {
  const count = daysApart(timeline[0]?.localDate ?? today, today);
  return count <= 0
    ? t("request.askedToday")
    : t("request.askedAgo", { count });
}
