import {
  api,
  sayWhen,
  t,
  type GymClass,
  type RepeatedWeek,
} from "@gym/contract";
import { confirmFacts } from "../../../components/ConfirmFacts";
import { Row, RowGroup } from "../../../components/Rows";
import { joined } from "../../../utils/phrases";

const COUNTED = ["booked", "queued", "refused"] as const;

function sayTotals(weeks: RepeatedWeek[]): string {
  return joined(
    ...COUNTED.map((counted) => {
      const count = weeks.filter(({ outcome }) => outcome === counted).length;
      return count > 0 && t(`booking.repeat.done.${counted}`, { count });
    }),
  );
}

/** Shows what would happen in each week, and then books them all at once. */
export function confirmRepeat(gymClass: GymClass, waitlistTerms: string): void {
  confirmFacts({
    route: api.repeatBooking,
    input: { body: { sessionId: gymClass.id } },
    title: t("booking.repeat.title", gymClass),
    intro: ({ items }) =>
      items.some(({ outcome }) => outcome === "queued")
        ? `${t("booking.repeat.intro")} ${waitlistTerms}`
        : t("booking.repeat.intro"),
    children: ({ items }) => (
      <RowGroup>
        {items.map((week) => (
          <Row
            key={week.localDate}
            label={sayWhen(week)}
            detail={week.note ?? undefined}
            value={t(`booking.repeat.${week.outcome}`)}
          />
        ))}
      </RowGroup>
    ),
    action: t("booking.repeat.confirm"),
    onDone: ({ items }) => ({
      title: t("booking.repeat.title", gymClass),
      body: sayTotals(items),
      tone: items.some(({ outcome }) => outcome === "booked") ? "good" : "news",
    }),
  });
}
