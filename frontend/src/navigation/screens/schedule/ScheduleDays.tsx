import {
  groupedBy,
  sayDay,
  type BookingDay,
  type MyClass,
  type Obstacle,
} from "@gym/contract";
import type { ReactElement } from "react";
import { Section } from "../../../components/Section";
import { ClosedDay, useClosureOn } from "../planning/ClosedDay";
import { BookableCard } from "./BookableCard";
import { BookingObstacle } from "./BookingObstacle";
import { useProspect } from "./useProspect";

/** A day that a make-up can pay for has nothing in the way. */
export function obstacleOn(day: BookingDay | undefined): Obstacle | undefined {
  return day?.obstacle && !day.creditId ? day.obstacle : undefined;
}

type Props = {
  days: string[];
  classes: MyClass[];
  bookingDay: (day: string) => BookingDay | undefined;
  /** The obstacle that the top of the screen already shows. */
  said: Obstacle | undefined;
  /** Shown beside the first day's heading. */
  aside: string | undefined;
};

/** Each day that has classes or is closed. A reason why the member cannot book is said on the first day that it holds. */
export function ScheduleDays({
  days,
  classes,
  bookingDay,
  said,
  aside,
}: Props): ReactElement[] {
  const closureOn = useClosureOn();
  const prospectOf = useProspect();
  const byDay = groupedBy(classes, ({ localDate }) => localDate);
  const shown = days.filter((day) => byDay.has(day) || closureOn(day));
  const obstacles = shown.map((day) =>
    closureOn(day) ? undefined : obstacleOn(bookingDay(day)),
  );
  const messages = [said, ...obstacles].map((each) => each?.message);

  return shown.map((day, index) => {
    const closure = closureOn(day);
    const obstacle = obstacles[index];
    const means = bookingDay(day);
    // The one tap spends a make-up only where nothing else can pay, and its button then says so.
    const creditId = (means?.obstacle && means.creditId) ?? undefined;
    return (
      <Section
        key={day}
        label={sayDay(day, "weekdayDay")}
        aside={index === 0 ? aside : undefined}
      >
        {obstacle && messages.indexOf(obstacle.message) === index + 1 && (
          <BookingObstacle obstacle={obstacle} />
        )}
        {closure && <ClosedDay closure={closure} />}
        {byDay
          .get(day)
          ?.filter(({ status }) => !closure || status !== "cancelled")
          .map((gymClass) => (
            <BookableCard
              key={gymClass.id}
              namesCredit
              {...{ gymClass, creditId }}
              prospect={prospectOf(gymClass)}
            />
          ))}
      </Section>
    );
  });
}
