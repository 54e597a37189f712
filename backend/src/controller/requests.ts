import { requestRoutes } from "@gym/contract";
import { askForRenewal } from "../service/membership/renewals";
import { classesForCredit } from "../service/requests/creditClasses";
import { decide, markSeen, withdraw } from "../service/requests/decisions";
import { grantAtDesk, revokeRecovery } from "../service/requests/grants";
import {
  readMemberCredits,
  readMemberRecord,
} from "../service/requests/memberRecords";
import {
  askForRecovery,
  recoveryChoices,
} from "../service/requests/recoveries";
import {
  listOwnRequests,
  listRequests,
  readOwnRecovery,
  readRequest,
} from "../service/requests/requestViews";
import { endpoints } from "./routing";

export const requestEndpoints = endpoints(requestRoutes, {
  askRecovery: ({ write, caller, body }) =>
    write((tx) => askForRecovery(tx, caller.memberId, body)),
  myRecoveries: ({ scope, caller, query }) =>
    listOwnRequests(scope, caller.memberId, "recovery", query),
  myRecovery: ({ scope, caller, params }) =>
    readOwnRecovery(scope, caller.memberId, params.id),
  recoveryChoices: ({ scope, caller, query }) =>
    recoveryChoices(scope, caller.memberId, query),
  markRequestSeen: ({ perform, caller, params, body }) =>
    perform((tx) => markSeen(tx, caller.memberId, params.id, body.status)),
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
  decide: ({ confirmed, params, body }) =>
    confirmed((tx) => decide(tx, params.id, body)),
  revoke: ({ confirmed, params, body }) =>
    confirmed((tx) => revokeRecovery(tx, params.id, body.reason)),
  recoveryFacts: ({ scope, params, query }) =>
    readMemberRecord(scope, params.id, query),
  grantRecovery: ({ confirmed, params, body }) =>
    confirmed((tx) => grantAtDesk(tx, params.id, body)),
  memberCredits: ({ scope, params }) => readMemberCredits(scope, params.id),
  creditClasses: ({ scope, caller, params }) =>
    classesForCredit(scope, caller.memberId, params.id),
});
