import { api, classTypeInput, t, type ClassType } from "@gym/contract";
import type { ReactElement } from "react";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { RowGroup, SwitchRow } from "../../../components/Rows";
import { useCloseSheet } from "../../../context/sheets";
import { typedNumber, useForm } from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";

export const USUAL_TYPE = { defaultCapacity: 12, durationMin: 60 };

type Props = { id?: string; onAdded?: (type: ClassType) => void };

/** Adds a class type or, given an id, edits one. */
export function ClassTypeSheet({ id, onAdded }: Props): ReactElement {
  const close = useCloseSheet();
  const type = useServer(api.classTypes, {}).data?.items.find(
    (each) => each.id === id,
  );
  const { defaultCapacity, durationMin } = type ?? USUAL_TYPE;
  const form = useForm({
    initial: {
      name: type?.name ?? "",
      description: type?.description ?? "",
      defaultCapacity: String(defaultCapacity),
      durationMin: String(durationMin),
      retired: type?.retired ?? false,
    },
    schema: classTypeInput.extend({
      retired: api.changeClassType.body.shape.retired,
    }),
    toInput: (values) => ({
      ...values,
      defaultCapacity: typedNumber(values.defaultCapacity),
      durationMin: typedNumber(values.durationMin),
    }),
    submit: async (body, send, { changes, shown }) => {
      const saved = await (id
        ? send(api.changeClassType, { params: { id }, body: changes, shown })
        : send(api.createClassType, { body }));
      onAdded?.(saved);
      close();
      return t("planning.type.saved", saved);
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(id ? "planning.type.edit" : "planning.type.new")}
      intro={id && t("planning.type.editIntro")}
      action={t("planning.type.save")}
    >
      <Field label={t("planning.type.name")} {...form.field("name")} />
      <Field
        label={t("planning.type.description")}
        multiline
        {...form.field("description")}
      />
      <Field
        label={t("planning.type.capacity")}
        inputMode="numeric"
        {...form.field("defaultCapacity")}
      />
      <Field
        label={t("planning.type.length")}
        inputMode="numeric"
        {...form.field("durationMin")}
      />
      {!!id && (
        <RowGroup>
          <SwitchRow
            label={t("planning.type.retired")}
            detail={t("planning.type.retiredDetail")}
            value={form.values.retired}
            onChange={(retired) => form.set({ retired })}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}
