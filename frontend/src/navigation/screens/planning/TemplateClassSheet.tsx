import {
  api,
  previewOf,
  t,
  type FactsOf,
  type TemplateClass,
} from "@gym/contract";
import { useState, type ReactElement } from "react";
import { call } from "../../../api/call";
import { Callout } from "../../../components/Callout";
import { confirmFacts } from "../../../components/ConfirmFacts";
import { DayField } from "../../../components/DayPickers";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { Row, RowGroup, SwitchRow } from "../../../components/Rows";
import { TimeField } from "../../../components/TimeField";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { useForm } from "../../../hooks/useForm";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { AddToTemplateSheet } from "./AddToTemplateSheet";
import { sayClashes } from "./clashes";
import {
  ClassDetailFields,
  ClassTypePills,
  detailsOf,
  editedClassInput,
  weekdayOptions,
} from "./ClassFields";
import { sentences } from "./Consequences";
import { Regulars } from "./Regulars";

type ChangeFacts = FactsOf<typeof api.changeTemplateClass>;

function sayChange({ regulars, classes, alerted }: ChangeFacts): string {
  return sentences(
    regulars.length > 0 &&
      t("planning.template.regularsMove", {
        count: regulars.length,
        names: regulars,
      }),
    classes > 0
      ? t("planning.template.builtChange", { count: classes })
      : t("planning.template.builtStay"),
    alerted > 0 && t("planning.alerted", { count: alerted }),
  );
}

function confirmDrop(planned: TemplateClass, close: () => void): void {
  confirmFacts({
    route: api.endTemplateClass,
    input: { params: { id: planned.id } },
    title: t("planning.template.dropTitle", planned),
    intro: ({ name, regulars, ...slot }) =>
      sentences(
        t("planning.template.dropIntro", { name, slot }),
        regulars.length > 0 &&
          t("planning.template.regularsEnd", {
            count: regulars.length,
            names: regulars,
          }),
      ),
    action: t("planning.class.drop"),
    look: "danger",
    onDone: () => {
      close();
      return t("planning.template.saved");
    },
  });
}

/** One class of the template: its details, its regulars, and whether a change reaches the weeks already built. */
export function TemplateClassSheet({
  opened,
}: {
  opened: TemplateClass;
}): ReactElement {
  const close = useCloseSheet();
  const { today } = useGymClock();
  const template = useServer(api.template, {}).data?.items ?? [];
  const planned = template.find(({ id }) => id === opened.id) ?? opened;
  const { id, classTypeId, weekday, time, name } = planned;
  const [applyFrom, setApplyFrom] = useState<string | undefined>(today);
  const done = (): string => {
    close();
    return t("planning.template.saved");
  };
  const form = useForm({
    initial: { classTypeId, weekday, time, ...detailsOf(planned) },
    schema: api.changeTemplateClass.body,
    toInput: editedClassInput,
    submit: async (_input, send, { changes, shown }) => {
      const input = { params: { id }, body: { ...changes, applyFrom } };
      const facts = await call(previewOf(api.changeTemplateClass), input);
      if (facts.regulars.length + facts.classes + facts.leftOut.length === 0)
        return send(api.changeTemplateClass, {
          ...input,
          shown: { ...facts, before: shown },
        }).then(done);
      return confirmFacts({
        route: api.changeTemplateClass,
        input,
        title: t("planning.template.changeTitle", { name }),
        intro: sayChange,
        children: ({ leftOut }) => (
          <Callout
            text={leftOut
              .map((why) => t("planning.week.leftOut", { why }))
              .join("\n")}
          />
        ),
        action: t("planning.template.change"),
        keep: t("planning.keepEditing"),
        onDone: done,
      });
    },
  });
  const copy = (): void => {
    close();
    const like = { classTypeId, time, ...detailsOf(planned) };
    openSheet(<AddToTemplateSheet like={like} />);
  };
  return (
    <FormSheet
      form={form}
      title={name}
      action={t("common.save")}
      blocked={!form.dirty}
      cancel={form.dirty ? undefined : t("common.close")}
      warning={sayClashes(
        [{ ...planned, ...form.values }],
        template.filter((other) => other.id !== id),
      )}
    >
      <Pills
        label={t("planning.field.day")}
        options={weekdayOptions()}
        {...form.field("weekday")}
      />
      <TimeField label={t("planning.field.time")} {...form.field("time")} />
      <Regulars planned={planned} />
      <ClassDetailFields
        classTypeId={form.values.classTypeId}
        field={form.field}
      />
      <ClassTypePills {...form.field("classTypeId")} />
      <RowGroup>
        <SwitchRow
          label={t("planning.template.applyToBuilt")}
          value={applyFrom !== undefined}
          onChange={(on) => setApplyFrom(on ? today : undefined)}
        />
      </RowGroup>
      {applyFrom !== undefined && (
        <DayField
          label={t("planning.template.applyFrom")}
          earliest={today}
          value={applyFrom}
          onChange={setApplyFrom}
        />
      )}
      <RowGroup>
        {!form.dirty && (
          <Row label={t("planning.template.copy")} onPress={copy} />
        )}
        <Row
          danger
          label={t("planning.template.drop")}
          onPress={() => confirmDrop(planned, close)}
        />
      </RowGroup>
    </FormSheet>
  );
}
