import {
  api,
  sayDay,
  sessionsLeft,
  type Member,
  type Membership,
} from "@gym/contract";
import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { confirm } from "../../../components/Confirmation";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { AccessSection } from "../access/AccessSection";
import { FixedSlotsSection } from "../planning/FixedSlotsSection";
import { ComingClassesSection } from "./ComingClassesSection";
import { EndDateSheet, RenewSheet, SessionsSheet } from "./MembershipSheets";
import { sayMembership } from "./phrases";

function confirmSuspension({ memberId, status }: Membership): void {
  const suspended = status !== "suspended";
  const run = () =>
    call(api.changeMembership, {
      params: { id: memberId },
      body: { suspended },
    }).then(() => (suspended ? "Membership suspended" : "Membership resumed"));
  confirm(
    suspended
      ? {
          title: "Suspend this membership?",
          intro:
            "Coming bookings are cancelled and refunded, and fixed slots are skipped. The end date does not move.",
          choices: [{ label: "Suspend", look: "danger", run }],
        }
      : {
          title: "Resume this membership?",
          intro:
            "They can book again. Fixed slots apply from the next week that you publish.",
          choices: [{ label: "Resume", run }],
        },
  );
}

function MembershipSection({ member }: { member: Member }): ReactElement {
  const navigation = useNavigation();
  const { membership } = member;
  return (
    <Section label="Membership">
      {membership && (
        <RowGroup>
          <Row
            label="Add or take sessions"
            value={`${sessionsLeft(membership)} left`}
            onPress={() => openSheet(<SessionsSheet membership={membership} />)}
          />
          <Row
            label="End date"
            value={sayDay(membership.endDate, "full")}
            onPress={() => openSheet(<EndDateSheet membership={membership} />)}
          />
          {member.active && (
            <Row
              label="Grant a recovery session"
              onPress={() =>
                navigation.navigate("GrantRecovery", { id: member.id })
              }
            />
          )}
          <Row
            label={
              membership.status === "suspended"
                ? "Resume membership"
                : "Suspend membership"
            }
            onPress={() => confirmSuspension(membership)}
          />
        </RowGroup>
      )}
      <Button
        needsServer
        look={member.active ? "main" : "outline"}
        label={membership ? "Renew" : "Start a membership"}
        onPress={() => openSheet(<RenewSheet member={member} />)}
      />
    </Section>
  );
}

function sayHeading(member: Member, today: string): string {
  if (!member.active) return "Deactivated";
  return member.role === "staff"
    ? "Staff"
    : sayMembership(member.membership, today);
}

export function MemberPage({
  route: { params },
}: StaticScreenProps<{ id: string }>): ReactElement {
  const navigation = useNavigation();
  const { today } = useGymClock();
  const query = useServer(api.member, { params }, { staleTime: 0 });
  const label = query.data && sayHeading(query.data, today);
  return (
    <Page
      label={label ?? "Membership and access"}
      title={query.data?.fullName ?? "Member"}
    >
      <Loaded query={query}>
        {(member) => (
          <>
            {member.erased && (
              <EmptyState text="This member's personal data has been erased" />
            )}
            {!member.erased && member.role === "member" && (
              <>
                <MembershipSection member={member} />
                {member.active && <ComingClassesSection memberId={member.id} />}
                <FixedSlotsSection memberId={member.id} />
              </>
            )}
            {!member.erased && <AccessSection member={member} />}
            <RowGroup>
              <Row
                label="History"
                detail="Every change to the balance and the account, and who made it"
                onPress={() => navigation.navigate("MemberHistory", params)}
              />
            </RowGroup>
          </>
        )}
      </Loaded>
    </Page>
  );
}
