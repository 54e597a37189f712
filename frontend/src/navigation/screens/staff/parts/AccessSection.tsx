import { api, sayCount, sayWhen, type Member } from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../../api/call";
import {
  confirm,
  Confirmation,
  type Choice,
} from "../../../../components/Confirmation";
import { Field } from "../../../../components/Field";
import { FormSheet } from "../../../../components/FormSheet";
import { Row, RowGroup } from "../../../../components/Rows";
import { Section } from "../../../../components/Section";
import { Loaded } from "../../../../components/States";
import { openSheet, useCloseSheet } from "../../../../context/sheets";
import { useForm } from "../../../../hooks/useForm";
import { useMe } from "../../../../hooks/useMe";
import { useServer } from "../../../../hooks/useServer";
import { firstName, sayAccess } from "../../../../utils/phrases";
import { HandoverSheet } from "./HandoverSheet";
import { EMAIL_FIELD, NAME_FIELD } from "./personFields";

type Props = { member: Member };

function DetailsSheet({
  member: { id, fullName, email },
}: Props): ReactElement {
  const close = useCloseSheet();
  const form = useForm({
    initial: { fullName, email },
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

function DeactivationSheet({ member: { id, fullName } }: Props): ReactElement {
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

export function AccessSection({ member }: Props): ReactElement {
  const params = { id: member.id };
  const name = firstName(member.fullName);
  // Resetting yourself would sign you out before you could read the new password.
  const self = useMe().id === member.id;
  const isStaff = member.role === "staff";
  const ask = (title: string, intro: string, choice: Choice) => (): void =>
    confirm({ title, intro, choices: [choice] });

  const reset = ask(
    `Reset ${name}'s password?`,
    "Their password stops working and every device is signed out. You get a temporary one to hand over.",
    {
      label: "Reset password",
      run: async () =>
        openSheet(
          <HandoverSheet {...await call(api.resetPassword, { params })} />,
        ),
    },
  );
  const signOutAll = ask(
    `Sign ${name} out everywhere?`,
    "Their password still works. For a lost phone, or a shared one.",
    {
      label: "Sign out everywhere",
      run: () =>
        call(api.signOutEverywhere, { params }).then(
          () => `${name} is signed out`,
        ),
    },
  );
  const changeRole = ask(
    isStaff ? `Make ${name} a member?` : `Make ${name} staff?`,
    isStaff
      ? "They lose the staff screens at once."
      : "They can then see and change everything, and have 14 days to choose a longer password.",
    {
      label: "Change role",
      run: () =>
        call(api.changeMember, {
          params,
          body: { role: isStaff ? "member" : "staff" },
        }).then(() => "Role changed"),
    },
  );
  const reactivate = ask(
    `Reactivate ${name}?`,
    "They can sign in again, with the balance that they had. Cancelled bookings do not come back.",
    {
      label: "Reactivate",
      run: () =>
        call(api.reactivate, { params }).then(
          () => `${name} can sign in again`,
        ),
    },
  );
  const erase = ask(
    `Erase ${name}'s data?`,
    "Their name, e-mail, notes and alerts are deleted, and their balance can never be used. This cannot be undone.",
    {
      label: "Erase for good",
      look: "danger",
      run: () => call(api.erase, { params }).then(() => "Personal data erased"),
    },
  );

  return (
    <Section label="Access">
      <RowGroup>
        <Row
          label="Status"
          value={sayAccess(member)}
          detail={
            member.access === "never_signed_in" && member.temporaryUntil
              ? `Password lasts until ${sayWhen(member.temporaryUntil)}`
              : undefined
          }
        />
        <Row
          label="Last sign-in"
          value={member.lastSignIn ? sayWhen(member.lastSignIn) : "Never"}
        />
        <Row
          label="Name and e-mail"
          detail={member.email}
          onPress={() => openSheet(<DetailsSheet member={member} />)}
        />
        {member.active && (
          <Row
            label="Role"
            value={isStaff ? "Staff" : "Member"}
            onPress={changeRole}
          />
        )}
        {member.active && !self && (
          <Row label="Reset credentials" onPress={reset} />
        )}
        {member.active && (
          <Row label="Sign out everywhere" onPress={signOutAll} />
        )}
        {member.active && (
          <Row
            danger
            label="Deactivate"
            onPress={() => openSheet(<DeactivationSheet member={member} />)}
          />
        )}
        {!member.active && <Row label="Reactivate" onPress={reactivate} />}
        {!member.active && (
          <Row danger label="Erase personal data" onPress={erase} />
        )}
      </RowGroup>
    </Section>
  );
}
