import type { TokenPair } from "@gym/contract";
import { takingTurns } from "../utils/inTurn";
import type { TokenVault } from "./tokenVault";

const KEY = "tokens";
const inThisTab = takingTurns();

export const tokenVault: TokenVault = {
  read: async () =>
    JSON.parse(localStorage.getItem(KEY) ?? "null") as TokenPair | null,
  write: async (tokens) =>
    tokens
      ? localStorage.setItem(KEY, JSON.stringify(tokens))
      : localStorage.removeItem(KEY),
  // Plain http has no Web Locks. Two tabs may then both refresh, which the server takes for a lost reply.
  exclusively: async (task) =>
    isSecureContext ? navigator.locks.request(KEY, task) : inThisTab(task),
  onChangedElsewhere: (listener) =>
    addEventListener("storage", ({ key, oldValue, newValue }) => {
      if (key === null || (key === KEY && !(oldValue && newValue))) listener();
    }),
};
