import { api, type ReplyOf } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { confirm, type Choice } from "../../../components/Confirmation";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyState } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { hasEnded, hasStarted } from "../../../utils/classTimes";
import { joined } from "../../../utils/phrases";
import { BookSomeoneSheet } from "./BookSomeoneSheet";

export type RosterData = ReplyOf<typeof api.roster>;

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
  openMember: Choice,
): void {
  const params = { id };
  const noShow = status !== "no_show";
  const mark: Choice = {
    label: noShow ? "Mark as no-show" : "Mark as attended",
    run: () =>
      call(api.markNoShow, { params, body: { noShow } }).then(
        () => `${fullName} is marked as ${noShow ? "a no-show" : "attended"}`,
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
  const intro = `Paid with a ${paidWith === "credit" ? "make-up" : paidWith}. Someone who is removed is told.`;
  confirm({
    title: fullName,
    intro,
    choices: [
      ...(started ? [mark] : []),
      remove(true),
      remove(false),
      openMember,
    ],
  });
}

function offerForEntry(
  { id, fullName }: RosterData["waitlistEntries"][number],
  openMember: Choice,
): void {
  const run = () =>
    call(api.removeWaiting, { params: { id } }).then(
      () => `${fullName} is off the waitlist`,
    );
  confirm({
    title: fullName,
    intro: "Someone who is removed is told.",
    choices: [
      { label: "Remove from waitlist", look: "caution", run },
      openMember,
    ],
  });
}

export function RosterPeople({
  session,
  bookings,
  waitlistEntries,
  nowMs,
}: RosterData & { nowMs: number }): ReactElement {
  const navigation = useNavigation();
  const openMember = ({ memberId }: { memberId: string }): Choice => ({
    label: "Open member",
    look: "outline",
    run: () => navigation.navigate("MemberPage", { id: memberId }),
  });
  const started = hasStarted(session, nowMs);
  const hasRoom = session.freePlaces > 0 && !hasEnded(session, nowMs);
  return (
    <>
      <Section label="Booked">
        {bookings.length === 0 ? (
          <EmptyState text="Nobody is booked" />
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
                onPress={() =>
                  offerForBooking(booking, started, openMember(booking))
                }
              />
            ))}
          </RowGroup>
        )}
        {hasRoom && (
          <Button
            needsServer
            look="outline"
            label="Book someone"
            onPress={() =>
              openSheet(
                <BookSomeoneSheet
                  id={session.id}
                  bookedIds={bookings.map(({ memberId }) => memberId)}
                />,
              )
            }
          />
        )}
      </Section>
      {waitlistEntries.length > 0 && (
        <Section
          label="Waiting"
          footnote={
            hasRoom
              ? "There is room, but they have no session or membership for this day. They are booked as soon as they do."
              : undefined
          }
        >
          <RowGroup>
            {waitlistEntries.map((entry) => (
              <Row
                key={entry.id}
                label={entry.fullName}
                value={`#${entry.position}`}
                onPress={() => offerForEntry(entry, openMember(entry))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
