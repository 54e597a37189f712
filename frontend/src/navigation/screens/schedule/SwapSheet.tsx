import {
  api,
  classesOverlap,
  sayClass,
  sayRange,
  t,
  weekRange,
  type CancelFacts,
  type GymClass,
  type MyClass,
} from "@gym/contract";
import { useState, type ReactElement } from "react";
import { failureOf } from "../../../api/failure";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { ClassCard } from "../../../components/ClassCard";
import { ClassesByDay } from "../../../components/ClassesByDay";
import { Sheet } from "../../../components/Sheet";
import { HStack, VStack } from "../../../components/Stacks";
import { EmptyState, Loaded } from "../../../components/States";
import { useCloseSheet } from "../../../context/sheets";
import { useFacts } from "../../../hooks/useFacts";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { useSheetWrite } from "../../../hooks/useSheetWrite";
import { hasStarted } from "../../../utils/classTimes";
import { useUpcoming } from "../bookings/useUpcoming";
import { useWeekChoice } from "./useWeekChoice";
import { WeekArrows } from "./WeekArrows";

/** A swap costs nothing more unless it is late, so only that needs saying. */
function sayLateSwap({
  timing,
  refund,
  cutoffMinutes: cutoff,
}: CancelFacts): string | undefined {
  if (timing !== "late") return undefined;
  const paying = t(
    `booking.swap.late.${refund === "none" ? "plan" : "credit"}`,
  );
  return `${t("booking.cancel.late", { cutoff })} ${paying}`;
}

type Props = {
  bookingId: string;
  held: GymClass;
  onSwapped: (classId: string) => void;
};

export function SwapSheet({ bookingId, held, onSwapped }: Props): ReactElement {
  const close = useCloseSheet();
  const { nowMs } = useGymClock();
  const params = { id: bookingId };
  // A swap's facts are those of the cancel in it, whichever class is chosen.
  const facts = useFacts(api.cancelBooking, { params });
  const weeks = useServer(api.weeks, { query: {} }).data?.items;
  const { week, earlier, later } = useWeekChoice(weeks, held.localDate);
  const classes = useServer(api.weekClasses, {
    params: { id: week?.id ?? held.weekId },
  });
  const others = (useUpcoming().data?.items ?? []).filter(
    ({ id, status }) => id !== bookingId && status === "booked",
  );

  // As with any confirmation, the write carries the facts shown first, so a change that went unnoticed is asked about.
  const [agreed, agree] = useState<CancelFacts>();
  if (facts.data && !agreed) agree(facts.data);

  const swap = useSheetWrite(async (target: GymClass, send) => {
    if (!agreed) return;
    const body = { sessionId: target.id };
    try {
      await send(api.moveBooking, { params, body, shown: agreed });
    } catch (error) {
      const { facts: changed } = failureOf(error).refusal;
      if (changed) agree(api.moveBooking.facts.parse(changed));
      throw error;
    }
    onSwapped(target.id);
    return { title: t("booking.swap.done"), body: sayClass(target) };
  });

  const list = (items: MyClass[], { credit }: CancelFacts): ReactElement => {
    const open = items.filter(
      (each) =>
        each.status !== "cancelled" &&
        each.freePlaces > 0 &&
        !each.booking &&
        !hasStarted(each, nowMs) &&
        (!credit ||
          (credit.validFrom <= each.localDate &&
            each.localDate <= credit.expiresOn)),
    );
    if (open.length === 0) return <EmptyState text={t("booking.swap.none")} />;
    // Most swaps are for another class of the same day.
    const sameDay = ({ localDate }: GymClass): number =>
      Number(localDate === held.localDate);
    return (
      <ClassesByDay classes={open.sort((a, b) => sameDay(b) - sameDay(a))}>
        {(gymClass) => {
          const overlapped = others.find(({ session }) =>
            classesOverlap(session, gymClass),
          );
          return (
            <ClassCard
              gymClass={gymClass}
              remark={overlapped && t("booking.overlaps", overlapped.session)}
              trailing={
                <Button
                  compact
                  needsServer
                  label={t("booking.swap.pick")}
                  spoken={t("booking.swap.pickFor", { gymClass })}
                  pending={swap.pendingWith?.id === gymClass.id}
                  onPress={() => swap.run(gymClass)}
                />
              }
            />
          );
        }}
      </ClassesByDay>
    );
  };

  const footer = (
    <>
      <Callout tone="news" text={facts.data && sayLateSwap(facts.data)} />
      <Callout
        tone={swap.failure ? "danger" : "news"}
        text={swap.failure?.message ?? facts.warning}
      />
      <Button
        look="quiet"
        label={t("booking.cancel.keep")}
        disabled={!!swap.pendingWith}
        onPress={close}
      />
    </>
  );
  return (
    <Sheet
      title={t("booking.swap.action")}
      intro={t("booking.swap.intro", { gymClass: held })}
      footer={footer}
    >
      {week && (
        <HStack>
          <VStack grow>
            <AppText kind="strong">
              {sayRange(weekRange(week.startDate))}
            </AppText>
          </VStack>
          <WeekArrows earlier={earlier} later={later} />
        </HStack>
      )}
      <Loaded query={facts}>
        {(shown) => (
          <Loaded query={classes}>{({ items }) => list(items, shown)}</Loaded>
        )}
      </Loaded>
    </Sheet>
  );
}
