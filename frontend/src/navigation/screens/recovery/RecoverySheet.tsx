import {
  api,
  askObjection,
  characterCount,
  rangeOn,
  MAX_NOTE_LENGTH,
  objectionText,
  recoveryInput,
  t,
  type DayRange,
  type GymClass,
} from "@gym/contract";
import { useState, type ReactElement } from "react";
import { Callout } from "../../../components/Callout";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { useCloseSheet } from "../../../context/sheets";
import { useForm } from "../../../hooks/useForm";
import { useGymClock } from "../../../hooks/useGymClock";
import { useMe } from "../../../hooks/useMe";
import { useServerPages } from "../../../hooks/useServer";
import { RangeField } from "./RangeField";
import { MissedClassField, WantedClassField } from "./RecoveryChoices";
import { startingRanges } from "./recoveryRanges";
import { isCuredByRenewal, RenewalOffer } from "./RenewalOffer";

/** What the form starts with. */
type Props = {
  /** The days of an earlier request, of which those still to come are used. */
  range?: DayRange;
  note?: string;
  wanted?: GymClass;
  missedBookingId?: string;
};

export function RecoverySheet(given: Props): ReactElement {
  const close = useCloseSheet();
  const { membership } = useMe();
  const { today } = useGymClock();
  const pending =
    useServerPages(api.myRecoveries, { query: {} }).data?.items.filter(
      ({ status }) => status === "pending",
    ) ?? [];
  const objectionTo = (range: DayRange) =>
    askObjection(range, membership, pending, today);

  // Chosen once. After a lost reply the request itself is pending, and must not move the dates of its retry.
  const [start] = useState(() => {
    const ranges = startingRanges(given, membership, today);
    return ranges.find((range) => !objectionTo(range)) ?? ranges[0];
  });
  const form = useForm({
    initial: {
      ...start,
      note: given.note ?? "",
      wanted: given.wanted ?? null,
      missedBookingId: given.missedBookingId ?? null,
    },
    schema: recoveryInput,
    toInput: (values) => ({ ...values, sessionId: values.wanted?.id }),
    submit: async (body, send) => {
      await send(api.askRecovery, { body });
      close();
      return { title: t("recovery.sent"), body: t("recovery.sentBody") };
    },
  });
  const { values } = form;
  const changeDates = (range: DayRange): void => {
    const stillIn = values.wanted && rangeOn([range], values.wanted.localDate);
    form.set({ ...range, wanted: stillIn ? values.wanted : null });
  };

  // After a lost reply the request may be there already, and would seem to overlap itself.
  const objection =
    form.submitting || form.refusal?.unanswered ? null : objectionTo(values);
  const length = characterCount(values.note);
  const max = MAX_NOTE_LENGTH;
  return (
    <FormSheet
      form={form}
      title={t("recovery.ask")}
      action={t("recovery.send")}
      blocked={!!objection}
    >
      <RangeField
        label={t("recovery.when")}
        value={values}
        membership={membership}
        today={today}
        onChange={changeDates}
      />
      <Callout text={objection && objectionText(objection)}>
        {objection && isCuredByRenewal(objection.code) && <RenewalOffer />}
      </Callout>
      <WantedClassField range={values} {...form.field("wanted")} />
      <MissedClassField range={values} {...form.field("missedBookingId")} />
      <Field
        label={t("recovery.note")}
        multiline
        placeholder={t("recovery.notePlaceholder")}
        hint={t("recovery.noteHint", { length, max })}
        {...form.field("note")}
        {...(length > max && {
          error: t("recovery.noteTooLong", { length, max }),
        })}
      />
    </FormSheet>
  );
}
