import {
  api,
  sayWhen,
  TEMPORARY_PASSWORD_DAYS,
  type Member,
} from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { confirm, type Choice } from "../../../components/Confirmation";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { openSheet } from "../../../context/sheets";
import { useMe } from "../../../hooks/useMe";
import { firstName } from "../../../utils/phrases";
import { DeactivationSheet, DetailsSheet } from "./AccessSheets";
import { HandoverSheet } from "./HandoverSheet";
import { sayAccess } from "./phrases";

type Props = { member: Member };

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
      : `They can then see and change everything, and have ${TEMPORARY_PASSWORD_DAYS} days to choose a longer password.`,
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
          detail={member.email ?? undefined}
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
