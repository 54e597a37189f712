import { api, indexedBy, saySlot, type FixedSlot } from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../../api/call";
import { confirm } from "../../../../components/Confirmation";
import { FormSheet } from "../../../../components/FormSheet";
import { Pills } from "../../../../components/Pills";
import { RoundButton } from "../../../../components/RoundButton";
import { Row, RowGroup } from "../../../../components/Rows";
import { Section } from "../../../../components/Section";
import { Loaded } from "../../../../components/States";
import { TimeField } from "../../../../components/TimeField";
import { openSheet, useCloseSheet } from "../../../../context/sheets";
import { useForm } from "../../../../hooks/useForm";
import { useServer } from "../../../../hooks/useServer";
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
  const usual = indexedBy(
    template
      .filter(({ classTypeId }) => classTypeId === form.values.classTypeId)
      .map(({ weekday, time }) => ({ weekday, time })),
    saySlot,
  );
  return (
    <FormSheet
      form={form}
      title="Add a fixed slot"
      intro="It applies from the next week that you publish."
      action="Add slot"
    >
      <ClassTypeField {...form.field("classTypeId")} />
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
                  <RoundButton
                    bare
                    glyph="close"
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
