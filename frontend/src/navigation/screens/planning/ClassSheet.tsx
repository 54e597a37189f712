// Adding a class to a week, and editing one.
import {
  api,
  classInput,
  daysOfWeek,
  laterDay,
  mondayOf,
  previewOf,
  sayDay,
  t,
  weekdayOf,
  type ClassAudience,
  type GymClass,
  type Week,
} from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Callout } from "../../../components/Callout";
import { confirmFacts } from "../../../components/ConfirmFacts";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { useCloseSheet } from "../../../context/sheets";
import { useForm, type Form } from "../../../hooks/useForm";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { placedOf, sayClashes } from "./clashes";
import {
  ClassDetailFields,
  ClassTypeField,
  detailsOf,
  editedClassInput,
  newClassInput,
  useClassTypes,
} from "./ClassFields";
import { sentences } from "./consequences";

export function sayAudience(gymClass: ClassAudience): string {
  const { booked, waiting } = gymClass;
  const count = booked + waiting;
  return sentences(
    t("planning.alert.class", { gymClass }),
    count === 0
      ? t("planning.class.nobody")
      : t("planning.class.audience", { count, booked, waiting }),
  );
}

type Values = ReturnType<typeof detailsOf> &
  Pick<GymClass, "classTypeId" | "localDate" | "localTime">;

function useClassesOf(weekId: string): GymClass[] {
  return (
    useServer(api.weekClasses, { params: { id: weekId } }).data?.items ?? []
  );
}

function clashesOf(
  { values, submitting }: Form<Values>,
  durationMin: number | undefined,
  others: GymClass[],
): string | undefined {
  // Once saved, the class is among the others and would clash with itself.
  if (!durationMin || submitting) return undefined;
  const weekday = weekdayOf(values.localDate);
  return sayClashes(
    [{ ...values, weekday, time: values.localTime, durationMin }],
    others.filter(({ status }) => status !== "cancelled").map(placedOf),
  );
}

type FieldsProps = { form: Form<Values>; others: GymClass[] };

function PlacingFields({ form, others }: FieldsProps): ReactElement {
  const days = daysOfWeek(mondayOf(form.values.localDate)).map(
    (day) =>
      [
        day,
        t("planning.day.short", { day, date: sayDay(day, "day") }),
      ] as const,
  );
  return (
    <>
      <Pills
        label={t("planning.field.day")}
        options={days}
        {...form.field("localDate")}
      />
      <ClassDetailFields
        time={form.field("localTime")}
        classTypeId={form.values.classTypeId}
        others={others}
        field={form.field}
      />
    </>
  );
}

export function AddClassSheet({ week }: { week: Week }): ReactElement {
  const close = useCloseSheet();
  const { today } = useGymClock();
  const others = useClassesOf(week.id);
  const form = useForm({
    initial: {
      classTypeId: "",
      localDate:
        mondayOf(today) > week.startDate
          ? week.startDate
          : laterDay(today, week.startDate),
      localTime: "18:00",
      ...detailsOf(),
    },
    schema: classInput,
    toInput: newClassInput,
    submit: async (body, send) => {
      await send(api.addClass, { params: { id: week.id }, body });
      close();
      return t("planning.class.added");
    },
  });
  const type = useClassTypes().find(({ id }) => id === form.values.classTypeId);
  return (
    <FormSheet
      form={form}
      title={t("planning.class.addTitle")}
      action={t("planning.class.add")}
      warning={clashesOf(form, type?.durationMin, others)}
    >
      <ClassTypeField {...form.field("classTypeId")} />
      <PlacingFields form={form} others={others} />
    </FormSheet>
  );
}

/** Its untouched fields follow what other desks change. A change to a published class is confirmed first. */
export function EditClassSheet({ opened }: { opened: GymClass }): ReactElement {
  const close = useCloseSheet();
  const params = { id: opened.id };
  const others = useClassesOf(opened.weekId).filter(
    ({ id }) => id !== opened.id,
  );
  const gymClass = useServer(api.gymClass, { params }).data ?? opened;
  const { classTypeId, localDate, localTime, name } = gymClass;
  const done = (): string => {
    close();
    return t("planning.class.changed");
  };
  const form = useForm({
    initial: { classTypeId, localDate, localTime, ...detailsOf(gymClass) },
    schema: api.changeClass.body,
    toInput: editedClassInput,
    submit: async (_input, send, { changes, shown }) => {
      const input = { params, body: changes };
      // Asked here too, so that a refusal shows beside its field.
      if (!(await call(previewOf(api.changeClass), input)).alert)
        return send(api.changeClass, {
          ...input,
          shown: { before: shown },
        }).then(done);
      return confirmFacts({
        route: api.changeClass,
        input,
        title: t("planning.class.changeTitle"),
        intro: ({ alert }) => (alert ? sayAudience(alert) : ""),
        children: ({ alert }) => (
          <Callout tone="news" text={alert?.says.join("\n")} />
        ),
        action: t("planning.class.changeAndAlert"),
        keep: t("planning.keepEditing"),
        onDone: done,
      });
    },
  });
  return (
    <FormSheet
      form={form}
      title={t("planning.class.editTitle", { name })}
      action={t("planning.saveChanges")}
      blocked={!form.dirty}
      warning={clashesOf(form, gymClass.durationMin, others)}
    >
      <PlacingFields form={form} others={others} />
    </FormSheet>
  );
}
