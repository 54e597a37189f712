import { can } from "@gym/contract";
import { useAccount } from "../context/account";
import { useIsBlocked } from "./useRelease";

/** "desk" is the screens of whoever works at the gym. */
export type AppMode =
  "member" | "desk" | "signedOut" | "unsecured" | "outdated";

/** Which set of screens there is. An account that lacks a password of its own or a required second factor comes first, because until then it can do nothing. */
export function useAppMode(): AppMode {
  const member = useAccount((account) => account.member);
  const blocked = useIsBlocked();
  if (member?.firstStep) return "unsecured";
  if (blocked) return "outdated";
  if (!member) return "signedOut";
  return can(member.role, "holdPlaces") ? "member" : "desk";
}
