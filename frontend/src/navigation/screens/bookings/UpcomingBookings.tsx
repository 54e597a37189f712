import { api, sayClass, type GymClass } from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { ClassCard } from "../../../components/ClassCard";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded } from "../../../components/States";
import { SwipeAction } from "../../../components/SwipeAction";
import { Tag } from "../../../components/Tag";
import { UPCOMING } from "../../../context/deviceSync";
import { useGymClock } from "../../../hooks/useGymClock";
import { useOnline, useServer } from "../../../hooks/useServer";
import { hasStarted } from "../../../utils/classTimes";
import { joined } from "../../../utils/phrases";
import { BOOKING_TAGS } from "../schedule/placeTags";
import { useGiveUpPlace } from "./useGiveUpPlace";

export type Open = ((gymClass: GymClass) => () => void) | undefined;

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

export function UpcomingBookings({ open }: { open: Open }): ReactElement {
  const { nowMs } = useGymClock();
  const { cancel, leave } = useGiveUpPlace();
  return (
    <Loaded query={useServer(api.myBookings, UPCOMING)}>
      {({ items, waitlistEntries }) => (
        <>
          <Section label="Upcoming">
            {items.length === 0 && (
              <EmptyState
                text={
                  open
                    ? "Nothing booked yet. Pick a class on Schedule."
                    : "Nothing booked"
                }
              />
            )}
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
