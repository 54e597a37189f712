// The fields that a class, a template class and a fixed slot have in common.
import { api, sameName, sayWeekday, t, type ClassType } from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Field } from "../../../components/Field";
import { Pills } from "../../../components/Pills";
import { VStack, WideColumns } from "../../../components/Stacks";
import { TimeField } from "../../../components/TimeField";
import { openSheet } from "../../../context/sheets";
import { typedNumber, type FieldControl } from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";
import { ClassTypeSheet, USUAL_TYPE } from "./ClassTypeSheet";

const MOST_SUGGESTIONS = 8;

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const weekdayOptions = (): (readonly [number, string])[] =>
  WEEKDAYS.map((weekday) => [weekday, sayWeekday(weekday, "short")]);

export function useClassTypes(): ClassType[] {
  const types = useServer(api.classTypes, {}).data?.items ?? [];
  return types.filter(({ retired }) => !retired);
}

export function ClassTypePills(control: FieldControl<string>): ReactElement {
  return (
    <Pills
      label={t("planning.field.type")}
      options={useClassTypes().map(({ id, name }) => [id, name] as const)}
      {...control}
    />
  );
}

export function ClassTypeField(control: FieldControl<string>): ReactElement {
  const addType = (): void =>
    openSheet(<ClassTypeSheet onAdded={({ id }) => control.onChange(id)} />);
  return (
    <VStack>
      <ClassTypePills {...control} />
      <Button
        compact
        look={useClassTypes().length > 0 ? "quiet" : "outline"}
        label={t("planning.type.new")}
        onPress={addType}
      />
    </VStack>
  );
}

/** Each name once, however it was typed, in alphabetical order. */
export function distinctNames(names: string[]): string[] {
  return names
    .filter((name, at) => names.findIndex((n) => sameName(n, name)) === at)
    .sort((a, b) => a.localeCompare(b));
}

type NameProps = FieldControl<string> & { label: string; known: string[] };

/** A name to type, or to take with one tap from those already in use. */
export function NameField({ known, ...props }: NameProps): ReactElement {
  const { label, value, onChange } = props;
  const names = distinctNames(known);
  const typed = names.includes(value) ? "" : value.trim().toLowerCase();
  const offered = names
    .filter((name) => name.toLowerCase().includes(typed))
    .slice(0, MOST_SUGGESTIONS);
  return (
    <VStack>
      <Field autoCapitalize="words" {...props} />
      {offered.length > 0 && (
        <Pills
          filter
          label={t("planning.field.suggestions", { field: label })}
          options={offered.map((name) => [name, name] as const)}
          value={value}
          onChange={onChange}
        />
      )}
    </VStack>
  );
}

type Staffing = { instructor: string; room: string };
type Details = Staffing & { capacity: string };

export function detailsOf(planned?: Staffing & { capacity: number }): Details {
  return {
    capacity: String(planned?.capacity ?? ""),
    instructor: planned?.instructor ?? "",
    room: planned?.room ?? "",
  };
}

/** In a new class, an empty capacity means the type's usual one. */
export const newClassInput = <V extends Details>(values: V): unknown => ({
  ...values,
  capacity: typedNumber(values.capacity),
});

/** In an edit, it must be refused. */
export const editedClassInput = <V extends Details>(values: V): unknown => ({
  ...values,
  capacity: typedNumber(values.capacity) ?? NaN,
});

type Props = {
  classTypeId: string;
  /** Classes whose instructors and rooms are suggested, beside the template's. */
  others?: Staffing[];
  time: FieldControl<string>;
  field: (name: keyof Details) => FieldControl<string>;
};

export function ClassDetailFields({
  classTypeId,
  others = [],
  time,
  field,
}: Props): ReactElement {
  const type = useClassTypes().find(({ id }) => id === classTypeId);
  const known = [...(useServer(api.template, {}).data?.items ?? []), ...others];
  return (
    <>
      <WideColumns gap={16}>
        <TimeField label={t("planning.field.time")} {...time} />
        <Field
          label={t("planning.field.capacity")}
          inputMode="numeric"
          placeholder={String((type ?? USUAL_TYPE).defaultCapacity)}
          {...field("capacity")}
        />
      </WideColumns>
      <WideColumns gap={16}>
        <NameField
          label={t("planning.field.instructor")}
          known={known.map(({ instructor }) => instructor)}
          {...field("instructor")}
        />
        <NameField
          label={t("planning.field.room")}
          known={known.map(({ room }) => room)}
          {...field("room")}
        />
      </WideColumns>
    </>
  );
}
