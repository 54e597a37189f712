export const requests = {
  "refusal.ALREADY_DECIDED": "That request has already been decided",
  "refusal.CREDIT_IN_USE": "The make-up has been used, so the approval stands",
  "refusal.CREDIT_NOT_VALID": "That make-up cannot pay for this class",
  "refusal.NOT_APPROVED": "Only an approved recovery can be revoked",
  "refusal.RANGE_OVERLAPS":
    "You already have a pending request for some of those days",
  "refusal.TOO_MANY_PENDING":
    "You have three requests waiting. Withdraw one, or wait for an answer",
  "notice.recovery_decided": "Recovery session approved",
  "notice.recovery_revoked": "Recovery session taken back",
  "notice.credit_ending": "Your make-up ends soon",
  "notice.credit_week_published": "You can book your make-up",
  "notice.recovery_expired": "Your request has expired",
  "notice.request_received": "New request",
  "notice.request_ending": "A request is about to expire",

  "makeUp.period": "{{day:month}}",
  "makeUp.alert.weekPublished": "The classes for {{range:range}} are out.",
  "makeUp.alert.ending": "Use it for a class by {{day:dayMonth}}.",
  "makeUp.alreadyExpired": "The make-up has already expired",
  "makeUp.takenBack": "Its make-up was taken back",

  "request.alert.recoveryAsked":
    "A member asks for a recovery session, {{range:range}}.",
  "request.alert.renewalAsked": "A member asks to renew for {{months}} months.",
  "request.alert.ending":
    "A recovery request has no answer yet. Its last day is {{day:dayMonth}}.",
  "request.alert.expired":
    "The gym did not answer in time for {{range:range}}. You can ask again.",
  "request.alert.granted": "You have one extra session for {{range:range}}.",
  "request.alert.booked": "You are booked in {{gymClass:class}}.",
  "request.alert.queued":
    "You are on the waitlist for {{gymClass:class}}, with one extra session.",
  "request.alert.recoveryRejected": "Recovery session not approved",
  "request.alert.renewalRejected": "Renewal not approved",
  "request.alert.seeAnswer": "Open the request to see the gym's answer.",
  "request.alert.seeWhy": "Open the request to see why.",
  "request.theGym": "The gym",
  "request.already.approved": "{{by}} already approved this request",
  "request.already.rejected": "{{by}} already rejected this request",
  "request.already.withdrawn": "{{by}} already withdrew this request",
  "request.already.revoked": "{{by}} already revoked this request",
  "request.already.expired": "This request expired: its last day has passed",
  "request.reasonNeeded": "Give the member a reason",

  "recovery.startToday": "Start today or later",
  "recovery.endsBeforeStart": "The last day cannot come before the first",
  "recovery.tooManyDays": "Choose at most {{max}} days",
  "recovery.classOutsideDates": "Choose a class within these dates",
  "recovery.notAMiss": "Choose one of your recent late cancels or no-shows",
  "recovery.missPending": "You already have a request waiting for that class",

  "decision.approve": "Approve",
  "decision.reject": "Reject",
  "decision.approved": "Approved. {{name}} has been told",
  "decision.rejected": "Rejected. {{name}} has been told",
} as const;
