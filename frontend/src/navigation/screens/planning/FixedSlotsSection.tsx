import { api, indexedBy, saySlot, t } from "@gym/contract";
import type { ReactElement } from "react";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { Loaded } from "../../../components/States";
import { TimeField } from "../../../components/TimeField";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { useFacts } from "../../../hooks/useFacts";
import { useForm } from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";
import { ClassTypeField, weekdayOptions } from "./ClassFields";
import { PublishedWeeksOffer, RemoveSlotButton } from "./slotParts";

type Props = { memberId: string };

function SlotSheet({ memberId }: Props): ReactElement {
  const close = useCloseSheet();
  const template = useServer(api.template, {}).data?.items ?? [];
  const schema = api.addFixedSlot.body;
  const form = useForm({
    initial: {
      classTypeId: "",
      weekday: 1,
      time: "18:00",
      bookPublished: true,
    },
    schema,
    submit: async (_body, send): Promise<string> => {
      await facts.confirm(send);
      close();
      return t("planning.slot.added");
    },
  });
  const { values } = form;
  const complete = schema.safeParse(values).success;
  const facts = useFacts(
    api.addFixedSlot,
    { params: { id: memberId }, body: values },
    { enabled: complete },
  );
  const timesOf = (typeId: string) =>
    template
      .filter(({ classTypeId }) => classTypeId === typeId)
      .map(({ weekday, time }) => ({ weekday, time }));
  const usual = indexedBy(timesOf(values.classTypeId), saySlot);
  const unmatched =
    template.length > 0 && complete && !usual.has(saySlot(values));
  return (
    <FormSheet
      form={form}
      title={t("planning.slot.add")}
      action={t("planning.slot.addAction")}
      blocked={complete && !facts.ready}
      warning={
        facts.warning ??
        facts.error?.message ??
        (unmatched ? t("planning.slot.unmatched") : undefined)
      }
    >
      <ClassTypeField
        {...form.field("classTypeId")}
        onChange={(classTypeId) =>
          form.set({ classTypeId, ...timesOf(classTypeId)[0] })
        }
      />
      {usual.size > 0 && (
        <Pills
          label={t("planning.slot.inTemplate")}
          options={[...usual.keys()].map((when) => [when, when] as const)}
          value={saySlot(values)}
          onChange={(when) => form.set(usual.get(when) ?? {})}
        />
      )}
      <Pills
        label={t("planning.field.day")}
        options={weekdayOptions()}
        {...form.field("weekday")}
      />
      <TimeField label={t("planning.field.time")} {...form.field("time")} />
      <PublishedWeeksOffer
        value={values.bookPublished}
        enrolments={facts.ready ? facts.data?.enrolments : undefined}
        onChange={(bookPublished) => form.set({ bookPublished })}
      />
    </FormSheet>
  );
}

export function FixedSlotsSection({ memberId }: Props): ReactElement {
  const query = useServer(api.fixedSlots, { params: { id: memberId } });
  return (
    <Section label={t("planning.slot.title")}>
      <Loaded query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map((slot) => (
              <Row
                key={slot.id}
                label={slot.name}
                detail={saySlot(slot)}
                trailing={
                  <RemoveSlotButton
                    slot={slot}
                    label={t("planning.slot.named", { name: slot.name, slot })}
                  />
                }
              />
            ))}
            <Row
              label={t("planning.slot.add")}
              onPress={() => openSheet(<SlotSheet memberId={memberId} />)}
            />
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
