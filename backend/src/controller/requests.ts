import { requestRoutes } from "@gym/contract";
import { askForRenewal } from "../service/membership/renewals";
import { classesForCredit } from "../service/requests/creditClasses";
import { decide, withdraw } from "../service/requests/decisions";
import {
  askForRecovery,
  gatherFacts,
  grantAtDesk,
  revokeRecovery,
} from "../service/requests/recoveries";
import {
  listOwnRequests,
  listRequests,
  readRequest,
} from "../service/requests/requestViews";
import { endpoints } from "./routing";

export const requestEndpoints = endpoints(requestRoutes, {
  askRecovery: ({ write, caller, body }) =>
    write((tx) => askForRecovery(tx, caller.memberId, body)),
  myRecoveries: ({ scope, caller, query }) =>
    listOwnRequests(scope, caller.memberId, "recovery", query),
  withdrawRecovery: ({ write, caller, params }) =>
    write((tx) => withdraw(tx, caller.memberId, "recovery", params.id)),
  withdrawRenewal: ({ write, caller, params }) =>
    write((tx) => withdraw(tx, caller.memberId, "renewal", params.id)),
  askRenewal: ({ write, caller, body }) =>
    write((tx) => askForRenewal(tx, caller.memberId, body.months)),
  myRenewals: ({ scope, caller, query }) =>
    listOwnRequests(scope, caller.memberId, "renewal", query),
  requests: ({ scope, query }) => listRequests(scope, query),
  request: ({ scope, params }) => readRequest(scope, params.id),
  decide: ({ write, params, body }) =>
    write((tx) => decide(tx, params.id, body)),
  revoke: ({ write, params, body }) =>
    write((tx) => revokeRecovery(tx, params.id, body.reason)),
  recoveryFacts: ({ scope, params, query }) =>
    gatherFacts(scope, params.id, query),
  grantRecovery: ({ write, params, body }) =>
    write((tx) => grantAtDesk(tx, params.id, body)),
  creditClasses: ({ scope, caller, params }) =>
    classesForCredit(scope, caller.memberId, params.id),
});
