import { api, sayClass, type GymClass } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { ClassCard } from "../../../components/ClassCard";
import { Page } from "../../../components/Page";
import { RoundButton } from "../../../components/RoundButton";
import { Section } from "../../../components/Section";
import { EmptyBox, Loaded, ShowMore } from "../../../components/States";
import { SwipeAction } from "../../../components/SwipeAction";
import { Tag } from "../../../components/Tag";
import { UPCOMING } from "../../../context/deviceSync";
import { useGymClock } from "../../../hooks/useGymClock";
import { useOnline, useServer, useServerPages } from "../../../hooks/useServer";
import { hasStarted } from "../../../utils/classTimes";
import { joined } from "../../../utils/phrases";
import { BOOKING_TAGS } from "./parts/standing";
import { useGiveUpPlace } from "./parts/useGiveUpPlace";

type Open = ((gymClass: GymClass) => () => void) | undefined;

type HeldProps = {
  gymClass: GymClass;
  detail: string;
  label: string;
  onGiveUp: () => void;
  open: Open;
};

function HeldCard({
  gymClass,
  detail,
  label,
  onGiveUp,
  open,
}: HeldProps): ReactElement {
  const button = (
    <Button
      compact
      needsServer
      look="outline"
      label={label}
      spoken={`${label} ${sayClass(gymClass)}`}
      onPress={onGiveUp}
    />
  );
  return (
    <SwipeAction label={label} enabled={useOnline()} onSwipe={onGiveUp}>
      {(unlessSwiping) => (
        <ClassCard
          dated
          gymClass={gymClass}
          detail={detail}
          trailing={button}
          onPress={open && unlessSwiping(open(gymClass))}
        />
      )}
    </SwipeAction>
  );
}

function Upcoming({ open }: { open: Open }): ReactElement {
  const { nowMs } = useGymClock();
  const { cancel, leave } = useGiveUpPlace();
  return (
    <Loaded query={useServer(api.myBookings, UPCOMING)}>
      {({ items, waitlistEntries }) => (
        <>
          <Section label="Upcoming">
            {items.length === 0 && <EmptyBox text="Nothing booked yet" />}
            {[...items].reverse().map(({ session, ...booking }) => {
              const detail = joined(
                session.room || session.instructor,
                booking.paidWith === "credit" && "Make-up",
                session.status === "changed" && "Changed",
              );
              return booking.status === "booked" &&
                !hasStarted(session, nowMs) ? (
                <HeldCard
                  key={booking.id}
                  gymClass={session}
                  detail={detail}
                  label="Cancel"
                  onGiveUp={() => cancel(booking, session)}
                  open={open}
                />
              ) : (
                <ClassCard
                  key={booking.id}
                  dated
                  gymClass={session}
                  detail={detail}
                  trailing={<Tag {...BOOKING_TAGS[booking.status]} />}
                  onPress={open?.(session)}
                />
              );
            })}
          </Section>
          {waitlistEntries.length > 0 && (
            <Section label="Waitlists">
              {waitlistEntries.map(({ id, position, session }) => (
                <HeldCard
                  key={id}
                  gymClass={session}
                  detail={`Waitlisted #${position}`}
                  label="Leave"
                  onGiveUp={() => leave(id, session)}
                  open={open}
                />
              ))}
            </Section>
          )}
        </>
      )}
    </Loaded>
  );
}

export function MyBookings(): ReactElement {
  const navigation = useNavigation();
  const past = useServerPages(api.myBookings, {
    query: { when: "past", limit: 20 },
  });
  const open: Open =
    ({ id }) =>
    () =>
      navigation.navigate("ClassDetail", { id });
  return (
    <Page
      tab
      label="Your classes"
      title="My Bookings"
      actions={
        <RoundButton
          glyph="notifications-outline"
          label="Alerts"
          onPress={() => navigation.navigate("Alerts")}
        />
      }
    >
      <Upcoming open={open} />
      <Section label="Past">
        <Loaded query={past}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyBox text="The classes that you attend will show here" />
            ) : (
              items.map(({ id, status, session }) => (
                <ClassCard
                  key={id}
                  dated
                  gymClass={session}
                  detail={session.instructor}
                  trailing={<Tag {...BOOKING_TAGS[status]} />}
                  onPress={open(session)}
                />
              ))
            )
          }
        </Loaded>
        <ShowMore pages={past} />
      </Section>
    </Page>
  );
}

/** What is left of My Bookings while the app is too old to use. */
export function BookingsOnly(): ReactElement {
  return (
    <Page label="Update the app to book" title="My Bookings">
      <Upcoming open={undefined} />
    </Page>
  );
}
