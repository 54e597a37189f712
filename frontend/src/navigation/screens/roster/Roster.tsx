import { api, sayWhen, t, type ClassRoster } from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Callout } from "../../../components/Callout";
import { Figures } from "../../../components/Figures";
import { IconButton } from "../../../components/IconButton";
import { Page } from "../../../components/Page";
import { Loaded } from "../../../components/States";
import { files } from "../../../device/files";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { joined } from "../../../utils/phrases";
import { ClassActions } from "../planning/ClassActions";
import { BookedPeople } from "./BookedPeople";
import { PeopleToRing } from "./PeopleToRing";
import { rosterHtml } from "./rosterHtml";
import { WaitingPeople } from "./WaitingPeople";

function Running({ roster }: { roster: ClassRoster }): ReactElement {
  const { nowMs } = useGymClock();
  const { session, published, bookings, waitlistEntries, wereWaiting } = roster;
  return (
    <>
      <Figures
        figures={{
          [t("roster.booked")]: bookings.length,
          [t("roster.capacity")]: session.capacity,
          [t("booking.waiting")]: waitlistEntries.length + wereWaiting.length,
        }}
      />
      {published && (
        <>
          <BookedPeople roster={roster} nowMs={nowMs} />
          <WaitingPeople roster={roster} />
        </>
      )}
      <ClassActions session={session} published={published} />
    </>
  );
}

export function Roster({
  route: { params },
}: StaticScreenProps<{ id: string }>): ReactElement {
  const query = useServer(api.roster, { params: { id: params.id } });
  const { data } = query;
  return (
    <Page
      label={data ? sayWhen(data.session) : t("roster.title")}
      title={data?.session.name ?? t("booking.class")}
      actions={
        data?.published &&
        files.print && (
          <IconButton
            icon="print-outline"
            label={t("roster.print")}
            onPress={() => void files.print?.(rosterHtml(data))}
          />
        )
      }
    >
      <Loaded query={query}>
        {(roster) =>
          roster.session.status === "cancelled" ? (
            <>
              <Callout
                text={joined(t("roster.cancelled"), roster.session.changeNote)}
              />
              <PeopleToRing roster={roster} />
            </>
          ) : (
            <Running roster={roster} />
          )
        }
      </Loaded>
    </Page>
  );
}
