export const planning = {
  "refusal.CAPACITY_TOO_LOW":
    "More people are booked than that. Remove some from the roster first",
  "refusal.SLOT_EXISTS": "This member already has that fixed slot",
  "refusal.WEEK_EXISTS": "That week already exists",
  "refusal.WEEK_NOT_PUBLISHED": "That week is not published yet",
  "refusal.WEEK_PUBLISHED":
    "That week is published, so its classes can only be cancelled",
  "notice.waitlisted_at_publish": "Your fixed slot is on the waitlist",
  "notice.fixed_slots_booked": "Your fixed slots are booked",
  "notice.class_cancelled": "Class cancelled",
  "notice.class_changed": "Class changed",
} as const;
