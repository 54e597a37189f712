import { sayDay, type Credit, type Membership } from "@gym/contract";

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
