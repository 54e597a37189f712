import { can } from "@gym/contract";
import { useAccount } from "../context/account";
import { useIsBlocked } from "./useRelease";

/** "desk" is the screens of whoever works at the gym. */
export type AppMode =
  "member" | "desk" | "signedOut" | "passwordExpired" | "outdated";

/** Which set of screens there is. An expired password comes first, because until it is replaced nobody can even cancel. */
export function useAppMode(): AppMode {
  const member = useAccount((account) => account.member);
  const blocked = useIsBlocked();
  if (member?.temporaryExpired) return "passwordExpired";
  if (blocked) return "outdated";
  if (!member) return "signedOut";
  return can(member.role, "holdPlaces") ? "member" : "desk";
}
