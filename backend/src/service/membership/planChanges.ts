import {
  valuesBefore,
  type api,
  type BodyOf,
  type FactsOf,
  type Plan,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import { waitingMemberIds } from "../../repository/classes";
import { offerPlacesTo } from "../booking/promotion";
import { readPlan, savePlan } from "./plans";

export async function changePlan(
  tx: Tx,
  id: string,
  change: BodyOf<typeof api.changePlan>,
): Promise<{ facts: FactsOf<typeof api.changePlan>; answer: Plan }> {
  const before = await readPlan(tx, id);
  const plan = { ...before, ...change };
  await savePlan(tx, plan);
  // A higher limit, or no sessions to spend, may let someone who waits beside a free place have it.
  for (const memberId of await waitingMemberIds(tx, tx.now))
    await offerPlacesTo(tx, memberId);
  return { facts: valuesBefore(before, change), answer: plan };
}
