import { fixedSlotRoutes } from "@gym/contract";
import {
  addFixedSlot,
  listFixedSlots,
  removeFixedSlot,
} from "../service/schedule/fixedSlots";
import { endpoints } from "./routing";

export const fixedSlotEndpoints = endpoints(fixedSlotRoutes, {
  myFixedSlots: ({ scope, caller }) => listFixedSlots(scope, caller.memberId),
  fixedSlots: ({ scope, params }) => listFixedSlots(scope, params.id),
  addFixedSlot: ({ write, params, body }) =>
    write((tx) => addFixedSlot(tx, params.id, body)),
  removeFixedSlot: ({ perform, params }) =>
    perform((tx) => removeFixedSlot(tx, params.id)),
});
