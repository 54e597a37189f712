import type { dates as english } from "../en/dates";
import type { Translation } from "../types";

export const dates: Translation<typeof english> = {
  "date.months.long":
    "enero|febrero|marzo|abril|mayo|junio|julio|agosto|septiembre|octubre|noviembre|diciembre",
  "date.months.short": "ene|feb|mar|abr|may|jun|jul|ago|sept|oct|nov|dic",
  "date.weekdays.long": "lunes|martes|miércoles|jueves|viernes|sábado|domingo",
  "date.weekdays.short": "lun|mar|mié|jue|vie|sáb|dom",
  "date.weekdays.initial": "L|M|X|J|V|S|D",
  "date.weekdays.every":
    "lunes|martes|miércoles|jueves|viernes|sábados|domingos",
  "date.full": "{{date}} de {{month}} de {{year}}",
  "date.dayMonth": "{{date}} de {{month}}",
  "date.short": "{{shortWeekday}} {{date}} {{shortMonth}}",
  "date.weekdayDay": "{{weekday}} {{date}}",
  "date.weekdayDayMonth": "{{weekday}} {{date}} de {{month}}",
  "date.weekday": "{{shortWeekday}}",
  "date.month": "{{month}} de {{year}}",
  "date.day": "{{date}}",
  "date.am": "{{time}}\u00a0am",
  "date.pm": "{{time}}\u00a0pm",
};
