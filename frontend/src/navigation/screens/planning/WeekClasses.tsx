// A week's classes: a grid in a wide window, and a list of days on a phone.
import {
  daysOfWeek,
  groupedBy,
  mondayOf,
  sayDay,
  t,
  type GymClass,
} from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { memo, useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { Button } from "../../../components/Button";
import { ClassCard } from "../../../components/ClassCard";
import { Section } from "../../../components/Section";
import { Tag } from "../../../components/Tag";
import { useLocaleKey } from "../../../context/language";
import { useBreakpoints } from "../../../hooks/useBreakpoints";
import { useOpenItemId } from "../../../hooks/useOpenItemId";
import { useGymClock } from "../../../hooks/useGymClock";
import { joined } from "../../../utils/phrases";
import { ClosedDay, useClosureOn } from "./ClosedDay";
import { ReopenButton } from "./ClosureSheet";
import { Tile, WeekGrid } from "./WeekGrid";

/** In less, a roster leaves the grid's columns too narrow to read. */
const WIDTH_FOR_GRID_AND_ROSTER = 1280;

function classTag({ status, waiting }: GymClass): ReactElement | false {
  if (status === "cancelled")
    return <Tag tone="danger" label={t("planning.week.cancelled")} />;
  return waiting > 0 && <Tag label={t("planning.week.waiting", { waiting })} />;
}

function useOpenRoster({ id }: GymClass): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate("Roster", { id });
}

type ClassProps = { gymClass: GymClass };

const ClassRow = memo(function ClassRow({
  gymClass,
}: ClassProps): ReactElement {
  useLocaleKey();
  return (
    <ClassCard
      gymClass={gymClass}
      trailing={classTag(gymClass)}
      onPress={useOpenRoster(gymClass)}
    />
  );
});

const ClassTile = memo(function ClassTile({
  gymClass,
  selected,
}: ClassProps & { selected: boolean }): ReactElement {
  useLocaleKey();
  const { name, instructor, localDate, localTime, capacity, waiting } =
    gymClass;
  const cancelled = gymClass.status === "cancelled";
  const taken = capacity - gymClass.freePlaces;
  const note = cancelled
    ? ({ text: t("planning.week.cancelled"), color: "danger" } as const)
    : ({ text: `+${waiting}`, color: "news" } as const);
  return (
    <Tile
      {...{ name, instructor, taken, capacity, cancelled, selected }}
      onPress={useOpenRoster(gymClass)}
      time={localTime}
      note={cancelled || waiting > 0 ? note : undefined}
      testID={`${name} ${localDate} ${localTime}`}
      spoken={joined(
        t("planning.week.tile", { time: localTime, name, day: localDate }),
        instructor,
        cancelled ? note.text : t("planning.week.taken", { taken, capacity }),
        waiting > 0 && t("planning.week.waiting", { waiting }),
      )}
    />
  );
});

type Props = { monday: string; classes: GymClass[] };

export function WeekClasses({ monday, classes }: Props): ReactElement {
  const openId = useOpenItemId();
  const { width } = useWindowDimensions();
  const wide =
    useBreakpoints().wide && (!openId || width >= WIDTH_FOR_GRID_AND_ROSTER);
  const { today } = useGymClock();
  const closureOn = useClosureOn();
  const [showsEarlier, setShowsEarlier] = useState(false);

  const byDay = groupedBy(classes, ({ localDate }) => localDate);
  const days = daysOfWeek(monday).map((day) => {
    const closure = closureOn(day);
    return {
      day,
      heading: t("planning.day.short", { day, date: sayDay(day, "day") }),
      today: day === today,
      // A closed day says so once, in place of each class that it cancelled.
      items: (byDay.get(day) ?? []).filter(
        ({ status }) => !closure || status !== "cancelled",
      ),
      rest: closure && (
        <ClosedDay grow={wide} closure={closure}>
          <ReopenButton closure={closure} />
        </ClosedDay>
      ),
    };
  });
  if (wide)
    return (
      <WeekGrid days={days} timeOf={({ localTime }) => localTime}>
        {(gymClass) => (
          <ClassTile gymClass={gymClass} selected={gymClass.id === openId} />
        )}
      </WeekGrid>
    );

  const used = days.filter(({ items, rest }) => items.length > 0 || rest);
  const shown =
    showsEarlier || mondayOf(today) !== monday
      ? used
      : used.filter(({ day }) => day >= today);
  return (
    <>
      {shown.length < used.length && (
        <Button
          look="quiet"
          label={t("planning.week.showEarlier")}
          onPress={() => setShowsEarlier(true)}
        />
      )}
      {shown.map(({ day, items, rest }) => (
        <Section key={day} label={sayDay(day, "weekdayDay")}>
          {items.map((gymClass) => (
            <ClassRow key={gymClass.id} gymClass={gymClass} />
          ))}
          {rest}
        </Section>
      ))}
    </>
  );
}
