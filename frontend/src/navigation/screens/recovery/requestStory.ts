// A request, told as a status and a timeline.
import {
  sayClass,
  sayDay,
  sayRange,
  type MemberRequest,
  type RecoveryRequest,
  type RequestStep,
} from "@gym/contract";

export type RequestStage =
  | MemberRequest["status"]
  | "queued"
  | "booked"
  | "attended"
  | "missed"
  | "lapsed";

export interface StoryStep {
  text: string;
  when?: string;
  state: "done" | "next" | "stopped";
}

const PLACE_STAGES = {
  waiting: "queued",
  booked: "booked",
  attended: "attended",
  no_show: "missed",
  cancelled: "missed",
} as const;

export function stageOf(request: MemberRequest): RequestStage {
  if (request.kind === "renewal" || request.status !== "approved")
    return request.status;
  if (request.place) return PLACE_STAGES[request.place.status];
  // Used with no place: staff took the member off the class without a refund.
  if (request.credit?.status === "used") return "missed";
  return request.credit?.status === "expired" ? "lapsed" : "approved";
}

/** Whether there is still something to do or to wait for. */
export const isLive = (request: RecoveryRequest): boolean =>
  ["pending", "approved", "queued", "booked"].includes(stageOf(request));

/** The granted dates once there are some, and until then those asked for. */
export function requestTitle(request: MemberRequest): string {
  if (request.kind === "renewal") return `Renewal, ${request.months} months`;
  const { credit } = request;
  return sayRange(
    credit ? { fromDate: credit.validFrom, toDate: credit.expiresOn } : request,
  );
}

function pastStep(
  request: MemberRequest,
  { status, by, localDate }: RequestStep,
  named: boolean,
): StoryStep {
  const words = {
    pending: "Requested",
    approved: "Approved",
    rejected: "Rejected",
    withdrawn: "Withdrawn",
    expired: "Expired with no decision",
    revoked: "Revoked",
  }[status];
  const grant =
    status === "approved" && request.kind === "recovery"
      ? ": one extra session"
      : "";
  const state =
    status === "pending" || status === "approved" ? "done" : "stopped";
  return {
    text: `${words}${named && by ? ` by ${by}` : ""}${grant}`,
    when: sayDay(localDate, "short"),
    state,
  };
}

function laterSteps(request: MemberRequest): StoryStep[] {
  const stage = stageOf(request);
  if (stage === "pending")
    return [{ text: "Waiting for the gym to decide", state: "next" }];
  if (
    request.kind === "renewal" ||
    request.status !== "approved" ||
    !request.credit
  )
    return [];
  const lastDay = sayDay(request.credit.expiresOn);
  if (stage === "approved")
    return [{ text: `Book it by ${lastDay}`, state: "next" }];
  if (stage === "lapsed")
    return [{ text: `Not used by ${lastDay}`, state: "stopped" }];
  if (!request.place) return [{ text: "Used", state: "stopped" }];
  const gymClass = sayClass(request.place.session);
  if (stage === "queued")
    return [{ text: `On the waitlist for ${gymClass}`, state: "next" }];
  const booked: StoryStep = { text: `Booked: ${gymClass}`, state: "done" };
  if (stage === "booked")
    return [booked, { text: "Come and train", state: "next" }];
  return [
    booked,
    stage === "attended"
      ? { text: "Attended", state: "done" }
      : { text: "Missed", state: "stopped" },
  ];
}

/** `named` says who took each step, which staff need and members do not. */
export function storyOf(request: MemberRequest, named: boolean): StoryStep[] {
  return [
    ...request.timeline.map((step) => pastStep(request, step, named)),
    ...laterSteps(request),
  ];
}
