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
    "The plan allows {{count}} class a week, and that week is at its limit",
  "membership.weeklyLimit_other":
    "The plan allows {{count}} classes a week, and that week is at its limit",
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

  "membership.notZero": "Enter a number other than 0",
  "membership.alert.plan": "Your plan is now {{plan}}.",
  "membership.alert.startDate":
    "Its first day is now {{to:full}}, not {{from:full}}.",
  "membership.alert.endDate":
    "Its last day is now {{to:full}}, not {{from:full}}.",
  "membership.alert.lastDay": "Its last day is {{day:weekdayDayMonth}}.",
  "membership.alert.added_one": "The gym added {{count}} session.",
  "membership.alert.added_other": "The gym added {{count}} sessions.",
  "membership.alert.taken_one": "The gym took off {{count}} session.",
  "membership.alert.taken_other": "The gym took off {{count}} sessions.",
  "membership.alert.left_one": "You have {{count}} session left.",
  "membership.alert.left_other": "You have {{count}} sessions left.",
  "membership.alert.suspended": "Your membership is suspended",
  "membership.alert.suspendedBody": "You cannot book until the gym resumes it.",
  "membership.alert.resumed": "Your membership has resumed",
  "membership.alert.resumedBody": "You can book classes again.",
  "membership.alert.resumedEnded":
    "Its last day has passed, so it needs a renewal before you can book.",
  "membership.alert.cancelled_one": "{{count}} booking was cancelled.",
  "membership.alert.cancelled_other": "{{count}} bookings were cancelled.",
  "membership.alert.sessionsBack_one": "{{count}} session is back.",
  "membership.alert.sessionsBack_other": "{{count}} sessions are back.",
  "membership.alert.creditsBack_one": "{{count}} make-up is back.",
  "membership.alert.creditsBack_other": "{{count}} make-ups are back.",
  "membership.alert.waitsEnded_one": "You are off {{count}} waitlist.",
  "membership.alert.waitsEnded_other": "You are off {{count}} waitlists.",

  "renewal.atDesk": "Renewed at the desk for {{months}} months",
  "renewal.alert.until": "It now runs until {{day:full}}.",
  "renewal.alert.withSessions_one":
    "It now runs until {{day:full}}, with {{count}} more session.",
  "renewal.alert.withSessions_other":
    "It now runs until {{day:full}}, with {{count}} more sessions.",
  "renewal.alert.otherMonths":
    "You asked for {{asked}} months, and it was renewed for {{months}}.",
  "renewal.alert.suspendedTitle": "Membership renewed, but still suspended",
  "renewal.alert.suspended": "You still cannot book until the gym resumes it.",

  "pause.endsBeforeStart": "The last day cannot come before the first",
  "pause.startsInPast": "Start today or later",
  "pause.endsInPast":
    "Days that have passed stay paused. Choose yesterday or later",
  "pause.tooLong": "Choose at most {{max}} days",
  "pause.overlaps": "The membership is already paused for {{range:range}}",
  "pause.outside":
    "A pause must start within the membership, from {{from:full}} to {{to:full}}",
  "pause.alert.added": "Your membership has a pause",
  "pause.alert.changed": "Your pause has changed",
  "pause.alert.days": "It is paused for {{range:range}}.",
  "pause.alert.removed": "The pause no longer applies.",

  "membership.label": "Membership",
  "membership.none": "No membership yet",
  "membership.activeUntil": "Active until {{end}}",
  "membership.fromUntil": "From {{start}} until {{end}}",
  "membership.pausedUntil": "Paused until {{end}}",
  "membership.suspendedUntil": "Suspended, ends {{end}}",
  "membership.endedOn": "Ended on {{end}}",
  "membership.endDate": "End date",
  "membership.endsNow": "Now {{day:full}}",
  "membership.firstDay": "First day",
  "membership.lastDay": "Last day",
  "membership.phone": "Phone",
  "membership.kept_one": "{{count}} session kept for later",
  "membership.kept_other": "{{count}} sessions kept for later",

  "balance.title": "Sessions",
  "balance.yours": "Your balance",
  "balance.remaining": "Remaining",
  "balance.attended": "Attended",
  "balance.booked": "Booked",
  "balance.makeUps": "Make-ups",
  "balance.bookedCount_one": "{{count}} class booked ahead",
  "balance.bookedCount_other": "{{count}} classes booked ahead",
  "balance.attendedCount_one": "{{count}} class attended",
  "balance.attendedCount_other": "{{count}} classes attended",
  "balance.ended": "Your membership has ended.",
  "balance.ending": "Your membership ends on {{day:dayMonth}}.",

  "profile.title": "Profile",
  "profile.slots": "Fixed slots",
  "profile.slotsNote":
    "You are booked into these when each week is published. The gym sets them.",
  "profile.noSlots": "You have no fixed slots",

  "memberPage.label": "Membership and access",
  "memberPage.deactivated": "Deactivated",
  "memberPage.erased": "This member's personal data has been erased",
  "memberPage.coming": "Coming classes",
  "memberPage.waitlisted": "Waitlisted #{{position}}",
  "memberPage.nothingBooked": "Nothing booked",
  "memberPage.grantRecovery": "Grant a recovery session",

  "ledger.history": "History",
  "ledger.balance": "Balance",
  "ledger.ownHint": "Every change to your sessions and make-ups",
  "ledger.staffHint":
    "Every change to the balance and the account, and who made it",
  "ledger.empty": "No sessions yet",
  "ledger.opening": "Opening balance",
  "ledger.booked": "Booked",
  "ledger.refunded": "Refunded",
  "ledger.late_cancel": "Late cancel",
  "ledger.renewed": "Renewed",
  "ledger.adjusted": "Changed by staff",
  "ledger.recovery_granted": "Recovery granted",
  "ledger.recovery_revoked": "Recovery revoked",
  "ledger.credit_expired": "Make-up expired",
  "ledger.credit_restored": "Make-up restored",

  "renewal.ask": "Ask for a renewal",
  "renewal.paymentNote": "Payment happens at the gym, not in the app.",
  "renewal.howLong": "How long",
  "renewal.wouldRun": "Approved today, it would run until {{day:full}}.",
  "renewal.youStaySuspended":
    "Your membership is suspended, and a renewal does not change that. Ask at the desk.",
  "renewal.send": "Send request",
  "renewal.requested": "Renewal requested",
  "renewal.waiting":
    "You asked for {{months}} months. You will get an alert when the gym answers.",
  "renewal.asked": "Asked for a {{months}}-month renewal",
  "renewal.renew": "Renew",
  "renewal.start": "Start a membership",
  "renewal.title": "Renew {{name}}",
  "renewal.closesRequest": "This answers their request for {{months}} months.",
  "renewal.action": "Renew {{months}} months",
  "renewal.sessionsToAdd": "Sessions to add",
  "renewal.otherMonths":
    "They asked for {{asked}} months. This gives {{months}}.",
  "renewal.stillSuspended":
    "The membership stays suspended. They cannot book until you resume it.",
  "renewal.stillDeactivated":
    "The account stays deactivated. They cannot sign in or book until you reactivate it.",
  "renewal.newEndDate": "New end date",
  "renewal.fromToday": "Counted from today",
  "renewal.sessionsLeft": "Sessions left",
  "renewal.nowPlus": "{{sessionsBefore}} now, plus {{sessionsAdded}}",
  "renewal.placesTaken_one":
    "{{count}} class that they are waiting for is booked at once",
  "renewal.placesTaken_other":
    "{{count}} classes that they are waiting for are booked at once",
  "renewal.takePayment": "Take the payment at the desk, outside the app.",
  "renewal.done": "Membership renewed",
  "renewal.doneSuspended": "Renewed, but still suspended",

  "sessions.addOrTake": "Add or take sessions",
  "sessions.left_one": "{{count}} left",
  "sessions.left_other": "{{count}} left",
  "sessions.leftNow_one": "{{count}} session left now.",
  "sessions.leftNow_other": "{{count}} sessions left now.",
  "sessions.leftAfter_one": "That leaves {{count}} session.",
  "sessions.leftAfter_other": "That leaves {{count}} sessions.",
  "sessions.change": "Change",
  "sessions.add": "Add",
  "sessions.take": "Take",
  "sessions.howMany": "How many",
  "sessions.reason": "Reason",
  "sessions.reasonHint":
    "Kept in the history. The member is told of the change, but not the reason.",
  "sessions.addAction": "Add sessions",
  "sessions.takeAction": "Take sessions",
  "sessions.changed": "Sessions changed",

  "endDate.title": "Correct the end date",
  "endDate.intro":
    "Sessions and existing bookings stay as they are. The member is told.",
  "endDate.bookedPast_one":
    "{{count}} booking is after that day. It stays booked.",
  "endDate.bookedPast_other":
    "{{count}} bookings are after that day. They stay booked.",
  "endDate.saved": "End date saved",

  "suspend.row": "Suspend membership",
  "suspend.title": "Suspend this membership?",
  "suspend.intro":
    "Coming bookings are cancelled and refunded, and fixed slots are skipped. The end date does not move.",
  "suspend.already": "It is already suspended.",
  "suspend.action": "Suspend",
  "suspend.done": "Membership suspended",
  "resume.row": "Resume membership",
  "resume.title": "Resume this membership?",
  "resume.intro":
    "They can book again until its end date. Fixed slots apply from the next week that is published.",
  "resume.already": "It has already been resumed.",
  "resume.action": "Resume",
  "resume.done": "Membership resumed",

  "lost.title": "Will be cancelled",
  "lost.refunded": "{{back:list}} back",
  "lost.cancels_one": "Cancels {{count}} booking",
  "lost.cancels_other": "Cancels {{count}} bookings",
  "lost.waitlist": "Waitlist",
  "lost.nothing": "No booking is affected.",

  "pause.label": "Pause",
  "pause.none": "None",
  "pause.another": "Add another pause",
  "pause.title": "Pause the membership",
  "pause.intro":
    "They cannot book these days, and fixed slots skip them. The pause ends by itself.",
  "pause.extend": "Move the end date by its length",
  "pause.slotsBooked_one":
    "Their fixed slot is booked again in {{count}} class.",
  "pause.slotsBooked_other":
    "Their fixed slots are booked again in {{count}} classes.",
  "pause.creditsEnding_one":
    "{{count}} make-up of theirs ends during the pause, and is not extended.",
  "pause.creditsEnding_other":
    "{{count}} make-ups of theirs end during the pause, and are not extended.",
  "pause.endStays": "It does not move",
  "pause.action": "Pause {{range:range}}",
  "pause.added": "Pause added",
  "pause.changed": "Pause changed",
  "pause.delete": "Delete pause",
  "pause.deleteTitle": "Delete this pause?",
  "pause.deleteDone": "Pause deleted",
  "pause.end": "End pause now",
  "pause.endTitle": "End this pause now?",
  "pause.endDone": "Pause ended",
  "pause.endIntro":
    "They can book its remaining days again. Fixed slots are booked again, but other bookings that it cancelled do not come back.",

  "plan.plans": "Plans",
  "plan.footnote":
    "New members start on the first plan, unless you choose another.",
  "plan.terms":
    "{{three}}, {{six}} or {{twelve}} sessions for 3, 6 or 12 months",
  "plan.aWeek_one": "{{count}} class a week",
  "plan.aWeek_other": "{{count}} classes a week",
  "plan.add": "Add a plan",
  "plan.edit": "Edit plan",
  "plan.editIntro":
    "New session counts apply from each member's next renewal. The rest applies at once, and bookings stay.",
  "plan.name": "Name",
  "plan.unlimitedHint": "A booking spends no session",
  "plan.sessionsIn": "Sessions in {{months}} months",
  "plan.perWeek": "Classes a week",
  "plan.perWeekHint":
    "From Monday to Sunday. No-shows and late cancels count, and make-ups do not.",
  "plan.noLimit": "No limit",
  "plan.saved": "Plan saved",
  "plan.delete": "Delete plan",
  "plan.deleteTitle": "Delete {{name}}?",
  "plan.deleteIntro": "Only a plan that nobody is on can be deleted.",
  "plan.deleted": "Plan deleted",
  "plan.change": "Change plan",
  "plan.changeIntro":
    "It applies at once. Sessions left and bookings stay as they are.",
  "plan.changed": "Plan changed",

  "upcomingLimit.label": "Bookings ahead",
  "upcomingLimit.intro":
    "How many coming classes a member can hold at a time. Bookings already made stay.",
  "upcomingLimit.field": "Most classes at a time",
  "upcomingLimit.hint": "Fixed slots and make-ups do not count.",
} as const;
