import type { Member } from "@gym/contract";
import { useState } from "react";
import { useAccount } from "../context/account";

/** For what is only shown to someone signed in. It may draw once more as they sign out, so it keeps who that was. */
export function useMe(): Member {
  const member = useAccount((account) => account.member);
  const [atMount] = useState(member);
  const me = member ?? atMount;
  if (!me) throw new Error("Nobody is signed in");
  return me;
}
