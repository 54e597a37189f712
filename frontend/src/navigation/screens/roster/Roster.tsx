import { api, mondayOf, sayWhen } from "@gym/contract";
import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Callout } from "../../../components/Callout";
import { confirm } from "../../../components/Confirmation";
import { Figures } from "../../../components/Figures";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { Loaded } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useGoBack } from "../../../hooks/useGoBack";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { hasEnded } from "../../../utils/classTimes";
import { joined } from "../../../utils/phrases";
import { CancelClassSheet, ClassSheet } from "../planning/ClassSheet";
import { type RosterData, RosterPeople } from "./RosterPeople";

function ClassActions({ session, published }: RosterData): ReactElement {
  const goBack = useGoBack();
  const edit = (): void =>
    openSheet(
      <ClassSheet
        weekId={session.weekId}
        monday={mondayOf(session.localDate)}
        gymClass={session}
        published={published}
      />,
    );
  const drop = (): void => {
    const run = () =>
      call(api.dropClass, { params: { id: session.id } })
        .then(goBack)
        .then(() => "Class dropped");
    confirm({
      title: `Drop ${session.name} from this draft?`,
      choices: [{ label: "Drop class", look: "danger", run }],
    });
  };
  return (
    <RowGroup>
      <Row
        label="Edit class"
        detail={joined(
          session.instructor,
          session.room,
          `${session.durationMin} min`,
        )}
        onPress={edit}
      />
      {published ? (
        <Row
          danger
          label="Cancel this class"
          onPress={() => openSheet(<CancelClassSheet gymClass={session} />)}
        />
      ) : (
        <Row danger label="Drop from the draft" onPress={drop} />
      )}
    </RowGroup>
  );
}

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
