import {
  api,
  askObjection,
  characterCount,
  MAX_NOTE_LENGTH,
  objectionText,
  recoveryInput,
  type DayRange,
  type RecoveryRequest,
  type RefusalCode,
} from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { RangeField } from "./RangeField";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { useForm } from "../../../hooks/useForm";
import { useGymClock } from "../../../hooks/useGymClock";
import { useMe } from "../../../hooks/useMe";
import { useServerPages } from "../../../hooks/useServer";
import { presetRange, RANGE_PRESETS, restOfRange } from "./recoveryRanges";
import { RenewalSheet } from "../membership/RenewalSheet";

const CURED_BY_RENEWAL: RefusalCode[] = [
  "MEMBERSHIP_ENDED",
  "NO_MEMBERSHIP",
  "OUTSIDE_MEMBERSHIP",
];

/** `again` is an earlier request, whose note and remaining days fill the form. */
export function RecoverySheet({
  again,
}: {
  again?: RecoveryRequest;
}): ReactElement {
  const close = useCloseSheet();
  const { membership } = useMe();
  const { today } = useGymClock();
  const pending =
    useServerPages(api.myRecoveries, { query: {} }).data?.items.filter(
      ({ status }) => status === "pending",
    ) ?? [];
  const objectionTo = (range: DayRange) =>
    askObjection(range, membership, pending, today);

  const usual = RANGE_PRESETS.map((preset) =>
    presetRange(preset, membership, today),
  );
  const start =
    (again && restOfRange(again, today)) ??
    usual.find((range) => !objectionTo(range)) ??
    presetRange("This week", membership, today);
  const form = useForm({
    initial: { ...start, note: again?.note ?? "" },
    schema: recoveryInput,
    submit: (body) =>
      call(api.askRecovery, { body })
        .then(close)
        .then(() => ({
          title: "Request sent",
          body: "You will be told when the gym decides.",
        })),
  });

  // After a lost reply the request may be there already, and would seem to overlap itself.
  const objection =
    form.submitting || form.refusal?.unanswered
      ? null
      : objectionTo(form.values);
  const length = characterCount(form.values.note);
  return (
    <FormSheet
      form={form}
      title="Request recovery session"
      action="Send request"
      blocked={!!objection}
    >
      <RangeField
        label="When could you come?"
        value={form.values}
        membership={membership}
        today={today}
        onChange={form.set}
      />
      <Callout text={objection && objectionText(objection)}>
        {objection && CURED_BY_RENEWAL.includes(objection.code) && (
          <Button
            compact
            look="caution"
            label="Ask for a renewal"
            onPress={() => openSheet(<RenewalSheet />)}
          />
        )}
      </Callout>
      <Field
        label="Note (optional)"
        multiline
        placeholder="What kept you away?"
        hint={`Gym staff will read this. ${length} of ${MAX_NOTE_LENGTH}`}
        {...form.field("note")}
        {...(length > MAX_NOTE_LENGTH && {
          error: `Use at most ${MAX_NOTE_LENGTH} characters. You have ${length}`,
        })}
      />
    </FormSheet>
  );
}
