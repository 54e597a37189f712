// The fields that a class, a template class and a fixed slot have in common.
import { api, WEEKDAY_NAMES, type ClassType } from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Field } from "../../../components/Field";
import { VStack } from "../../../components/Stacks";
import { Pills } from "../../../components/Pills";
import { openSheet } from "../../../context/sheets";
import type { FieldControl } from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";
import { ClassTypeSheet } from "./ClassTypeSheet";

export const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map(
  (name, index) => [index + 1, name.slice(0, 3)] as const,
);

function useClassTypes(): ClassType[] {
  return useServer(api.classTypes, {}).data?.items ?? [];
}

export function ClassTypeField(control: FieldControl<string>): ReactElement {
  const types = useClassTypes();
  const addType = (): void =>
    openSheet(<ClassTypeSheet onSaved={({ id }) => control.onChange(id)} />);
  return (
    <VStack>
      <Pills
        label="Class type"
        options={types.map(({ id, name }) => [id, name] as const)}
        {...control}
      />
      <Button
        compact
        look={types.length > 0 ? "quiet" : "outline"}
        label="New class type"
        onPress={addType}
      />
    </VStack>
  );
}

type Details = Record<"capacity" | "instructor" | "room", string>;

export function detailsOf(planned?: {
  capacity: number;
  instructor: string;
  room: string;
}): Details {
  return {
    capacity: String(planned?.capacity ?? ""),
    instructor: planned?.instructor ?? "",
    room: planned?.room ?? "",
  };
}

type Props = {
  classTypeId: string;
  field: (name: keyof Details) => FieldControl<string>;
};

export function ClassDetailFields({ classTypeId, field }: Props): ReactElement {
  const usual = useClassTypes().find(
    ({ id }) => id === classTypeId,
  )?.defaultCapacity;
  return (
    <>
      <Field
        label="Capacity"
        inputMode="numeric"
        placeholder={usual ? String(usual) : undefined}
        {...field("capacity")}
      />
      <Field
        label="Instructor"
        autoCapitalize="words"
        {...field("instructor")}
      />
      <Field label="Room" {...field("room")} />
    </>
  );
}
