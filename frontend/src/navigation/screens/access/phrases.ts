import { sayDay, type Member } from "@gym/contract";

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
