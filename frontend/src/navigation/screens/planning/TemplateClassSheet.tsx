import {
  api,
  previewOf,
  t,
  type BodyOf,
  type FactsOf,
  type TemplateClass,
} from "@gym/contract";
import { useState, type ReactElement } from "react";
import { call } from "../../../api/call";
import { Callout } from "../../../components/Callout";
import { ConfirmFacts, confirmFacts } from "../../../components/ConfirmFacts";
import { DayField } from "../../../components/DayPickers";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { Row, RowGroup, SwitchRow } from "../../../components/Rows";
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
import { sayLeftOut, sentences } from "./consequences";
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
    t("planning.template.laterFollow"),
    alerted > 0 && t("planning.alerted", { count: alerted }),
  );
}

type ChangeProps = {
  planned: TemplateClass;
  changes: BodyOf<typeof api.changeTemplateClass>;
  onDone: () => string;
};

/** Says whom a change touches, and asks how far into the weeks already built it reaches. */
function ConfirmChange({
  planned,
  changes,
  onDone,
}: ChangeProps): ReactElement {
  const { today } = useGymClock();
  const [applyFrom, setApplyFrom] = useState<string | undefined>(today);
  return (
    <ConfirmFacts
      route={api.changeTemplateClass}
      input={{ params: { id: planned.id }, body: { ...changes, applyFrom } }}
      title={t("planning.template.changeTitle", planned)}
      intro={sayChange}
      action={t("planning.template.change")}
      keep={t("planning.keepEditing")}
      onDone={onDone}
    >
      {({ leftOut }) => (
        <>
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
          <Callout text={sayLeftOut(leftOut)} />
        </>
      )}
    </ConfirmFacts>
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

/** One class of the template: its details and its regulars. */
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
  const done = (): string => {
    close();
    return t("planning.template.saved");
  };
  const form = useForm({
    initial: { classTypeId, weekday, time, ...detailsOf(planned) },
    schema: api.changeTemplateClass.body,
    toInput: editedClassInput,
    submit: async (_input, send, { changes, shown }) => {
      const input = { params: { id }, body: { ...changes, applyFrom: today } };
      const facts = await call(previewOf(api.changeTemplateClass), input);
      if (facts.regulars.length + facts.classes + facts.leftOut.length === 0)
        return send(api.changeTemplateClass, {
          ...input,
          shown: { ...facts, before: shown },
        }).then(done);
      return openSheet(
        <ConfirmChange planned={planned} changes={changes} onDone={done} />,
      );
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
      <ClassDetailFields
        time={form.field("time")}
        classTypeId={form.values.classTypeId}
        field={form.field}
      />
      <ClassTypePills {...form.field("classTypeId")} />
      <Regulars planned={planned} />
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
