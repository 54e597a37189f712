export const membership = {
  "refusal.MEMBERSHIP_ENDED":
    "The membership has ended. It needs a renewal first",
  "refusal.MEMBERSHIP_SUSPENDED": "The membership is suspended",
  "refusal.NO_MEMBERSHIP": "There is no membership yet. A renewal starts one",
  "refusal.NO_SESSIONS": "No sessions left",
  "refusal.OUTSIDE_MEMBERSHIP": "That date is outside the membership",
  "refusal.RENEWAL_PENDING": "You already have a renewal request waiting",
  "notice.membership_changed": "Your membership has changed",
  "notice.renewal_decided": "Membership renewed",
  "refusal.MEMBERSHIP_PAUSED": "The membership is paused on that day",
  "refusal.PAUSE_OVER": "That pause is over",
  "refusal.PAUSE_OVERLAPS": "Another pause already covers some of those days",
  "refusal.PLAN_IN_USE": "The default plan cannot be deleted",
  "refusal.PLAN_NAME_TAKEN": "Another plan has that name",
  "refusal.UPCOMING_LIMIT": "No more classes can be booked ahead",
  "refusal.WEEKLY_LIMIT": "The plan's weekly limit is reached",
  "notice.membership_ending": "Your membership ends soon",
  "notice.sessions_low": "You are running out of sessions",

  "membership.chooseMonths": "Choose 3, 6 or 12 months",
  "membership.startsOn": "The membership starts on {{day:dayMonth}}",
  "membership.endsOn":
    "The membership ends on {{day:dayMonth}}. Later dates need a renewal",
  "membership.pausedFor": "The membership is paused for {{range:range}}",
  "membership.weeklyLimit_one":
    "The plan allows {{count}} class a week, and that week has it",
  "membership.weeklyLimit_other":
    "The plan allows {{count}} classes a week, and that week has them",
  "membership.upcomingLimit_one":
    "Only {{count}} class can be booked ahead at a time",
  "membership.upcomingLimit_other":
    "Only {{count}} classes can be booked ahead at a time",
  "membership.onlyLeft_one": "Only {{count}} session left to take",
  "membership.onlyLeft_other": "Only {{count}} sessions left to take",
  "membership.unlimited": "Unlimited",
  "membership.left_one": "{{count}} session left",
  "membership.left_other": "{{count}} sessions left",
  "membership.thisWeek": "{{used}} of {{limit}} this week",
  "membership.thatWeek": "{{used}} of {{limit}} that week",
  "membership.endDateNow": "Your membership now runs until {{day:full}}.",

  "plan.label": "Plan",
  "plan.unknown": "There is no such plan",
  "plan.firstHasSessions":
    "The default plan needs a number of sessions. Add another plan for unlimited classes",
  "plan.inUse_one":
    "{{count}} member is on this plan. Move them to another first",
  "plan.inUse_other":
    "{{count}} members are on this plan. Move them to another first",

  "ledger.fromImport": "From an imported list",
} as const;
