import { perTopic } from "./perTopic";
import type { Scope } from "./store";

export const perRevision = <K extends string, V>(
  read: (scope: Scope, key: K) => Promise<V>,
): ((scope: Scope, key: K) => Promise<V>) =>
  perTopic(
    [
      "gym",
      "weeks",
      "classes",
      "planning",
      "bookings",
      "releases",
      "balance",
      "account",
    ],
    read,
  );
