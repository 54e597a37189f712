import { balanceRoutes, pauseRoutes, planRoutes } from "@gym/contract";
import { allPlans } from "../repository/plans";
import {
  listLedger,
  listOwnLedger,
  readBalance,
  readMemberBalance,
} from "../service/membership/balance";
import {
  adjustSessions,
  changeMembership,
} from "../service/membership/memberships";
import {
  addPause,
  changePause,
  deletePause,
  listPauses,
} from "../service/membership/pauses";
import { changePlan } from "../service/membership/planChanges";
import { addPlan, deletePlan } from "../service/membership/plans";
import { renewAtDesk } from "../service/membership/renewals";
import { endpoints } from "./routing";

const membershipEndpoints = endpoints(balanceRoutes, {
  balance: ({ scope, caller }) => readBalance(scope, caller.memberId),
  myLedger: ({ scope, caller, query }) =>
    listOwnLedger(scope, caller.memberId, query),
  memberBalance: ({ scope, params }) => readMemberBalance(scope, params.id),
  ledger: ({ scope, params, query }) => listLedger(scope, params.id, query),
  renew: ({ confirmed, params, body }) =>
    confirmed((tx) => renewAtDesk(tx, params.id, body)),
  adjustSessions: ({ confirmed, params, body }) =>
    confirmed((tx) => adjustSessions(tx, params.id, body)),
  changeMembership: ({ confirmed, params, body }) =>
    confirmed((tx) => changeMembership(tx, params.id, body)),
});

const planEndpoints = endpoints(planRoutes, {
  plans: async ({ scope }) => ({ items: await allPlans(scope) }),
  addPlan: ({ write, body }) => write((tx) => addPlan(tx, body)),
  changePlan: ({ confirmed, params, body }) =>
    confirmed((tx) => changePlan(tx, params.id, body)),
  deletePlan: ({ perform, params }) =>
    perform((tx) => deletePlan(tx, params.id)),
});

const pauseEndpoints = endpoints(pauseRoutes, {
  pauses: async ({ scope, params }) => ({
    items: await listPauses(scope, params.id),
  }),
  addPause: ({ confirmed, params, body }) =>
    confirmed((tx) => addPause(tx, params.id, body)),
  changePause: ({ confirmed, params, body }) =>
    confirmed((tx) => changePause(tx, params.id, body.toDate)),
  deletePause: ({ confirmed, params }) =>
    confirmed(async (tx) => ({
      facts: await deletePause(tx, params.id),
      answer: {},
    })),
});

export const balanceEndpoints = [
  ...membershipEndpoints,
  ...planEndpoints,
  ...pauseEndpoints,
];
