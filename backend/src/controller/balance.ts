import { balanceRoutes } from "@gym/contract";
import {
  addFixedSlot,
  listFixedSlots,
  removeFixedSlot,
} from "../service/schedule/fixedSlots";
import { listLedger } from "../service/membership/ledger";
import {
  adjustSessions,
  changeMembership,
} from "../service/membership/memberships";
import { readBalance } from "../service/accounts/memberViews";
import { renewAtDesk } from "../service/membership/renewals";
import { endpoints } from "./routing";

export const balanceEndpoints = endpoints(balanceRoutes, {
  balance: ({ scope, caller }) => readBalance(scope, caller.memberId),
  myFixedSlots: ({ scope, caller }) => listFixedSlots(scope, caller.memberId),
  renew: ({ write, params, body }) =>
    write((tx) => renewAtDesk(tx, params.id, body.months)),
  adjustSessions: ({ write, params, body }) =>
    write((tx) => adjustSessions(tx, params.id, body)),
  changeMembership: ({ write, params, body }) =>
    write((tx) => changeMembership(tx, params.id, body)),
  ledger: ({ scope, params, query }) => listLedger(scope, params.id, query),
  fixedSlots: ({ scope, params }) => listFixedSlots(scope, params.id),
  addFixedSlot: ({ write, params, body }) =>
    write((tx) => addFixedSlot(tx, params.id, body)),
  removeFixedSlot: ({ perform, params }) =>
    perform((tx) => removeFixedSlot(tx, params.id)),
});
