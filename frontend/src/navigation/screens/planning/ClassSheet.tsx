import {
  api,
  classInput,
  daysOfWeek,
  mondayOf,
  say,
  sayClass,
  classChanges,
  sayCount,
  sayDay,
  type GymClass,
} from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Callout } from "../../../components/Callout";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { TimeField } from "../../../components/TimeField";
import { confirm } from "../../../components/Confirmation";
import { useCloseSheet } from "../../../context/sheets";
import { typedNumber, useForm } from "../../../hooks/useForm";
import { useGymClock } from "../../../hooks/useGymClock";
import { ClassDetailFields, ClassTypeField, detailsOf } from "./ClassFields";

function sayAffected({ capacity, freePlaces, waiting }: GymClass): string {
  const booked = capacity - freePlaces;
  if (booked + waiting === 0) return "Nobody is booked or waiting.";
  return `${sayCount(booked + waiting, "person", "people")} will be alerted at once: ${booked} booked and ${waiting} waiting.`;
}

type Props = {
  weekId: string;
  monday: string;
  gymClass?: GymClass;
  published: boolean;
};

/** Adds a class to a week, or edits one. A change to a published class is confirmed first. */
export function ClassSheet({
  weekId,
  monday,
  gymClass,
  published,
}: Props): ReactElement {
  const close = useCloseSheet();
  const { today } = useGymClock();
  const form = useForm({
    initial: {
      classTypeId: gymClass?.classTypeId ?? "",
      localDate:
        gymClass?.localDate ?? (mondayOf(today) === monday ? today : monday),
      localTime: gymClass?.localTime ?? "18:00",
      ...detailsOf(gymClass),
    },
    schema: classInput,
    toInput: (values) => ({
      ...values,
      capacity: typedNumber(values.capacity),
    }),
    submit: async (body) => {
      if (!gymClass)
        return call(api.addClass, { params: { id: weekId }, body })
          .then(close)
          .then(() => "Class added");
      const run = () =>
        call(api.changeClass, { params: { id: gymClass.id }, body })
          .then(close)
          .then(() => "Class changed");
      if (!published) return run();
      return confirm({
        title: "Change this class?",
        intro: `${sayClass(gymClass)}. ${sayAffected(gymClass)}`,
        children: (
          <Callout
            tone="news"
            text={[
              ...classChanges(gymClass, { ...gymClass, ...body }).map(say),
            ].join("\n")}
          />
        ),
        keep: "Keep editing",
        choices: [{ label: "Change and alert", run }],
      });
    },
  });
  const days = daysOfWeek(monday).map(
    (day) => [day, `${sayDay(day, "weekday")} ${sayDay(day, "day")}`] as const,
  );
  return (
    <FormSheet
      form={form}
      title={gymClass ? `Edit ${gymClass.name}` : "Add a class"}
      action={gymClass ? "Save changes" : "Add class"}
      blocked={gymClass && !form.dirty}
    >
      {!gymClass && <ClassTypeField {...form.field("classTypeId")} />}
      <Pills label="Day" options={days} {...form.field("localDate")} />
      <TimeField label="Time" {...form.field("localTime")} />
      <ClassDetailFields
        classTypeId={form.values.classTypeId}
        field={form.field}
      />
    </FormSheet>
  );
}

export function CancelClassSheet({
  gymClass,
}: {
  gymClass: GymClass;
}): ReactElement {
  const close = useCloseSheet();
  const form = useForm({
    initial: { changeNote: "" },
    schema: api.cancelClass.body,
    submit: (body) =>
      call(api.cancelClass, { params: { id: gymClass.id }, body })
        .then(close)
        .then(() => "Class cancelled"),
  });
  return (
    <FormSheet
      form={form}
      title="Cancel this class?"
      intro={`${sayClass(gymClass)}. ${sayAffected(gymClass)} Everyone booked is refunded. This cannot be undone.`}
      action="Cancel class"
      look="danger"
      cancel="Keep class"
    >
      <Field
        label="Reason (optional)"
        hint="Members will see this."
        {...form.field("changeNote")}
      />
    </FormSheet>
  );
}
