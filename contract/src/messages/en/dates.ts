export const dates = {
  "date.months.long":
    "January|February|March|April|May|June|July|August|September|October|November|December",
  "date.months.short": "Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec",
  "date.weekdays.long":
    "Monday|Tuesday|Wednesday|Thursday|Friday|Saturday|Sunday",
  "date.weekdays.short": "Mon|Tue|Wed|Thu|Fri|Sat|Sun",
  "date.weekdays.initial": "M|T|W|T|F|S|S",
  "date.weekdays.every":
    "Mondays|Tuesdays|Wednesdays|Thursdays|Fridays|Saturdays|Sundays",
  "date.full": "{{date}} {{month}} {{year}}",
  "date.dayMonth": "{{date}} {{month}}",
  "date.short": "{{shortWeekday}} {{date}} {{shortMonth}}",
  "date.weekdayDay": "{{weekday}} {{date}}",
  "date.weekdayDayMonth": "{{weekday}} {{date}} {{month}}",
  "date.weekday": "{{shortWeekday}}",
  "date.month": "{{month}} {{year}}",
  "date.day": "{{date}}",
  "date.am": "{{time}}\u00a0am",
  "date.pm": "{{time}}\u00a0pm",
} as const;
