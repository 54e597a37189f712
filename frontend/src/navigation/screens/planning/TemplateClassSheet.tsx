import { api, type TemplateClass } from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Callout } from "../../../components/Callout";
import { confirm } from "../../../components/Confirmation";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { Row, RowGroup } from "../../../components/Rows";
import { TimeField } from "../../../components/TimeField";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { typedNumber, useForm } from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";
import {
  ClassDetailFields,
  ClassTypeField,
  detailsOf,
  WEEKDAY_OPTIONS,
} from "./ClassFields";

/** `like` fills in a new class from another. */
export function TemplateClassSheet({
  planned,
  like = planned,
}: {
  planned?: TemplateClass;
  like?: TemplateClass;
}): ReactElement {
  const close = useCloseSheet();
  const form = useForm({
    initial: {
      classTypeId: like?.classTypeId ?? "",
      weekday: like?.weekday ?? 1,
      time: like?.time ?? "18:00",
      ...detailsOf(like),
    },
    schema: api.addTemplateClass.body,
    toInput: (values) => ({
      ...values,
      capacity: typedNumber(values.capacity),
    }),
    submit: async (body) => {
      await (planned
        ? call(api.changeTemplateClass, { params: { id: planned.id }, body })
        : call(api.addTemplateClass, { body }));
      close();
      return "Template saved";
    },
  });
  const { classTypeId, weekday, time } = form.values;
  const hasTwin = useServer(api.template, {}).data?.items.some(
    (other) =>
      other.id !== planned?.id &&
      other.classTypeId === classTypeId &&
      other.weekday === weekday &&
      other.time === time,
  );
  const drop = ({ id, name }: TemplateClass): void => {
    const run = () =>
      call(api.dropTemplateClass, { params: { id } })
        .then(close)
        .then(() => "Template saved");
    confirm({
      title: `Drop ${name} from the template?`,
      intro: "Weeks already built keep it.",
      choices: [{ label: "Drop class", look: "danger", run }],
    });
  };
  const copy = (): void => {
    close();
    openSheet(<TemplateClassSheet like={planned} />);
  };
  return (
    <FormSheet
      form={form}
      title={planned ? "Edit template class" : "Add to the template"}
      action="Save"
    >
      <ClassTypeField {...form.field("classTypeId")} />
      <Pills label="Day" options={WEEKDAY_OPTIONS} {...form.field("weekday")} />
      <TimeField label="Time" {...form.field("time")} />
      <Callout
        tone="news"
        text={
          hasTwin &&
          !form.submitting &&
          "The template already has this class at this time. Saving makes it run twice at once."
        }
      />
      <ClassDetailFields
        classTypeId={form.values.classTypeId}
        field={form.field}
      />
      {planned && (
        <RowGroup>
          {!form.dirty && <Row label="Copy to another day" onPress={copy} />}
          <Row
            danger
            label="Drop from the template"
            onPress={() => drop(planned)}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}
