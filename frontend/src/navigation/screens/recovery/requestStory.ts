// A request, told as a status and a timeline.
import {
  creditRange,
  sayDay,
  sayRange,
  t,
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

/** What was granted once something is, and until then what was asked for. */
export function requestTitle(request: MemberRequest): string {
  if (request.kind === "recovery")
    return sayRange(request.credit ? creditRange(request.credit) : request);
  const months = request.grantedMonths ?? request.months;
  return t("request.renewalTitle", { months });
}

/** What was asked for, where the gym granted something else. */
export function sayAskedFor(request: MemberRequest): string | undefined {
  if (request.kind === "recovery")
    return requestTitle(request) === sayRange(request)
      ? undefined
      : t("request.askedFor", { range: request });
  const { months, grantedMonths } = request;
  return grantedMonths && grantedMonths !== months
    ? t("request.askedForMonths", { months })
    : undefined;
}

function pastStep(
  request: MemberRequest,
  { status, by, localDate }: RequestStep,
  named: boolean,
): StoryStep {
  const step =
    status === "approved" && request.kind === "recovery" ? "granted" : status;
  return {
    text:
      named && by && step !== "expired"
        ? t(`request.stepBy.${step}`, { by })
        : t(`request.step.${step}`),
    when: sayDay(localDate, "short"),
    state: status === "pending" || status === "approved" ? "done" : "stopped",
  };
}

const done = (text: string): StoryStep => ({ text, state: "done" });
const next = (text: string): StoryStep => ({ text, state: "next" });
const stopped = (text: string): StoryStep => ({ text, state: "stopped" });

function laterSteps(request: MemberRequest): StoryStep[] {
  const stage = stageOf(request);
  if (stage === "pending") return [next(t("request.step.waiting"))];
  if (
    request.kind === "renewal" ||
    request.status !== "approved" ||
    !request.credit
  )
    return [];
  const day = request.credit.expiresOn;
  if (stage === "approved") return [next(t("request.step.bookBy", { day }))];
  if (stage === "lapsed") return [stopped(t("request.step.notUsed", { day }))];
  if (!request.place) return [stopped(t("makeUp.status.used"))];
  const gymClass = request.place.session;
  if (stage === "queued") return [next(t("request.step.queued", { gymClass }))];
  const booked = done(t("request.step.booked", { gymClass }));
  if (stage === "booked") return [booked, next(t("request.step.train"))];
  return [
    booked,
    stage === "attended"
      ? done(t("request.stage.attended"))
      : stopped(t("request.stage.missed")),
  ];
}

/** `named` says who took each step, which staff need and members do not. */
export function storyOf(request: MemberRequest, named: boolean): StoryStep[] {
  return [
    ...request.timeline.map((step) => pastStep(request, step, named)),
    ...laterSteps(request),
  ];
}
