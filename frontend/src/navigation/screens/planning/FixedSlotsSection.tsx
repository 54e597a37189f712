import { api, indexedBy, saySlot, type FixedSlot } from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Callout } from "../../../components/Callout";
import { confirm } from "../../../components/Confirmation";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { IconButton } from "../../../components/IconButton";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { Loaded } from "../../../components/States";
import { TimeField } from "../../../components/TimeField";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { useForm } from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";
import { ClassTypeField, WEEKDAY_OPTIONS } from "./ClassFields";

type Props = { memberId: string };

function SlotSheet({ memberId }: Props): ReactElement {
  const close = useCloseSheet();
  const template = useServer(api.template, {}).data?.items ?? [];
  const form = useForm({
    initial: { classTypeId: "", weekday: 1, time: "18:00" },
    schema: api.addFixedSlot.body,
    submit: (body) =>
      call(api.addFixedSlot, { params: { id: memberId }, body })
        .then(close)
        .then(() => "Fixed slot added"),
  });
  const timesOf = (typeId: string) =>
    template
      .filter(({ classTypeId }) => classTypeId === typeId)
      .map(({ weekday, time }) => ({ weekday, time }));
  const usual = indexedBy(timesOf(form.values.classTypeId), saySlot);
  const unmatched =
    template.length > 0 &&
    !!form.values.classTypeId &&
    !usual.has(saySlot(form.values));
  return (
    <FormSheet
      form={form}
      title="Add a fixed slot"
      intro="It applies from the next week that you publish."
      action="Add slot"
      extra={
        <Callout
          tone="news"
          text={
            unmatched &&
            "The template has no such class at this time, so the slot may book nothing."
          }
        />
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
          label="In the template"
          options={[...usual.keys()].map((when) => [when, when] as const)}
          value={saySlot(form.values)}
          onChange={(when) => form.set(usual.get(when) ?? {})}
        />
      )}
      <Pills label="Day" options={WEEKDAY_OPTIONS} {...form.field("weekday")} />
      <TimeField label="Time" {...form.field("time")} />
    </FormSheet>
  );
}

function confirmRemoval(slot: FixedSlot): void {
  const run = () =>
    call(api.removeFixedSlot, { params: { id: slot.id } }).then(
      () => "Fixed slot removed",
    );
  confirm({
    title: "Remove this fixed slot?",
    intro: `${slot.name}, ${saySlot(slot)}. Bookings already made stay.`,
    choices: [{ label: "Remove slot", look: "danger", run }],
  });
}

export function FixedSlotsSection({ memberId }: Props): ReactElement {
  const query = useServer(api.fixedSlots, { params: { id: memberId } });
  return (
    <Section label="Fixed slots">
      <Loaded query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map((slot) => (
              <Row
                key={slot.id}
                label={slot.name}
                detail={saySlot(slot)}
                trailing={
                  <IconButton
                    bare
                    icon="close"
                    label={`Remove ${slot.name}, ${saySlot(slot)}`}
                    onPress={() => confirmRemoval(slot)}
                  />
                }
              />
            ))}
            <Row
              label="Add a fixed slot"
              onPress={() => openSheet(<SlotSheet memberId={memberId} />)}
            />
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
