import { MINUTE_MS, msg, type GymMoment } from "@gym/contract";
import { LRUCache } from "lru-cache";
import { Temporal } from "temporal-polyfill";
import { isoOf } from "./clock";
import { invalidField } from "./refusal";

// Every request needs today's date, and zones only change offset on a quarter hour.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const offsets = new LRUCache<string, number>({ max: 10_000 });

export function utcOffsetMinutes(ms: number, zone: string): number {
  const key = `${zone} ${Math.floor(ms / QUARTER_HOUR_MS)}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    offset =
      Temporal.Instant.fromEpochMilliseconds(ms).toZonedDateTimeISO(zone)
        .offsetNanoseconds / 60e9;
    offsets.set(key, offset);
  }
  return offset;
}

export function momentAt(at: string, zone: string): GymMoment {
  const ms = Date.parse(at);
  const wall = isoOf(ms + utcOffsetMinutes(ms, zone) * MINUTE_MS);
  return { at, localDate: wall.slice(0, 10), localTime: wall.slice(11, 16) };
}

/** The instant of a wall-clock time: the first, where clocks repeat it. One that they skip is refused. */
export function instantOf(
  localDate: string,
  localTime: string,
  zone: string,
): number {
  const wall = Temporal.PlainDateTime.from(`${localDate}T${localTime}`);
  const zoned = wall.toZonedDateTime(zone);
  if (zoned.toPlainDateTime().equals(wall)) return zoned.epochMilliseconds;
  throw invalidField(
    "localTime",
    msg("planning.timeSkipped", { time: localTime, day: localDate }),
  );
}

export function startOfDay(day: string, zone: string): string {
  return isoOf(
    Temporal.PlainDate.from(day).toZonedDateTime(zone).epochMilliseconds,
  );
}

/** The zone's name in its proper letter case. */
export function knownZone(name: string): string {
  try {
    if (/^[a-z]/i.test(name))
      return Temporal.Now.zonedDateTimeISO(name).timeZoneId;
  } catch {
    // Refused below, like a bare offset.
  }
  throw invalidField("timeZone", msg("planning.zoneUnknown"));
}

/** Node lists these zones under names that their cities no longer use, and that nobody would search for. */
const RENAMED: Record<string, string> = {
  "America/Godthab": "America/Nuuk",
  "Asia/Calcutta": "Asia/Kolkata",
  "Asia/Katmandu": "Asia/Kathmandu",
  "Asia/Rangoon": "Asia/Yangon",
  "Asia/Saigon": "Asia/Ho_Chi_Minh",
  "Europe/Kiev": "Europe/Kyiv",
};

type NamedZone = { id: string; name: string };
const zonesByLanguage = new Map<string, NamedZone[]>();

/** The zones of real places, which follow daylight saving, and UTC. Each has the name of its time in January. */
export function namedZones(language: string): NamedZone[] {
  const nameOf = (timeZone: string): string =>
    new Intl.DateTimeFormat(language, { timeZone, timeZoneName: "long" })
      .formatToParts(Date.UTC(2027, 0, 15))
      .find(({ type }) => type === "timeZoneName")?.value ?? "";
  const zones =
    zonesByLanguage.get(language) ??
    [...new Set([...Intl.supportedValuesOf("timeZone"), "UTC"])]
      .map((id) => ({ id: RENAMED[id] ?? id, name: nameOf(id) }))
      .sort((a, b) => a.id.localeCompare(b.id));
  zonesByLanguage.set(language, zones);
  return zones;
}
