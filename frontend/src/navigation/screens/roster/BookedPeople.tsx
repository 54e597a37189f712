import {
  api,
  CHECK_IN_MINUTES,
  MINUTE_MS,
  t,
  type ClassRoster,
} from "@gym/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { confirm, type Choice } from "../../../components/Confirmation";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { HStack } from "../../../components/Stacks";
import { EmptyState } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useCan } from "../../../hooks/useCan";
import { hasStarted } from "../../../utils/classTimes";
import { joined } from "../../../utils/phrases";
import { AttendanceMarks } from "./AttendanceMarks";
import { BookSomeoneSheet } from "./BookSomeoneSheet";
import { useOpenMember } from "./useOpenMember";

type Booked = ClassRoster["bookings"][number];

function removals({ id, fullName: name, paidWith }: Booked): Choice[] {
  const remove = (label: string, refund: boolean): Choice => ({
    label,
    look: refund ? "outline" : "caution",
    run: async (send) => {
      await send(api.removeBooking, { params: { id }, body: { refund } });
      return t("roster.removed", { name });
    },
  });
  return paidWith === "plan"
    ? [remove(t("roster.remove"), true)]
    : [
        remove(t("roster.removeAndRefund"), true),
        remove(t("roster.removeWithoutRefund"), false),
      ];
}

function clearing({ id }: Booked): Choice {
  return {
    label: t("roster.clearMark"),
    look: "outline",
    run: async (send) => {
      await send(api.markAttendance, { params: { id }, body: { mark: null } });
    },
  };
}

function PersonRow({ booking }: { booking: Booked }): ReactElement {
  const openMember = useOpenMember();
  const manages = useCan("manageRosters");
  const { memberId, fullName, source, paidWith, mark } = booking;
  const choices: Choice[] = [
    ...(mark ? [clearing(booking)] : []),
    ...(manages ? removals(booking) : []),
    ...(openMember ? [openMember.choice(memberId)] : []),
  ];
  const intro =
    paidWith && `${t(`roster.paid.${paidWith}`)} ${t("roster.removedAreTold")}`;
  return (
    <Row
      label={fullName}
      detail={joined(
        (source === "fixed" || source === "waitlist") &&
          t(`roster.source.${source}`),
        paidWith === "credit" && t("booking.tag.makeUp"),
      )}
      onPress={
        choices.length > 0
          ? () => confirm({ title: fullName, intro, choices })
          : undefined
      }
    />
  );
}

type Props = { roster: ClassRoster; nowMs: number };

export function BookedPeople({ roster, nowMs }: Props): ReactElement {
  const { session, bookings, placesToGive } = roster;
  const started = hasStarted(session, nowMs);
  const checkingIn = hasStarted(session, nowMs + CHECK_IN_MINUTES * MINUTE_MS);
  const queues = useCan("manageRosters") && !started && placesToGive === 0;
  const counting = checkingIn && bookings.length > 0;
  const here = bookings.filter(({ mark }) => mark === "here").length;
  return (
    <Section
      label={t("roster.booked")}
      aside={
        counting
          ? t("roster.hereCount", { here, booked: bookings.length })
          : undefined
      }
      footnote={counting ? t("roster.unmarked") : undefined}
    >
      {bookings.length === 0 ? (
        <EmptyState text={t("roster.nobody")} />
      ) : (
        <RowGroup>
          {bookings.map((booking) => (
            <HStack key={booking.id} wrap gap={0}>
              <View style={styles.name}>
                <PersonRow booking={booking} />
              </View>
              {checkingIn && (
                <View style={styles.marks}>
                  <AttendanceMarks booking={booking} started={started} />
                </View>
              )}
            </HStack>
          ))}
        </RowGroup>
      )}
      {(placesToGive > 0 || queues) && (
        <Button
          needsServer
          look="outline"
          label={t(queues ? "roster.addToWaitlist" : "roster.bookSomeone")}
          onPress={() =>
            openSheet(<BookSomeoneSheet id={session.id} queues={queues} />)
          }
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // The marks drop under the name where the two do not fit side by side.
  name: { flexGrow: 1, flexBasis: 170 },
  marks: { marginLeft: "auto", paddingHorizontal: 8, paddingVertical: 4 },
});
