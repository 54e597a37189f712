import { api, sayWhen } from "@gym/contract";
import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import type { ReactElement } from "react";
import { Callout } from "../../../components/Callout";
import { Figures } from "../../../components/Figures";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { Loaded } from "../../../components/States";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { hasEnded } from "../../../utils/classTimes";
import { joined } from "../../../utils/phrases";
import { ClassActions } from "../planning/ClassActions";
import { RosterPeople, type RosterData } from "./RosterPeople";

function Cancelled({ session, wereBooked }: RosterData): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <Callout text={joined("This class is cancelled", session.changeNote)} />
      {wereBooked.length > 0 && (
        <Section
          label="Were booked"
          footnote="They were refunded and alerted. A closed phone may hear of it late."
        >
          <RowGroup>
            {wereBooked.map(({ memberId, fullName }) => (
              <Row
                key={memberId}
                label={fullName}
                onPress={() =>
                  navigation.navigate("MemberPage", { id: memberId })
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function Roster({
  route: { params },
}: StaticScreenProps<{ id: string }>): ReactElement {
  const { nowMs } = useGymClock();
  const roster = useServer(
    api.roster,
    { params },
    { refetchInterval: 15_000, staleTime: 0 },
  );
  const session = roster.data?.session;
  return (
    <Page
      label={session ? sayWhen(session) : "Roster"}
      title={session?.name ?? "Class"}
    >
      <Loaded query={roster}>
        {(data) =>
          data.session.status === "cancelled" ? (
            <Cancelled {...data} />
          ) : (
            <>
              <Figures
                figures={{
                  Booked: data.bookings.length,
                  Capacity: data.session.capacity,
                  Waiting: data.waitlistEntries.length,
                }}
              />
              {(!data.published || !hasEnded(data.session, nowMs)) && (
                <ClassActions {...data} />
              )}
              {data.published && <RosterPeople {...data} nowMs={nowMs} />}
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
