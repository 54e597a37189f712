import {
  api,
  laterDay,
  plusDays,
  say,
  sayDay,
  sayRange,
  t,
  type Membership,
  type Pause,
  type PauseFacts,
} from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { confirmFacts } from "../../../components/ConfirmFacts";
import { DayField } from "../../../components/DayPickers";
import { FormSheet } from "../../../components/FormSheet";
import { Row, RowGroup, SwitchRow } from "../../../components/Rows";
import { useCloseSheet } from "../../../context/sheets";
import { useFacts } from "../../../hooks/useFacts";
import { useForm } from "../../../hooks/useForm";
import { useGymClock } from "../../../hooks/useGymClock";
import { awaitingFacts } from "./awaitingFacts";
import { LostPlacesList, sayLost } from "./LostPlacesList";

function sayConsequences(facts: PauseFacts): string {
  const counts = [
    ["pause.slotsBooked", facts.slotsBooked],
    ["endDate.bookedPast", facts.bookedPastEnd],
    ["pause.creditsEnding", facts.creditsEnding],
  ] as const;
  return say(counts.map(([key, count]) => (count ? t(key, { count }) : "")));
}

function EndDateResult(facts: PauseFacts): ReactElement {
  const { endDate, endDateBefore } = facts;
  const moves = endDate !== endDateBefore;
  return (
    <>
      <RowGroup>
        <Row
          label={t(moves ? "renewal.newEndDate" : "membership.endDate")}
          detail={
            moves
              ? t("membership.endsNow", { day: endDateBefore })
              : t("pause.endStays")
          }
          value={sayDay(endDate, "full")}
        />
      </RowGroup>
      <Callout tone="news" text={sayConsequences(facts)} />
    </>
  );
}

function PauseResult(facts: PauseFacts): ReactElement {
  return (
    <>
      <EndDateResult {...facts} />
      <LostPlacesList lost={facts.lost} />
    </>
  );
}

const USUAL_PAUSE_DAYS = 14;

export function NewPauseSheet({
  membership,
}: {
  membership: Membership;
}): ReactElement {
  const close = useCloseSheet();
  const earliest = laterDay(useGymClock().today, membership.startDate);
  const lastPaused = membership.pauses.at(-1)?.toDate;
  const first = lastPaused ? plusDays(lastPaused, 1) : earliest;
  const form = useForm({
    initial: {
      fromDate: first,
      toDate: plusDays(first, USUAL_PAUSE_DAYS - 1),
      extend: true,
    },
    schema: api.addPause.body,
    submit: async (_body, send): Promise<string> => {
      await facts.confirm(send);
      close();
      return t("pause.added");
    },
  });
  const { fromDate, toDate } = form.values;
  const facts = useFacts(api.addPause, {
    params: { id: membership.memberId },
    body: form.values,
  });
  const { blocked, warning } = awaitingFacts(facts);
  return (
    <FormSheet
      form={form}
      title={t("pause.title")}
      intro={t("pause.intro")}
      action={t("pause.action", { range: { fromDate, toDate } })}
      blocked={blocked}
      warning={warning ?? (facts.data && sayLost(facts.data.lost))}
    >
      <DayField
        label={t("membership.firstDay")}
        earliest={earliest}
        {...form.field("fromDate")}
        onChange={(day) =>
          form.set({
            fromDate: day,
            toDate: day > toDate ? plusDays(day, USUAL_PAUSE_DAYS - 1) : toDate,
          })
        }
      />
      <DayField
        label={t("membership.lastDay")}
        earliest={fromDate}
        {...form.field("toDate")}
      />
      <RowGroup>
        <SwitchRow label={t("pause.extend")} {...form.field("extend")} />
      </RowGroup>
      {facts.data && !facts.error && <PauseResult {...facts.data} />}
    </FormSheet>
  );
}

function confirmEnding(pause: Pause, begun: boolean): void {
  const act = begun ? "end" : "delete";
  confirmFacts({
    route: api.deletePause,
    input: { params: { id: pause.id } },
    title: t(`pause.${act}Title`),
    intro: () => t("pause.endIntro"),
    children: (facts) => <EndDateResult {...facts} />,
    action: t(`pause.${act}`),
    look: "danger",
    onDone: () => t(`pause.${act}Done`),
  });
}

export function PauseSheet({ pause }: { pause: Pause }): ReactElement {
  const close = useCloseSheet();
  const { today } = useGymClock();
  const form = useForm({
    initial: { toDate: pause.toDate },
    schema: api.changePause.body,
    submit: async (_body, send): Promise<string | undefined> => {
      if (!changed) return void close();
      await facts.confirm(send);
      close();
      return t("pause.changed");
    },
  });
  const changed: boolean = form.dirty;
  const facts = useFacts(
    api.changePause,
    { params: { id: pause.id }, body: form.values },
    { enabled: changed },
  );
  const begun = pause.fromDate < today;
  return (
    <FormSheet
      form={form}
      title={t("pause.label")}
      intro={sayRange(facts.data?.daysBefore ?? pause)}
      action={t("common.save")}
      {...awaitingFacts(facts, changed)}
      extra={
        <Button
          compact
          look="caution"
          label={t(begun ? "pause.end" : "pause.delete")}
          disabled={form.submitting}
          onPress={() => {
            close();
            confirmEnding(pause, begun);
          }}
        />
      }
    >
      <DayField
        label={t("membership.lastDay")}
        earliest={laterDay(pause.fromDate, today)}
        {...form.field("toDate")}
      />
      {facts.ready && facts.data && <PauseResult {...facts.data} />}
    </FormSheet>
  );
}
