import { groupedBy, sayDay, type GymClass } from "@gym/contract";
import { Fragment, type ReactElement } from "react";
import { Section } from "./Section";

type Props<T> = {
  classes: T[];
  /** Shown beside the first day's heading. */
  aside?: string;
  withMonth?: boolean;
  children: (gymClass: T) => ReactElement;
};

export function ClassesByDay<T extends GymClass>({
  classes,
  aside,
  withMonth,
  children,
}: Props<T>): ReactElement {
  return (
    <>
      {[...groupedBy(classes, ({ localDate }) => localDate)].map(
        ([day, ofDay], index) => (
          <Section
            key={day}
            label={sayDay(day, withMonth ? "weekdayDayMonth" : "weekdayDay")}
            aside={index === 0 ? aside : undefined}
          >
            {ofDay.map((gymClass) => (
              <Fragment key={gymClass.id}>{children(gymClass)}</Fragment>
            ))}
          </Section>
        ),
      )}
    </>
  );
}
