import { balanceRoutes, valuesBefore } from "@gym/contract";
import { allPlans } from "../repository/plans";
import {
  addPlan,
  deletePlan,
  readPlan,
  savePlan,
} from "../service/membership/plans";
import { readBalance } from "../service/membership/balance";
import { listLedger } from "../service/membership/ledger";
import {
  adjustSessions,
  changeMembership,
} from "../service/membership/memberships";
import { renewAtDesk } from "../service/membership/renewals";
import { endpoints } from "./routing";

export const balanceEndpoints = endpoints(balanceRoutes, {
  plans: async ({ scope }) => ({ items: await allPlans(scope) }),
  addPlan: ({ write, body }) => write((tx) => addPlan(tx, body)),
  changePlan: ({ confirmed, params, body }) =>
    confirmed(async (tx) => {
      const plan = await readPlan(tx, params.id);
      const answer = { ...plan, ...body };
      await savePlan(tx, answer);
      return { facts: valuesBefore(plan, body), answer };
    }),
  deletePlan: ({ perform, params }) =>
    perform((tx) => deletePlan(tx, params.id)),
  balance: ({ scope, caller }) => readBalance(scope, caller.memberId),
  renew: ({ write, params, body }) =>
    write((tx) => renewAtDesk(tx, params.id, body.months)),
  adjustSessions: ({ write, params, body }) =>
    write((tx) => adjustSessions(tx, params.id, body)),
  changeMembership: ({ write, params, body }) =>
    write((tx) => changeMembership(tx, params.id, body)),
  ledger: ({ scope, params, query }) => listLedger(scope, params.id, query),
});
