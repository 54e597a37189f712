import type { Role } from "@gym/contract";
import { useAccount } from "../context/account";
import { useRelease } from "./useRelease";

export type AppMode = Role | "signedOut" | "passwordExpired" | "outdated";

/** Which set of screens there is. An expired password comes first, because until it is replaced nobody can even cancel. */
export function useAppMode(): AppMode {
  const member = useAccount((account) => account.member);
  const { status } = useRelease();
  if (member?.temporaryExpired) return "passwordExpired";
  if (status === "blocked") return "outdated";
  return member?.role ?? "signedOut";
}
