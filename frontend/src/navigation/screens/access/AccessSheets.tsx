import { api, sayCount, type Member } from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Confirmation } from "../../../components/Confirmation";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { Row, RowGroup } from "../../../components/Rows";
import { Loaded } from "../../../components/States";
import { useCloseSheet } from "../../../context/sheets";
import { useForm } from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";
import { firstName } from "../../../utils/phrases";
import { EMAIL_FIELD, NAME_FIELD } from "./personFields";

type Props = { member: Member };

export function DetailsSheet({
  member: { id, fullName, email },
}: Props): ReactElement {
  const close = useCloseSheet();
  const form = useForm({
    initial: { fullName, email: email ?? "" },
    schema: api.changeMember.body,
    submit: (body) =>
      call(api.changeMember, { params: { id }, body })
        .then(close)
        .then(() => "Details saved"),
  });
  return (
    <FormSheet form={form} title="Name and e-mail" action="Save">
      <Field {...NAME_FIELD} {...form.field("fullName")} />
      <Field
        {...EMAIL_FIELD}
        hint="They sign in with this."
        {...form.field("email")}
      />
    </FormSheet>
  );
}

export function DeactivationSheet({
  member: { id, fullName },
}: Props): ReactElement {
  const commitments = useServer(
    api.commitments,
    { params: { id } },
    { gcTime: 0 },
  );
  const run = () =>
    call(api.deactivate, { params: { id } }).then(
      () => `${fullName} is deactivated`,
    );
  return (
    <Confirmation
      title={`Deactivate ${firstName(fullName)}?`}
      intro="They lose access at once. Reactivating gives back their access and balance, but not their places."
      choices={
        commitments.data ? [{ label: "Deactivate", look: "danger", run }] : []
      }
    >
      <Loaded query={commitments}>
        {({ bookings, waitlistEntries, requests, devices }) => (
          <RowGroup>
            <Row
              label={`${sayCount(bookings, "booking")} cancelled and refunded`}
            />
            <Row label={`${sayCount(waitlistEntries, "waitlist")} left`} />
            <Row label={`${sayCount(requests, "request")} closed`} />
            <Row label={`${sayCount(devices, "device")} signed out`} />
          </RowGroup>
        )}
      </Loaded>
    </Confirmation>
  );
}
