import {
  api,
  classTypeInput,
  line,
  problem,
  sameName,
  sayWeekday,
  t,
} from "@gym/contract";
import { useRef, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Field, Labelled } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { WideColumns } from "../../../components/Stacks";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import {
  typedNumber,
  useForm,
  type FieldControl,
} from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";
import { sayClashes } from "./clashes";
import {
  ClassDetailFields,
  ClassTypePills,
  detailsOf,
  useClassTypes,
  weekdayOptions,
} from "./ClassFields";
import { USUAL_TYPE } from "./ClassTypeSheet";
import { Toggles } from "./Toggles";

const USUAL_DAYS = [
  [1, 2, 3, 4, 5],
  [1, 3, 5],
  [2, 4],
  [6, 7],
];

function sayDays(weekdays: number[]): string {
  const names = weekdays.map((weekday) => sayWeekday(weekday, "short"));
  return names.length > 3 ? `${names[0]} – ${names.at(-1)}` : names.join(", ");
}

function WeekdaysField(control: FieldControl<number[]>): ReactElement {
  const label = t("planning.field.days");
  return (
    <Labelled label={label} error={control.error}>
      <Toggles
        label={label}
        options={weekdayOptions()}
        chosen={control.value}
        onChange={control.onChange}
      />
      <Pills
        filter
        label={t("planning.field.suggestions", { field: label })}
        options={USUAL_DAYS.map((days) => [days, sayDays(days)] as const)}
        value={control.value}
        onChange={control.onChange}
      />
    </Labelled>
  );
}

/** A class of a type that is chosen, or of a new one that is named on the spot. */
const schema = api.addTemplateDays.body
  .extend({
    classTypeId: line(60),
    name: line(60),
    durationMin: classTypeInput.shape.durationMin,
  })
  .refine(({ classTypeId, name }) => classTypeId || name, {
    ...problem("planning.chooseClassType"),
    path: ["name"],
  });

type Like = Partial<
  ReturnType<typeof detailsOf> & { classTypeId: string; time: string }
>;

type Props = {
  /** Fills it in from another class, all but the days. */
  like?: Like;
  /** What the sheet before it added, since this one would cover a toast. */
  intro?: string;
};

export function AddToTemplateSheet({ like, intro }: Props): ReactElement {
  const close = useCloseSheet();
  const template = useServer(api.template, {}).data?.items ?? [];
  const types = useClassTypes();
  const addsAnother = useRef(false);
  const form = useForm({
    initial: {
      classTypeId: "",
      name: "",
      durationMin: String(USUAL_TYPE.durationMin),
      weekdays: [] as number[],
      time: "18:00",
      ...detailsOf(),
      ...like,
    },
    schema,
    toInput: (values) => ({
      ...values,
      capacity: typedNumber(values.capacity),
      durationMin: typedNumber(values.durationMin),
    }),
    submit: async ({ name, durationMin, ...input }, send) => {
      const defaultCapacity = input.capacity ?? USUAL_TYPE.defaultCapacity;
      const addType = () =>
        send(api.createClassType, {
          body: { name, durationMin, defaultCapacity },
        });
      const classTypeId =
        input.classTypeId ||
        (types.find((type) => sameName(type.name, name)) ?? (await addType()))
          .id;
      const { items } = await send(api.addTemplateDays, {
        body: { ...input, classTypeId },
      });
      close();
      const { time, instructor, room } = input;
      const added = t("planning.template.added", { count: items.length });
      if (!addsAnother.current) return added;
      openSheet(
        <AddToTemplateSheet
          like={{ classTypeId, time, instructor, room }}
          intro={added}
        />,
      );
      return undefined;
    },
  });
  const { values } = form;
  const save = (another: boolean): void => {
    addsAnother.current = another;
    form.submit();
  };
  // Most types always have the same instructor and room.
  const chooseType = (classTypeId: string): void => {
    const usual = template.find((each) => each.classTypeId === classTypeId);
    form.set({
      classTypeId,
      name: "",
      ...(usual && { instructor: usual.instructor, room: usual.room }),
    });
  };
  const durationMin =
    types.find(({ id }) => id === values.classTypeId)?.durationMin ??
    Number(values.durationMin);
  const wanted = values.weekdays.map((weekday) => ({
    ...values,
    weekday,
    durationMin,
  }));
  return (
    <FormSheet
      form={{ ...form, submit: () => save(false) }}
      title={t("planning.template.add")}
      intro={intro}
      action={t("common.save")}
      warning={form.submitting ? undefined : sayClashes(wanted, template)}
      extra={
        <Button
          compact
          look="outline"
          label={t("planning.template.saveAndAdd")}
          disabled={form.submitting}
          onPress={() => save(true)}
        />
      }
    >
      {types.length > 0 && (
        <ClassTypePills value={values.classTypeId} onChange={chooseType} />
      )}
      <WideColumns gap={16}>
        <Field
          label={t("planning.type.new")}
          autoCapitalize="words"
          {...form.field("name")}
          onChange={(name) => form.set({ name, classTypeId: "" })}
        />
        {values.name !== "" && (
          <Field
            label={t("planning.type.length")}
            inputMode="numeric"
            {...form.field("durationMin")}
          />
        )}
      </WideColumns>
      <WeekdaysField {...form.field("weekdays")} />
      <ClassDetailFields
        time={form.field("time")}
        classTypeId={values.classTypeId}
        field={form.field}
      />
    </FormSheet>
  );
}
