// All that only the gym's own people see. It is loaded on demand, so a member's browser never downloads it.
export { Insights } from "./screens/insights/Insights";
export { ImportMembers } from "./screens/members/ImportMembers";
export { Members } from "./screens/members/Members";
export { MemberHistory } from "./screens/membership/MemberHistory";
export { MemberPage } from "./screens/membership/MemberPage";
export { Publish } from "./screens/planning/Publish";
export { Template } from "./screens/planning/Template";
export { Week } from "./screens/planning/Week";
export { Decision } from "./screens/recovery/Decision";
export { GrantRecovery } from "./screens/recovery/GrantRecovery";
export { Requests } from "./screens/recovery/Requests";
export { Versions } from "./screens/releases/Versions";
export { Roster } from "./screens/roster/Roster";
export { GymSettings } from "./screens/settings/GymSettings";
export { StaffEffects } from "./shell/StaffEffects";
export { SideRail } from "./SideRail";
