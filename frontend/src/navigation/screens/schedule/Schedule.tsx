import {
  api,
  daysOfWeek,
  laterDay,
  mondayOf,
  plusDays,
  sayRange,
  t,
  weekdayOf,
  weekRange,
  type MyClass,
} from "@gym/contract";
import { useRef, useState, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Page } from "../../../components/Page";
import { EmptyState, Loaded } from "../../../components/States";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { hasEnded } from "../../../utils/classTimes";
import { sayAllowance } from "../membership/phrases";
import { Announcements } from "../planning/Announcements";
import { useClosureOn } from "../planning/ClosedDay";
import { BookingObstacle } from "./BookingObstacle";
import { ANY_CLASS, ClassFilter, fitsChoice } from "./ClassFilter";
import { DayStrip } from "./DayStrip";
import { obstacleOn, ScheduleDays } from "./ScheduleDays";
import { useBookingDays } from "./useBookingDays";
import { useWeekChoice } from "./useWeekChoice";
import { WeekArrows } from "./WeekArrows";

/** A weekday that the member chose stays chosen from week to week. Otherwise a week starts at today, or at Monday. */
function firstDayShown(
  monday: string,
  today: string,
  chosen: string | undefined,
): string {
  if (chosen && mondayOf(chosen) === monday) return chosen;
  const day = plusDays(monday, chosen ? weekdayOf(chosen) - 1 : 0);
  return mondayOf(today) === monday ? laterDay(day, today) : day;
}

export function Schedule(): ReactElement {
  const { nowMs, today } = useGymClock();
  // A class that ends while the list is open stays, so that nothing moves under a finger.
  const [openedAtMs] = useState(nowMs);
  const weeks = useServer(api.weeks, { query: {} });
  const balance = useServer(api.balance, {}).data;
  const { week, earlier, later } = useWeekChoice(weeks.data?.items, today);
  const classes = useServer(
    api.weekClasses,
    { params: { id: week?.id ?? "" } },
    { enabled: !!week },
  );
  const closureOn = useClosureOn();
  const scroller = useRef<ScrollView>(null);
  const [chosenDay, setChosenDay] = useState<string>();
  const [choice, setChoice] = useState(ANY_CLASS);

  const thisMonday = mondayOf(today);
  const monday = week?.startDate ?? thisMonday;
  const fromDay = firstDayShown(monday, today, chosenDay);
  const days = daysOfWeek(monday).filter((day) => day >= fromDay);
  const firstBookable = laterDay(fromDay, today);
  const bookingDay = useBookingDays(firstBookable);
  const obstacle = obstacleOn(bookingDay(firstBookable));
  const mine =
    classes.data?.items.filter(
      ({ booking, waitlistEntry }) => booking ?? waitlistEntry,
    ) ?? [];
  const thisWeekMissing =
    !!week &&
    !weeks.data?.items.some(({ startDate }) => startDate === thisMonday);
  const showFrom = (day: string): void => {
    setChosenDay(day);
    scroller.current?.scrollTo({ y: 0, animated: false });
  };

  const nothingShown = (text: string): ReactElement => (
    <EmptyState text={text}>
      {later && (
        <Button
          compact
          look="outline"
          label={t("booking.seeNextWeek")}
          onPress={later}
        />
      )}
    </EmptyState>
  );

  /** Today's earlier classes show once the member taps a day. */
  const passedOver = (gymClass: MyClass): boolean =>
    !chosenDay &&
    gymClass.localDate === today &&
    hasEnded(gymClass, Math.min(openedAtMs, nowMs));

  const list = ({ items }: { items: MyClass[] }): ReactElement => {
    const coming = items.filter(
      (gymClass) => gymClass.localDate >= fromDay && !passedOver(gymClass),
    );
    const shown = coming.filter((gymClass) => fitsChoice(gymClass, choice));
    return (
      <>
        <ClassFilter classes={items} choice={choice} onChange={setChoice} />
        <ScheduleDays
          {...{ days, bookingDay }}
          classes={shown}
          said={obstacle}
          aside={balance && sayAllowance(balance, today, monday)}
        />
        {coming.length > 0
          ? shown.length === 0 && nothingShown(t("booking.noMatches"))
          : !days.some(closureOn) &&
            nothingShown(
              t(
                items.length > 0
                  ? "booking.noMoreClasses"
                  : "booking.noClasses",
              ),
            )}
      </>
    );
  };

  return (
    <Page
      tab
      label={sayRange(weekRange(monday))}
      title={t("booking.schedule")}
      scrollRef={scroller}
      actions={<WeekArrows earlier={earlier} later={later} />}
      pinned={
        week && (
          <DayStrip
            monday={monday}
            chosen={fromDay}
            marked={mine.map(({ localDate }) => localDate)}
            onChoose={showFrom}
          />
        )
      }
    >
      <Announcements />
      <Callout
        tone="neutral"
        text={
          thisWeekMissing &&
          t(
            monday < thisMonday
              ? "booking.showingPastWeek"
              : "booking.showingLaterWeek",
            { week: weekRange(thisMonday) },
          )
        }
      />
      {obstacle && <BookingObstacle obstacle={obstacle} />}
      <Loaded query={weeks}>
        {() =>
          week ? (
            <Loaded query={classes}>{list}</Loaded>
          ) : (
            <EmptyState text={t("booking.nothingPublished")} />
          )
        }
      </Loaded>
    </Page>
  );
}
