import {
  api,
  bestCredit,
  MINUTE_MS,
  mondayOf,
  sayCount,
  sayRange,
  weekRange,
  type MyClass,
} from "@gym/contract";
import { useRef, useState, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import { Button } from "../../../components/Button";
import { ClassesByDay } from "../../../components/ClassesByDay";
import { Page } from "../../../components/Page";
import { IconButton } from "../../../components/IconButton";
import { EmptyState, Loaded } from "../../../components/States";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { useWeekChoice } from "./useWeekChoice";
import { BookableCard } from "./BookableCard";
import { BookingObstacle } from "./BookingObstacle";
import { DayStrip } from "./DayStrip";

export function Schedule(): ReactElement {
  const { nowMs, today } = useGymClock();
  const weeks = useServer(api.weeks, { query: {} });
  const balance = useServer(api.balance, {}).data;
  const { week, earlier, later } = useWeekChoice(weeks.data?.items, today);
  const classes = useServer(
    api.weekClasses,
    { params: { id: week?.id ?? "" } },
    { enabled: !!week, refetchInterval: MINUTE_MS },
  );
  const scroller = useRef<ScrollView>(null);
  const [chosenDay, setChosenDay] = useState<string>();

  const monday = week?.startDate ?? mondayOf(today);
  const fromDay =
    [chosenDay, today].find((day) => day && mondayOf(day) === monday) ?? monday;
  const mine =
    classes.data?.items.filter(
      ({ booking, waitlistEntry }) => booking ?? waitlistEntry,
    ) ?? [];
  const showFrom = (day: string): void => {
    setChosenDay(day);
    scroller.current?.scrollTo({ y: 0, animated: false });
  };
  // With no session left, the one tap spends a make-up, and its button says so.
  const creditFor = ({ localDate }: MyClass): string | undefined =>
    balance?.remaining === 0
      ? bestCredit(balance.credits, localDate)?.id
      : undefined;

  const list = ({ items }: { items: MyClass[] }): ReactElement => {
    const shown = items.filter(({ localDate }) => localDate >= fromDay);
    if (shown.length === 0)
      return (
        <EmptyState
          text={
            items.length > 0
              ? "No more classes this week"
              : "No classes this week"
          }
        >
          {later && (
            <Button
              compact
              look="outline"
              label="See the next week"
              onPress={later}
            />
          )}
        </EmptyState>
      );
    return (
      <ClassesByDay
        classes={shown}
        aside={balance && `${sayCount(balance.remaining, "session")} left`}
      >
        {(gymClass) => (
          <BookableCard
            gymClass={gymClass}
            nowMs={nowMs}
            creditId={creditFor(gymClass)}
            namesCredit
          />
        )}
      </ClassesByDay>
    );
  };

  return (
    <Page
      tab
      label={sayRange(weekRange(monday))}
      title="Schedule"
      scrollRef={scroller}
      actions={
        <>
          <IconButton
            icon="chevron-back"
            label="Earlier week"
            onPress={earlier}
          />
          <IconButton
            icon="chevron-forward"
            label="Later week"
            onPress={later}
          />
        </>
      }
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
      {balance && <BookingObstacle balance={balance} />}
      <Loaded query={weeks}>
        {() =>
          week ? (
            <Loaded query={classes}>{list}</Loaded>
          ) : (
            <EmptyState text="No schedule published yet" />
          )
        }
      </Loaded>
    </Page>
  );
}
