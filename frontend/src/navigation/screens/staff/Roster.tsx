import { api, mondayOf, sayWhen } from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Callout } from "../../../components/Callout";
import { confirm } from "../../../components/Confirmation";
import { Figures } from "../../../components/Figures";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Loaded } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useGoBack } from "../../../hooks/useGoBack";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { hasEnded } from "../../../utils/classTimes";
import { joined } from "../../../utils/phrases";
import { CancelClassSheet, ClassSheet } from "./parts/ClassSheet";
import { type RosterData, RosterPeople } from "./parts/RosterPeople";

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
            <Callout
              text={joined("This class is cancelled", data.session.changeNote)}
            />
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
