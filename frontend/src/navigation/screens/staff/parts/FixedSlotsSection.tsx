import { api, saySlot, type FixedSlot } from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../../api/call";
import { confirm } from "../../../../components/Confirmation";
import { FormSheet } from "../../../../components/FormSheet";
import { Pills } from "../../../../components/Pills";
import { RoundButton } from "../../../../components/RoundButton";
import { Row, RowGroup } from "../../../../components/Rows";
import { Section } from "../../../../components/Section";
import { TimeField } from "../../../../components/TimeField";
import { Words } from "../../../../components/Words";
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
  const usual = template.filter(
    ({ classTypeId }) => classTypeId === form.values.classTypeId,
  );
  return (
    <FormSheet
      form={form}
      title="Add a fixed slot"
      intro="It applies from the next week that you publish."
      action="Add slot"
    >
      <ClassTypeField {...form.field("classTypeId")} />
      {usual.length > 0 && (
        <Words kind="small">
          In the template: {usual.map(saySlot).join("; ")}
        </Words>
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
  const slots =
    useServer(api.fixedSlots, { params: { id: memberId } }).data?.items ?? [];
  return (
    <Section label="Fixed slots">
      <RowGroup>
        {slots.map((slot) => (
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
    </Section>
  );
}
