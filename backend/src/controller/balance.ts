import { balanceRoutes } from "@gym/contract";
import { readBalance } from "../service/membership/balance";
import { listLedger } from "../service/membership/ledger";
import {
  adjustSessions,
  changeMembership,
} from "../service/membership/memberships";
import { renewAtDesk } from "../service/membership/renewals";
import { endpoints } from "./routing";

export const balanceEndpoints = endpoints(balanceRoutes, {
  balance: ({ scope, caller }) => readBalance(scope, caller.memberId),
  renew: ({ write, params, body }) =>
    write((tx) => renewAtDesk(tx, params.id, body.months)),
  adjustSessions: ({ write, params, body }) =>
    write((tx) => adjustSessions(tx, params.id, body)),
  changeMembership: ({ write, params, body }) =>
    write((tx) => changeMembership(tx, params.id, body)),
  ledger: ({ scope, params, query }) => listLedger(scope, params.id, query),
});
