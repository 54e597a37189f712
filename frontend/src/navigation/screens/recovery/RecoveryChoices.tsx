// The two classes that a member may name in a request: the one they would like, and the one they missed.
import {
  api,
  sayClass,
  t,
  type DayRange,
  type GymClass,
  type ReplyOf,
} from "@gym/contract";
import { keepPreviousData } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { PickerField } from "../../../components/Field";
import { ItemCard } from "../../../components/ItemCard";
import { Sheet } from "../../../components/Sheet";
import { VStack } from "../../../components/Stacks";
import { Loaded } from "../../../components/States";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import type { FieldControl } from "../../../hooks/useForm";
import { useServer, type Loadable } from "../../../hooks/useServer";
import { ClassChoice, Tick } from "./ClassChoice";
import { sayEarned, sayMiss } from "./phrases";

const CLASSES_AT_FIRST = 20;

type Props<T> = FieldControl<T | null> & { range: DayRange };

function useChoices({
  fromDate,
  toDate,
}: DayRange): Loadable<ReplyOf<typeof api.recoveryChoices>> {
  return useServer(
    api.recoveryChoices,
    { query: { fromDate, toDate } },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}

/** Closes the sheet with a choice. */
function usePick<T>(onChange: (value: T) => void): (value: T) => void {
  const close = useCloseSheet();
  return (value) => {
    onChange(value);
    close();
  };
}

function WantedSheet({
  range,
  value,
  onChange,
}: Props<GymClass>): ReactElement {
  const pick = usePick(onChange);
  return (
    <Sheet
      title={t("recovery.wantedTitle")}
      intro={t("recovery.wantedIntro")}
      footer={
        <Button
          look="quiet"
          label={t("recovery.chooseLater")}
          onPress={() => pick(null)}
        />
      }
    >
      <Loaded query={useChoices(range)}>
        {({ classes }) => (
          <ClassChoice
            classes={classes}
            chosenId={value?.id}
            atFirst={CLASSES_AT_FIRST}
            onChoose={(gymClass) => pick(gymClass ?? value)}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

export function WantedClassField(props: Props<GymClass>): ReactElement {
  return (
    <PickerField
      label={t("recovery.wanted")}
      text={props.value ? sayClass(props.value) : t("recovery.chooseLater")}
      icon="chevron-down"
      onPress={() => openSheet(<WantedSheet {...props} />)}
    />
  );
}

function MissedSheet({ range, value, onChange }: Props<string>): ReactElement {
  const pick = usePick(onChange);
  return (
    <Sheet
      title={t("recovery.missedTitle")}
      footer={
        <Button
          look="quiet"
          label={t("recovery.noMiss")}
          onPress={() => pick(null)}
        />
      }
    >
      <Loaded query={useChoices(range)}>
        {({ misses }) => (
          <VStack role="radiogroup" aria-label={t("recovery.missedTitle")}>
            {misses
              .filter(({ pending }) => !pending)
              .map((miss) => (
                <ItemCard
                  key={miss.bookingId}
                  title={sayMiss(miss)}
                  detail={sayEarned(miss)}
                  checked={miss.bookingId === value}
                  trailing={<Tick checked={miss.bookingId === value} />}
                  onPress={() => pick(miss.bookingId)}
                />
              ))}
          </VStack>
        )}
      </Loaded>
    </Sheet>
  );
}

/** Its value is a booking's id. A member with no recent late cancel or no-show is not asked. */
export function MissedClassField(props: Props<string>): ReactElement | null {
  const misses = useChoices(props.range).data?.misses ?? [];
  const chosen = misses.find(({ bookingId }) => bookingId === props.value);
  if (!props.value && misses.every(({ pending }) => pending)) return null;
  return (
    <PickerField
      label={t("recovery.missed")}
      text={chosen ? sayClass(chosen) : t("recovery.noMiss")}
      icon="chevron-down"
      hint={chosen && sayEarned(chosen)}
      error={props.error}
      onPress={() => openSheet(<MissedSheet {...props} />)}
    />
  );
}
