import { api, classTypeInput, type ClassType } from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { useCloseSheet } from "../../../context/sheets";
import { typedNumber, useForm } from "../../../hooks/useForm";

type Props = { type?: ClassType; onSaved?: (type: ClassType) => void };

export function ClassTypeSheet({ type, onSaved }: Props): ReactElement {
  const close = useCloseSheet();
  const form = useForm({
    initial: {
      name: type?.name ?? "",
      description: type?.description ?? "",
      defaultCapacity: String(type?.defaultCapacity ?? 12),
      durationMin: String(type?.durationMin ?? 60),
    },
    schema: classTypeInput,
    toInput: (values) => ({
      ...values,
      defaultCapacity: typedNumber(values.defaultCapacity),
      durationMin: typedNumber(values.durationMin),
    }),
    submit: async (body) => {
      const saved = await (type
        ? call(api.changeClassType, { params: { id: type.id }, body })
        : call(api.createClassType, { body }));
      onSaved?.(saved);
      close();
      return `${saved.name} saved`;
    },
  });
  return (
    <FormSheet
      form={form}
      title={type ? "Edit class type" : "New class type"}
      intro={type && "Classes already planned keep their length and capacity."}
      action="Save class type"
    >
      <Field label="Name" {...form.field("name")} />
      <Field label="Description" multiline {...form.field("description")} />
      <Field
        label="Usual capacity"
        inputMode="numeric"
        {...form.field("defaultCapacity")}
      />
      <Field
        label="Length, minutes"
        inputMode="numeric"
        {...form.field("durationMin")}
      />
    </FormSheet>
  );
}
