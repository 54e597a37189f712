import { can, type Permission } from "@gym/contract";
import { useAccount } from "../context/account";

/** Whether whoever is signed in has a permission. */
export function useCan(permission: Permission): boolean {
  return useAccount(({ member }) => can(member?.role, permission));
}
