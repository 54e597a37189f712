import { sayWhen, t, worksAtGym, type Member } from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { openSheet } from "../../../context/sheets";
import { useMe } from "../../../hooks/useMe";
import {
  ContactSheet,
  DetailsSheet,
  GiveAccessSheet,
  InstructorSheet,
  RoleSheet,
} from "./AccountSheets";
import {
  confirmClosingDeletion,
  confirmDeactivation,
  confirmErasure,
  confirmReactivation,
  confirmReset,
  confirmSignOut,
} from "./confirmations";
import { sayAccess } from "./phrases";

type Props = { member: Member };

function DetailRows({ member }: Props): ReactElement {
  const contact = [member.phone, member.note].filter(Boolean).join("\n");
  return (
    <RowGroup>
      <Row
        label={t("access.nameAndEmail")}
        detail={member.email ?? t("access.noEmail")}
        onPress={() => openSheet(<DetailsSheet member={member} />)}
      />
      <Row
        label={t("access.phoneAndNote")}
        detail={contact || undefined}
        onPress={() => openSheet(<ContactSheet member={member} />)}
      />
      {worksAtGym(member.role) && (
        <Row
          label={t("access.instructor")}
          value={member.instructorName ?? t("history.nothing")}
          onPress={() => openSheet(<InstructorSheet member={member} />)}
        />
      )}
    </RowGroup>
  );
}

function StatusRows({ member }: Props): ReactElement {
  const { access, temporaryUntil, temporaryExpired, lastSignIn } = member;
  const lasts =
    access === "never_signed_in" && !temporaryExpired && temporaryUntil;
  return (
    <RowGroup>
      <Row
        label={t("access.status")}
        value={sayAccess(member)}
        detail={lasts ? t("access.lastsUntil", { when: lasts }) : undefined}
      />
      {access !== "no_sign_in" && (
        <Row
          label={t("access.lastSignIn")}
          value={lastSignIn ? sayWhen(lastSignIn) : t("access.never")}
        />
      )}
      {(member.secondFactor || worksAtGym(member.role)) && (
        <Row
          label={t("factor.title")}
          value={t(member.secondFactor ? "factor.on" : "factor.off")}
        />
      )}
    </RowGroup>
  );
}

function ActiveRows({ member }: Props): ReactElement {
  const self = useMe().id === member.id;
  const signsIn = member.access !== "no_sign_in";
  return (
    <RowGroup>
      {signsIn ? (
        <Row
          label={t("access.role")}
          value={t(`role.${member.role}`)}
          onPress={() => openSheet(<RoleSheet member={member} />)}
        />
      ) : (
        <Row
          label={t("access.give")}
          onPress={() => openSheet(<GiveAccessSheet member={member} />)}
        />
      )}
      {/* Resetting yourself would sign you out before you could read the new password. */}
      {signsIn && !self && (
        <Row label={t("reset.row")} onPress={() => confirmReset(member)} />
      )}
      {signsIn && (
        <Row
          label={t("everywhere.action")}
          onPress={() => confirmSignOut(member, self)}
        />
      )}
      <Row
        danger
        label={t("deactivate.action")}
        onPress={() => confirmDeactivation(member, self)}
      />
    </RowGroup>
  );
}

function DeactivatedRows({ member }: Props): ReactElement {
  return (
    <RowGroup>
      <Row
        label={t("reactivate.action")}
        onPress={() => confirmReactivation(member)}
      />
      <Row
        danger
        label={t("erase.row")}
        onPress={() => confirmErasure(member)}
      />
    </RowGroup>
  );
}

/** The part of a member's page about who they are and how they get in. */
export function AccessSection({ member }: Props): ReactElement {
  const asked = member.deletionAsked;
  return (
    <>
      <Section label={t("access.details")}>
        <DetailRows member={member} />
      </Section>
      <Section label={t("access.section")}>
        <Callout
          tone="news"
          text={asked && t("deletion.forStaff", { day: asked.localDate })}
        >
          <Button
            compact
            look="outline"
            label={t("deletion.close")}
            onPress={() => confirmClosingDeletion(member)}
          />
        </Callout>
        <StatusRows member={member} />
        {member.active ? (
          <ActiveRows member={member} />
        ) : (
          <DeactivatedRows member={member} />
        )}
      </Section>
    </>
  );
}
