import { fixedSlotRoutes } from "@gym/contract";
import {
  addFixedSlot,
  addRegulars,
  listRegulars,
  listFixedSlots,
  removeFixedSlot,
} from "../service/schedule/fixedSlots";
import { endpoints } from "./routing";

export const fixedSlotEndpoints = endpoints(fixedSlotRoutes, {
  myFixedSlots: ({ scope, caller }) => listFixedSlots(scope, caller.memberId),
  fixedSlots: ({ scope, params }) => listFixedSlots(scope, params.id),
  regulars: ({ scope, params }) => listRegulars(scope, params.id),
  addFixedSlot: ({ confirmed, params, body }) =>
    confirmed((tx) => addFixedSlot(tx, params.id, body)),
  addRegulars: ({ confirmed, body }) =>
    confirmed((tx) => addRegulars(tx, body)),
  removeFixedSlot: ({ perform, params }) =>
    perform((tx) => removeFixedSlot(tx, params.id)),
});
