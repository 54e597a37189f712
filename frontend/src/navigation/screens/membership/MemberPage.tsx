import {
  api,
  can,
  sessionsLeft,
  t,
  type Member,
  type Membership,
} from "@gym/contract";
import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import type { ReactElement } from "react";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { AccessSection } from "../access/AccessSection";
import { FixedSlotsSection } from "../planning/FixedSlotsSection";
import { MemberMakeUps } from "../recovery/MemberMakeUps";
import { ComingClassesSection } from "./ComingClassesSection";
import { confirmSuspension, SessionsSheet } from "./MembershipSheets";
import { MembershipSummary } from "./MembershipSummary";
import { sayMembership } from "./phrases";

type Props = { member: Member };

function MembershipActions({
  member,
  membership,
}: Props & { membership: Membership }): ReactElement {
  const navigation = useNavigation();
  const suspended = membership.status === "suspended";
  return (
    <Section label={t("membership.label")}>
      <RowGroup>
        <Row
          label={t("sessions.addOrTake")}
          value={t("sessions.left", { count: sessionsLeft(membership) })}
          onPress={() => openSheet(<SessionsSheet membership={membership} />)}
        />
        {member.active && (
          <Row
            label={t("memberPage.grantRecovery")}
            onPress={() =>
              navigation.navigate("GrantRecovery", { id: member.id })
            }
          />
        )}
        <Row
          label={t(suspended ? "resume.row" : "suspend.row")}
          onPress={() => confirmSuspension(membership)}
        />
      </RowGroup>
    </Section>
  );
}

function MemberSections({ member }: Props): ReactElement {
  const { id, active, membership } = member;
  return (
    <>
      <MembershipSummary member={member} />
      {active && <ComingClassesSection memberId={id} />}
      <FixedSlotsSection memberId={id} />
      <MemberMakeUps member={member} />
      {membership && (
        <MembershipActions member={member} membership={membership} />
      )}
    </>
  );
}

function sayHeading(member: Member | undefined, today: string): string {
  if (!member) return t("memberPage.label");
  if (!member.active) return t("memberPage.deactivated");
  return can(member.role, "holdPlaces")
    ? sayMembership(member.membership, today)
    : t(`role.${member.role}`);
}

export function MemberPage({
  route: { params },
}: StaticScreenProps<{ id: string }>): ReactElement {
  const navigation = useNavigation();
  const { today } = useGymClock();
  const query = useServer(api.member, { params });
  return (
    <Page
      label={sayHeading(query.data, today)}
      title={query.data?.fullName ?? t("role.member")}
    >
      <Loaded query={query}>
        {(member) => (
          <>
            {member.erased ? (
              <EmptyState text={t("memberPage.erased")} />
            ) : (
              <>
                {can(member.role, "holdPlaces") && (
                  <MemberSections member={member} />
                )}
                <AccessSection member={member} />
              </>
            )}
            <RowGroup>
              <Row
                label={t("ledger.history")}
                detail={t("ledger.staffHint")}
                onPress={() => navigation.navigate("MemberHistory", params)}
              />
            </RowGroup>
          </>
        )}
      </Loaded>
    </Page>
  );
}
