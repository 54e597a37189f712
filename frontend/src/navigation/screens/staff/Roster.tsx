import { api, mondayOf, sayWhen, type ReplyOf } from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { confirm, type Choice } from "../../../components/Confirmation";
import { Figures } from "../../../components/Figures";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyBox, Loaded } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useGoBack } from "../../../hooks/useGoBack";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { hasEnded, hasStarted } from "../../../utils/classTimes";
import { joined } from "../../../utils/phrases";
import { BookSomeoneSheet } from "./parts/BookSomeoneSheet";
import { CancelClassSheet, ClassSheet } from "./parts/ClassSheet";

type RosterData = ReplyOf<typeof api.roster>;

const STATUS_WORDS = {
  booked: undefined,
  cancelled: undefined,
  attended: "Attended",
  no_show: "No-show",
};
const SOURCE_WORDS = {
  manual: undefined,
  makeup: undefined,
  fixed: "Fixed slot",
  waitlist: "From the waitlist",
};

function offerForBooking(
  { id, fullName, status, paidWith }: RosterData["bookings"][number],
  started: boolean,
): void {
  const params = { id };
  const noShow = status !== "no_show";
  const mark: Choice = {
    label: noShow ? "Mark as no-show" : "Mark as attended",
    run: () =>
      call(api.markNoShow, { params, body: { noShow } }).then(
        () => "Roster saved",
      ),
  };
  const remove = (refund: boolean): Choice => ({
    label: refund ? "Remove and refund" : "Remove without refund",
    look: refund ? "outline" : "caution",
    run: () =>
      call(api.removeBooking, { params, body: { refund } }).then(
        () => `${fullName} is removed`,
      ),
  });
  const intro = `Paid with a ${paidWith === "credit" ? "make-up" : "session"}. Someone who is removed is told.`;
  confirm({
    title: fullName,
    intro,
    choices: [...(started ? [mark] : []), remove(true), remove(false)],
  });
}

function offerForEntry({
  id,
  fullName,
}: RosterData["waitlistEntries"][number]): void {
  const run = () =>
    call(api.removeWaiting, { params: { id } }).then(
      () => `${fullName} is off the waitlist`,
    );
  confirm({
    title: fullName,
    intro: "Someone who is removed is told.",
    choices: [{ label: "Remove from waitlist", look: "caution", run }],
  });
}

function People({
  session,
  bookings,
  waitlistEntries,
  nowMs,
}: RosterData & { nowMs: number }): ReactElement {
  const started = hasStarted(session, nowMs);
  const hasRoom = session.freePlaces > 0 && !hasEnded(session, nowMs);
  return (
    <>
      <Section label="Booked">
        {bookings.length === 0 ? (
          <EmptyBox text="Nobody is booked" />
        ) : (
          <RowGroup>
            {bookings.map((booking) => (
              <Row
                key={booking.id}
                label={booking.fullName}
                detail={joined(
                  SOURCE_WORDS[booking.source],
                  booking.paidWith === "credit" && "Make-up",
                )}
                value={STATUS_WORDS[booking.status]}
                onPress={() => offerForBooking(booking, started)}
              />
            ))}
          </RowGroup>
        )}
        {hasRoom && (
          <Button
            needsServer
            look="outline"
            label="Book someone"
            onPress={() => openSheet(<BookSomeoneSheet id={session.id} />)}
          />
        )}
      </Section>
      {waitlistEntries.length > 0 && (
        <Section label="Waiting">
          <RowGroup>
            {waitlistEntries.map((entry) => (
              <Row
                key={entry.id}
                label={entry.fullName}
                value={`#${entry.position}`}
                onPress={() => offerForEntry(entry)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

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
              {data.published && <People {...data} nowMs={nowMs} />}
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
