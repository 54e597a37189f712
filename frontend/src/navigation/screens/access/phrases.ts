import { t, type Member } from "@gym/contract";

export function sayAccess({
  access,
  temporaryUntil,
  temporaryExpired,
}: Member): string {
  if (access === "deactivated") return t("accessState.deactivated");
  if (access === "no_sign_in") return t("accessState.noSignIn");
  if (!temporaryUntil) return t("accessState.active");
  if (temporaryExpired) return t("accessState.expired");
  return access === "never_signed_in"
    ? t("accessState.neverSignedIn")
    : t("accessState.temporary", { day: temporaryUntil.localDate });
}
