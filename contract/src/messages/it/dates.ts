import type { dates as english } from "../en/dates";
import type { Translation } from "../types";

export const dates: Translation<typeof english> = {
  "date.months.long":
    "gennaio|febbraio|marzo|aprile|maggio|giugno|luglio|agosto|settembre|ottobre|novembre|dicembre",
  "date.months.short": "gen|feb|mar|apr|mag|giu|lug|ago|set|ott|nov|dic",
  "date.weekdays.long":
    "lunedì|martedì|mercoledì|giovedì|venerdì|sabato|domenica",
  "date.weekdays.short": "lun|mar|mer|gio|ven|sab|dom",
  "date.weekdays.initial": "L|M|M|G|V|S|D",
  "date.weekdays.every":
    "lunedì|martedì|mercoledì|giovedì|venerdì|sabato|domenica",
  "date.full": "{{date}} {{month}} {{year}}",
  "date.dayMonth": "{{date}} {{month}}",
  "date.short": "{{shortWeekday}} {{date}} {{shortMonth}}",
  "date.weekdayDay": "{{weekday}} {{date}}",
  "date.weekdayDayMonth": "{{weekday}} {{date}} {{month}}",
  "date.weekday": "{{shortWeekday}}",
  "date.month": "{{month}} {{year}}",
  "date.day": "{{date}}",
  "date.am": "{{time}}\u00a0AM",
  "date.pm": "{{time}}\u00a0PM",
};
