import { askingRoutes } from "./asking";
import { decidingRoutes } from "./deciding";

export { recoveryInput } from "./asking";
export type { DecisionFacts, GrantFacts, MemberRecord } from "./deciding";
export type {
  MemberRequest,
  MissedClass,
  RecoveryRequest,
  RenewalRequest,
  RequestStep,
} from "./fields";

export const requestRoutes = { ...askingRoutes, ...decidingRoutes };
