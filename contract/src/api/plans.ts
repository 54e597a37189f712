import { z } from "zod";
import { byId, listOf, nothing, requiredLine, wholeNumber } from "../fields";
import { defineRoutes } from "../route";
import { planSchema, planSize } from "./memberships";

const planFields = z.object({
  name: requiredLine(40),
  sessions: z.object({ 3: planSize, 6: planSize, 12: planSize }).nullable(),
  perWeek: wholeNumber(1, 50).nullish(),
});

export const planRoutes = defineRoutes({
  plans: {
    method: "GET",
    url: "/plans",
    access: "manageMembers",
    follows: ["gym"],
    summary: "The gym's plans, the default first",
    reply: listOf(planSchema),
  },
  addPlan: {
    method: "POST",
    url: "/plans",
    access: "manageSettings",
    summary: "Add a plan. Null sessions make it unlimited",
    body: planFields,
    reply: planSchema,
  },
  changePlan: {
    method: "PATCH",
    url: "/plans/:id",
    access: "manageSettings",
    follows: ["gym"],
    params: byId,
    summary:
      "Change a plan. New session counts apply from the next renewal, and the rest at once",
    body: planFields.partial(),
    facts: planSchema.omit({ id: true }).partial(),
    reply: planSchema,
  },
  deletePlan: {
    method: "DELETE",
    url: "/plans/:id",
    access: "manageSettings",
    params: byId,
    summary: "Delete a plan that nobody is on",
    reply: nothing,
  },
});
