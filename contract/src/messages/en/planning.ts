export const planning = {
  "refusal.CAPACITY_TOO_LOW":
    "More people are booked than that. Remove some from the roster first",
  "refusal.CLASS_TYPE_EXISTS": "There is already a class type with that name",
  "refusal.CLASS_TYPE_IN_TEMPLATE":
    "The template still has classes of this type. Drop or change those first",
  "refusal.CLASS_TYPE_RETIRED": "That class type is retired",
  "refusal.CLOSURE_BEGUN": "That closure has begun, so it cannot be removed",
  "refusal.GYM_CLOSED": "The gym is closed that day",
  "refusal.SLOT_EXISTS": "This member already has that fixed slot",
  "refusal.WEEK_EXISTS": "That week already exists",
  "refusal.WEEK_NOT_PUBLISHED": "That week is not published yet",
  "refusal.WEEK_PUBLISHED":
    "That week is published, so its classes can only be cancelled",

  "notice.announcement": "From the gym",
  "notice.class_cancelled": "Class cancelled",
  "notice.class_changed": "Class changed",
  "notice.fixed_slot_changed": "Your fixed slot has changed",
  "notice.fixed_slot_missed": "Your fixed slot has no place",
  "notice.fixed_slots_booked": "Your fixed slots are booked",
  "notice.gym_closed": "The gym will be closed",
  "notice.gym_reopened": "The gym will be open after all",
  "notice.waitlisted_at_publish": "Your fixed slot is on the waitlist",
  "notice.week_missing": "A week is not published",
  "notice.weeks_published": "The schedule is published",

  "change.capacity.to_one": "Now has {{count}} place.",
  "change.capacity.to_other": "Now has {{count}} places.",
  "change.instructor.to": "Now with {{instructor}}.",
  "change.instructor.unknown": "Instructor to be confirmed.",
  "change.room.to": "Now in {{room}}.",
  "change.room.unknown": "Room to be confirmed.",
  "change.time.to": "Moved to {{when:when}}.",
  "change.type.to": "The class is now {{name}}.",

  "planning.alert.class": "{{gymClass:class}}.",
  "planning.alert.more_one": "There is {{count}} more in the app.",
  "planning.alert.more_other": "There are {{count}} more in the app.",
  "planning.alert.wasWaiting": "You were on its waitlist.",
  "planning.alert.sessionBack": "Your session is back.",
  "planning.alert.makeUpBack": "Your make-up is back.",
  "planning.alert.booked": "You are booked in {{gymClass:class}}.",
  "planning.alert.waitlisted":
    "You are on the waitlist for {{gymClass:class}}. {{why}}.",
  "planning.alert.noPlace":
    "You are not booked in {{gymClass:class}}. {{why}}.",
  "planning.alert.noClass":
    "There is no {{gymClass:class}}, so that slot has booked nothing.",
  "planning.alert.bookedInWeek_one":
    "You are booked in {{count}} class in the week of {{range:range}}.",
  "planning.alert.bookedInWeek_other":
    "You are booked in {{count}} classes in the week of {{range:range}}.",
  "planning.alert.bookedAhead_one": "You are booked in {{count}} coming class.",
  "planning.alert.bookedAhead_other":
    "You are booked in {{count}} coming classes.",
  "planning.alert.slotMoved":
    "Your fixed slot in {{name}} ({{from:slot}}) is now in {{newName}} ({{to:slot}}).",
  "planning.alert.slotEnded":
    "{{name}} ({{slot:slot}}) is leaving the timetable, so your fixed slot has ended. Bookings already made stay.",
  "planning.alert.closed": "Closed: {{range:range}}.",
  "planning.alert.closedBookings_one":
    "Your booking then is cancelled, and costs you nothing.",
  "planning.alert.closedBookings_other":
    "Your {{count}} bookings then are cancelled, and cost you nothing.",
  "planning.alert.closedWaits_one": "You are off {{count}} waitlist.",
  "planning.alert.closedWaits_other": "You are off {{count}} waitlists.",
  "planning.alert.makeUpEnds_one":
    "Your make-up now lasts until {{day:dayMonth}}.",
  "planning.alert.makeUpEnds_other":
    "{{count}} of your make-ups have new last days, the first on {{day:dayMonth}}.",
  "planning.alert.reopened":
    "The closure of {{range:range}} is off, and classes can be booked again.",
  "planning.alert.published":
    "{{range:range}} went out by itself. Fixed slots enrolled: {{enrolled}}. Waitlisted: {{waitlisted}}. With no class: {{unmatched}}.",

  "planning.chooseClassType": "Choose a class type",
  "planning.chooseDays": "Choose at least one day",
  "planning.chooseMembers": "Choose at least one member",
  "planning.classBecause": "{{gymClass:class}}: {{why}}",
  "planning.closedOn": "The gym is closed on {{day:weekdayDayMonth}}",
  "planning.dayOutsideWeek": "Choose a day in that week",
  "planning.dayPassed": "That day has already passed",
  "planning.notMonday": "A week starts on a Monday",
  "planning.rangeBackwards": "The last day cannot be before the first",
  "planning.rangeTooLong": "Choose at most a year",
  "planning.timePassed": "That time has already passed",
  "planning.timeSkipped":
    "{{time:time}} does not exist on {{day:full}}, because the clocks go forward for daylight saving",
  "planning.zoneUnknown": "Enter a time zone name, such as Europe/Madrid",
  "planning.class.inHistory":
    "Someone has booked or waited for this class, so it stays in their history",
  "planning.slot.alreadyIn": "Already booked or waiting",
  "planning.slot.cancelled": "The class is cancelled",
  "planning.substitute.same": "Choose someone else",
  "planning.type.existsRetired":
    "{{name}} is retired. Bring it back under Class types",
  "planning.week.leftOut": "Left out {{why}}.",
  "planning.week.missing": "Members cannot book {{range:range}} yet.",

  "planning.closed": "Closed",
  "planning.announcement": "Announcement",
} as const;
