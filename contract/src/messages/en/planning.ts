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
  "planning.alert.bookedAhead_one":
    "Your fixed slot has booked {{count}} more class.",
  "planning.alert.bookedAhead_other":
    "Your fixed slots have booked {{count}} more classes.",
  "planning.alert.slotMoved":
    "Your fixed slot in {{name}} ({{from:slot}}) is now in {{newName}} ({{to:slot}}).",
  "planning.alert.publishedStay":
    "Classes already on the schedule stay as they are.",
  "planning.alert.publishedChangeFrom":
    "Classes already on the schedule change from {{day:dayMonth}} on.",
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
  "planning.slot.dayGone": "The week was published after that day",
  "planning.slot.cancelled": "The class is cancelled",
  "planning.substitute.same": "Choose someone else",
  "planning.type.existsRetired":
    "{{name}} is retired. Bring it back under Class types",
  "planning.week.leftOut": "Left out {{why}}.",
  "planning.week.missing": "Members cannot book {{range:range}} yet.",

  "planning.alerted_one": "{{count}} member is alerted.",
  "planning.alerted_other": "{{count}} members are alerted, once each.",
  "planning.day.short": "{{day:weekday}} {{date}}",
  "planning.days.tapFirst": "Tap the first day.",
  "planning.days.tapLast": "For more than one day, now tap the last.",
  "planning.keepEditing": "Keep editing",
  "planning.membersSeeThis": "Members will see this.",
  "planning.saveChanges": "Save changes",

  "planning.field.capacity": "Capacity",
  "planning.field.day": "Day",
  "planning.field.days": "Days",
  "planning.field.instructor": "Instructor",
  "planning.field.room": "Room",
  "planning.field.suggestions": "Suggestions for {{field}}",
  "planning.field.time": "Time",
  "planning.field.type": "Class type",
  "planning.clash.instructor":
    "{{instructor}} already has {{name}} then ({{slot:slot}}).",
  "planning.clash.room": "{{room}} already has {{name}} then ({{slot:slot}}).",
  "planning.clash.twin":
    "{{name}} already runs then ({{slot:slot}}). Saving makes it run twice at once.",

  "planning.class.add": "Add class",
  "planning.class.addTitle": "Add a class",
  "planning.class.added": "Class added",
  "planning.class.audience_one":
    "{{count}} person will be alerted at once: {{booked}} booked and {{waiting}} waiting.",
  "planning.class.audience_other":
    "{{count}} people will be alerted at once: {{booked}} booked and {{waiting}} waiting.",
  "planning.class.nobody": "Nobody is booked or waiting.",
  "planning.class.edit": "Edit class",
  "planning.class.editTitle": "Edit {{name}}",
  "planning.class.changeTitle": "Change this class?",
  "planning.class.changeAndAlert": "Change and alert",
  "planning.class.changed": "Class changed",
  "planning.class.cancelThis": "Cancel this class",
  "planning.class.cancelTitle": "Cancel this class?",
  "planning.class.cancelIntro":
    "Everyone booked is refunded. This cannot be undone.",
  "planning.class.cancel": "Cancel class",
  "planning.class.keep": "Keep class",
  "planning.class.reason": "Reason (optional)",
  "planning.class.dropDraft": "Drop from the draft",
  "planning.class.dropTitle": "Drop {{name}} from this draft?",
  "planning.class.remove": "Remove this class",
  "planning.class.removeTitle": "Remove {{name}} from this week?",
  "planning.class.drop": "Drop class",
  "planning.class.dropped": "Class dropped",

  "planning.type.title": "Class types",
  "planning.type.new": "New class type",
  "planning.type.edit": "Edit class type",
  "planning.type.editIntro":
    "Classes already planned keep their length and capacity.",
  "planning.type.name": "Name",
  "planning.type.description": "Description",
  "planning.type.capacity": "Usual capacity",
  "planning.type.length": "Length, minutes",
  "planning.type.retired": "Retired",
  "planning.type.retiredDetail":
    "Not offered for new classes. Its past and planned classes stay.",
  "planning.type.save": "Save class type",
  "planning.type.saved": "{{name}} saved",

  "planning.template.title": "Template",
  "planning.template.label": "Each new week starts from this",
  "planning.template.empty": "Add the classes that run every week",
  "planning.template.figures":
    "Each class shows its regulars, out of its places.",
  "planning.template.add": "Add to the template",
  "planning.template.saveAndAdd": "Save and add another",
  "planning.template.added_one": "{{count}} class added",
  "planning.template.added_other": "{{count}} classes added",
  "planning.template.saved": "Template saved",
  "planning.template.applyToBuilt": "Change the weeks already built too",
  "planning.template.applyFrom": "Starting on",
  "planning.template.changeTitle": "Change {{name}} every week?",
  "planning.template.change": "Change class",
  "planning.template.regularsMove_one":
    "{{count}} regular moves with it: {{names:list}}.",
  "planning.template.regularsMove_other":
    "{{count}} regulars move with it: {{names:list}}.",
  "planning.template.builtChange_one":
    "{{count}} class changes in the weeks already built.",
  "planning.template.builtChange_other":
    "{{count}} classes change in the weeks already built.",
  "planning.template.builtStay": "The weeks already built stay as they are.",
  "planning.template.laterFollow":
    "Every week built from now on has the change.",
  "planning.template.copy": "Copy to other days",
  "planning.template.drop": "Drop from the template",
  "planning.template.dropTitle": "Drop {{name}} from the template?",
  "planning.template.dropIntro":
    "{{name}}, {{slot:slot}}. Weeks already built keep it.",
  "planning.template.regularsEnd_one":
    "{{count}} regular loses the fixed slot, and is told: {{names:list}}.",
  "planning.template.regularsEnd_other":
    "{{count}} regulars lose the fixed slot, and are told: {{names:list}}.",

  "planning.regulars.title": "Regulars",
  "planning.regulars.count_one": "{{count}} regular",
  "planning.regulars.count_other": "{{count}} regulars",
  "planning.regulars.add": "Add regulars",
  "planning.regulars.addCount_one": "Add {{count}} regular",
  "planning.regulars.addCount_other": "Add {{count}} regulars",
  "planning.regulars.added_one": "{{count}} fixed slot added",
  "planning.regulars.added_other": "{{count}} fixed slots added",
  "planning.regulars.chosen": "Chosen",
  "planning.regulars.nobodyMatches": "No member matches",
  "planning.regulars.resting": "Not an active member, so the slot rests",

  "planning.slot.title": "Fixed slots",
  "planning.slot.named": "{{name}}, {{slot:slot}}",
  "planning.slot.add": "Add a fixed slot",
  "planning.slot.addAction": "Add slot",
  "planning.slot.added": "Fixed slot added",
  "planning.slot.inTemplate": "In the template",
  "planning.slot.unmatched":
    "The template has no such class at this time, so the slot may book nothing.",
  "planning.slot.bookPublished": "Book the weeks already published",
  "planning.slot.fromNextWeek":
    "It applies from the next week that is published.",
  "planning.slot.books_one": "That books {{count}} place now.",
  "planning.slot.books_other": "That books {{count}} places now.",
  "planning.slot.booksNothing": "That books nothing now.",
  "planning.slot.waits": "Waitlisted: {{names:list}}. {{why}}.",
  "planning.slot.skips": "Skipped: {{names:list}}. {{why}}.",
  "planning.slot.removeNamed": "Remove {{slot}}",
  "planning.slot.removeTitle": "Remove this fixed slot?",
  "planning.slot.removeIntro": "{{slot}}. Bookings already made stay.",
  "planning.slot.remove": "Remove slot",
  "planning.slot.removed": "Fixed slot removed",

  "planning.week.title": "Week",
  "planning.week.earlier": "Earlier week",
  "planning.week.later": "Later week",
  "planning.week.draft": "Draft: members cannot see it",
  "planning.week.published": "Published",
  "planning.week.more": "More",
  "planning.week.showEarlier": "Show earlier days",
  "planning.week.cancelled": "Cancelled",
  "planning.week.waiting": "{{waiting}} waiting",
  "planning.week.tile": "{{time:time}} {{name}}, {{day:weekdayDay}}",
  "planning.week.taken": "{{taken}} of {{capacity}} booked",
  "planning.week.empty": "No classes in this week",
  "planning.week.neverPlanned": "Nothing was planned for this week",
  "planning.week.unplanned": "This week is not planned yet",
  "planning.week.noTemplate":
    "Put your regular classes in the template, and each week then takes one tap",
  "planning.week.build": "Build from template",
  "planning.week.setUpTemplate": "Set up the template",
  "planning.week.startEmpty": "Start an empty week",
  "planning.week.planIt": "Plan that week",
  "planning.week.publishedUntil": "Published until {{day:dayMonth}}.",
  "planning.week.nextGoesOut":
    "The next week goes out by itself on {{when:when}}.",
  "planning.coach.own": "Your classes",
  "planning.coach.others": "Other classes",
  "planning.draft.ready": "Draft ready",
  "planning.draft.empty":
    "No classes yet. Add some, or discard this draft and build it from the template.",
  "planning.draft.discard": "Discard draft",
  "planning.draft.discardTitle": "Discard this draft?",
  "planning.draft.discardIntro_one":
    "Its {{count}} class is deleted. The template stays.",
  "planning.draft.discardIntro_other":
    "Its {{count}} classes are deleted. The template stays.",
  "planning.draft.discarded": "Draft discarded",

  "planning.publish.title": "Publish",
  "planning.publish.action": "Publish week",
  "planning.publish.enrolledFigure": "Enrolled",
  "planning.publish.waitlistedFigure": "Waitlisted",
  "planning.publish.unmatchedFigure": "No class",
  "planning.publish.enrolled": "Will be enrolled",
  "planning.publish.waitlisted": "Will be waitlisted",
  "planning.publish.skipped": "Will be skipped",
  "planning.publish.unmatched": "Fixed slots with no class",
  "planning.publish.noSlots":
    "Nobody has a fixed slot. Members can book as soon as you publish.",
  "planning.publish.already": "This week is published",
  "planning.publish.done": "Week published",
  "planning.publish.result":
    "{{enrolled}} enrolled, {{waitlisted}} waitlisted.",
  "planning.auto.title": "Publish by itself",
  "planning.auto.intro":
    "Each Monday at {{time:time}}, one more week is built from the template and published. A draft that you have made goes out as it stands.",
  "planning.auto.ahead": "How far ahead",
  "planning.auto.off": "Off",
  "planning.auto.weeks_one": "{{count}} week",
  "planning.auto.weeks_other": "{{count}} weeks",
  "planning.auto.onHint":
    "Weeks that are missing go out straight away, or in the morning if it is night.",
  "planning.auto.offHint":
    "You publish each week, and are warned when the next one is missing.",

  "planning.closure.title": "Close dates",
  "planning.closure.reason": "Reason",
  "planning.closure.extend": "Extend every membership",
  "planning.closure.extendDetail": "By the number of days closed",
  "planning.closure.action": "Close {{range:range}}",
  "planning.closure.classes_one": "{{count}} class is cancelled.",
  "planning.closure.classes_other": "{{count}} classes are cancelled.",
  "planning.closure.refunds_one": "{{count}} booking is refunded.",
  "planning.closure.refunds_other": "{{count}} bookings are refunded.",
  "planning.closure.extended_one": "{{count}} membership is extended.",
  "planning.closure.extended_other": "{{count}} memberships are extended.",
  "planning.closure.done": "Closed {{range:range}}",
  "planning.closure.coming": "Already closed",
  "planning.reopen.action": "Reopen",
  "planning.reopen.named": "Reopen {{range:range}}",
  "planning.reopen.title": "Reopen {{range:range}}?",
  "planning.reopen.classes_one":
    "{{count}} class is back on. Whoever had booked it has to book again.",
  "planning.reopen.classes_other":
    "{{count}} classes are back on. Whoever had booked them has to book again.",
  "planning.reopen.enrolled_one":
    "Fixed slots get {{count}} place back by themselves.",
  "planning.reopen.enrolled_other":
    "Fixed slots get {{count}} places back by themselves.",
  "planning.reopen.shortened_one":
    "{{count}} membership loses its extension for those days.",
  "planning.reopen.shortened_other":
    "{{count}} memberships lose their extension for those days.",
  "planning.reopen.dayOutside": "Choose one of the closure's days",
  "planning.reopen.firstDay": "Open again from",
  "planning.reopen.done": "Those days are open again",

  "planning.substitute.title": "Replace instructor",
  "planning.substitute.noInstructors":
    "No class in the template or in this week has an instructor yet.",
  "planning.substitute.away": "Who is away",
  "planning.substitute.substitute": "Substitute",
  "planning.substitute.action": "Replace and alert",
  "planning.substitute.classes_one":
    "{{count}} class changes now. Weeks built later follow too.",
  "planning.substitute.classes_other":
    "{{count}} classes change now. Weeks built later follow too.",
  "planning.substitute.someClash":
    "{{substitute}} would be in two places at once.",
  "planning.substitute.clash": "{{substitute}} already has a class then",
  "planning.substitute.done_one": "{{substitute}} takes {{count}} class",
  "planning.substitute.done_other": "{{substitute}} takes {{count}} classes",
  "planning.substitute.standing": "Already arranged",
  "planning.substitute.who": "{{substitute}} for {{instructor}}",
  "planning.substitute.endNamed":
    "End the substitution of {{substitute}} for {{instructor}}",
  "planning.substitute.endTitle": "End this substitution?",
  "planning.substitute.endIntro":
    "Weeks built from now on have their usual instructor. Classes that have changed already stay changed.",
  "planning.substitute.end": "End substitution",
  "planning.substitute.ended": "Substitution ended",

  "planning.announce.title": "Announce",
  "planning.announce.text": "Message",
  "planning.announce.textHint": "It may show on lock screens.",
  "planning.announce.until": "On Schedule until",
  "planning.announce.action": "Send to everyone",
  "planning.announce.done": "Announcement sent",
  "planning.announce.shownUntil": "On Schedule until {{until:dayMonth}}",
  "planning.announce.withdraw": "Withdraw",
  "planning.announce.withdrawTitle": "Withdraw this announcement?",
  "planning.announce.withdrawIntro":
    "“{{text}}” leaves Schedule. Alerts that were sent stay.",
  "planning.announce.withdrawn": "Announcement withdrawn",

  "planning.setUp.title": "Set up your gym",
  "planning.setUp.list": "Getting started",
  "planning.setUp.left_one": "{{count}} step left",
  "planning.setUp.left_other": "{{count}} steps left",
  "planning.setUp.gym": "Confirm the gym's name and time zone",
  "planning.setUp.template": "Enter the weekly timetable",
  "planning.setUp.members": "Add or import your members",
  "planning.setUp.week": "Build and publish your first week",
  "planning.gym.title": "Name and time zone",
  "planning.gym.intro":
    "Members see this name, and every class time is in this zone.",
  "planning.gym.confirm": "Confirm",
  "planning.gym.name": "Gym name",
  "planning.gym.zone": "Time zone",
  "planning.gym.nowThere": "It is {{now}} there.",
  "planning.gym.useZone": "Use {{zone}}",
  "planning.gym.zoneSearch": "Search zones",
  "planning.gym.zoneSearchHint":
    "Try the nearest large city, by its English name.",
  "planning.gym.zoneNotFound": "No zone matches. Try your country's capital.",
  "planning.gym.zoneMoves_one":
    "{{count}} coming class keeps its clock time, now in the new zone, and its reminders follow. Past classes do not change.",
  "planning.gym.zoneMoves_other":
    "{{count}} coming classes keep their clock times, now in the new zone, and their reminders follow. Past classes do not change.",
  "planning.gym.zoneKeeps_other":
    "{{count}} classes, from {{gymClass:class}} on, cannot be at their times in the new zone, so they start when they would have.",
  "planning.gym.zoneKeeps_one":
    "{{gymClass:class}} cannot be at that time in the new zone, so it starts when it would have.",
} as const;
