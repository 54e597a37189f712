export const roster = {
  "roster.noMakeUpFits": "No make-up of theirs fits this class",
  "roster.placeGiven":
    "Their place has gone to someone else. Raise the capacity or remove that person first",
  "roster.checkInNotOpen":
    "People can be marked Here from {{before:minutes}} before the start",

  "roster.title": "Roster",
  "roster.print": "Print roster",
  "roster.booked": "Booked",
  "roster.capacity": "Capacity",
  "roster.nobody": "Nobody is booked",
  "roster.here": "Here",
  "roster.markFor": "Attendance of {{name}}",
  "roster.hereCount": "{{here}} of {{booked}} here",
  "roster.unmarked": "Anyone left unmarked counts as attended.",
  "roster.clearMark": "Clear the mark",
  "roster.source.fixed": "Fixed slot",
  "roster.source.waitlist": "From the waitlist",
  "roster.paid.session": "Paid with a session.",
  "roster.paid.credit": "Paid with a make-up.",
  "roster.paid.plan": "Covered by their plan.",
  "roster.removedAreTold": "Someone who is removed is told.",
  "roster.remove": "Remove",
  "roster.removeAndRefund": "Remove and refund",
  "roster.removeWithoutRefund": "Remove without refund",
  "roster.removed": "{{name}} is removed",
  "roster.removeFromWaitlist": "Remove from waitlist",
  "roster.offWaitlist": "{{name}} is off the waitlist",
  "roster.openMember": "Open member",
  "roster.position": "#{{position}}",
  "roster.roomButUnpaid":
    "There is room. They are booked as soon as their membership can pay for this day.",
  "roster.roomOffered":
    "The waitlist cutoff has passed. They have been told of the place, and the first to book has it.",

  "roster.cancelled": "This class is cancelled",
  "roster.wereBooked": "Were booked",
  "roster.wereWaiting": "Were waiting",
  "roster.refundedAndAlerted": "They were refunded and alerted.",
  "roster.toRing_one":
    "{{count}} person has no device that gets alerts. Ring them.",
  "roster.toRing_other":
    "{{count}} people have no device that gets alerts. Ring them.",
  "roster.noAlerts": "Gets no alerts",
  "roster.noPhone": "No phone number",

  "roster.bookSomeone": "Book someone",
  "roster.addToWaitlist": "Add to waitlist",
  "roster.bookIn": "Book them in",
  "roster.toldAtOnce": "They get an alert, if they use the app.",
  "roster.payWith": "They pay with",
  "roster.payWithMembership": "Their membership",
  "roster.search": "Search members",
  "roster.searchByName": "Name",
  "roster.noMatch": "Nobody matches who is active and not yet booked",
  "roster.working": "Booking…",
  "roster.isBooked": "{{name}} is booked",
  "roster.isWaiting": "{{name}} is #{{position}} on the waitlist",
  "roster.refusedFor": "{{name}}: {{why}}",
  "roster.pastLimit": "Book past the limit",

  "roster.cutoff": "Waitlist cutoff",
  "roster.cutoffOff": "Off",
  "roster.cutoffField": "Minutes before a class",
  "roster.cutoffIntro":
    "A place that comes free later than this is not given away or charged. Everyone waiting is told, and the first to book has it.",
  "roster.cutoffHint": "Leave it empty to give places away until the start.",
} as const;
