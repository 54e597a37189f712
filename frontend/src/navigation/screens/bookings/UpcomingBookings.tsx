import { t, type GymClass } from "@gym/contract";
import { lazy, Suspense, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { ClassCard } from "../../../components/ClassCard";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded, Loading } from "../../../components/States";
import { Tag } from "../../../components/Tag";
import { useGymClock } from "../../../hooks/useGymClock";
import { useOnline } from "../../../hooks/useServer";
import { hasStarted } from "../../../utils/classTimes";
import { joined } from "../../../utils/phrases";
import { bookingTag } from "../schedule/placeTags";
import { useWaitlistTerms } from "../schedule/useWaitlistTerms";
import { sayWouldPay } from "./phrases";
import type { SwipeProps } from "./SwipeAction";
import { useGiveUpPlace } from "./useGiveUpPlace";
import { useUpcoming, type Upcoming } from "./useUpcoming";

const Unswipeable = ({ children }: SwipeProps): ReactElement =>
  children((press) => press);

// The gesture libraries are too large for the first screen's download. If they cannot be fetched, each row still has its button.
const SwipeAction = lazy(() =>
  import("./SwipeAction").then(
    (module) => ({ default: module.SwipeAction }),
    () => ({ default: Unswipeable }),
  ),
);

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
      spoken={t("booking.actionFor", { action: label, gymClass })}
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

type ListProps = Upcoming & { open: Open };

function Bookings({ items, open }: ListProps): ReactElement {
  const { nowMs } = useGymClock();
  const { cancel } = useGiveUpPlace();
  return (
    <Section label={t("booking.upcoming")}>
      {items.length === 0 && (
        <EmptyState
          text={t(open ? "booking.noneUpcomingYet" : "booking.noneUpcoming")}
        />
      )}
      {[...items].reverse().map(({ id, status, paidWith, session }) => {
        const detail = joined(
          session.room || session.instructor,
          paidWith === "credit" && t("booking.tag.makeUp"),
          session.status === "changed" && t("booking.tag.changed"),
        );
        return status === "booked" && !hasStarted(session, nowMs) ? (
          <HeldCard
            key={id}
            gymClass={session}
            detail={detail}
            label={t("booking.cancel.short")}
            onGiveUp={() => cancel(id)}
            open={open}
          />
        ) : (
          <ClassCard
            key={id}
            dated
            gymClass={session}
            detail={detail}
            trailing={<Tag {...bookingTag(status)} />}
            onPress={open?.(session)}
          />
        );
      })}
    </Section>
  );
}

function Waitlists({ waitlistEntries, open }: ListProps): ReactElement {
  const { leave } = useGiveUpPlace();
  const terms = useWaitlistTerms();
  return (
    <Section label={t("booking.waitlists")} footnote={terms.say()}>
      {waitlistEntries.map(({ id, position, paysWith, session }) => (
        <HeldCard
          key={id}
          gymClass={session}
          detail={joined(
            terms.placeOffered(session)
              ? t("booking.tag.placeFree")
              : t("booking.tag.waitlisted", { position }),
            sayWouldPay(paysWith),
          )}
          label={t("booking.leave.short")}
          onGiveUp={() => leave(id, session)}
          open={open}
        />
      ))}
    </Section>
  );
}

export function UpcomingBookings({ open }: { open: Open }): ReactElement {
  const upcoming = useUpcoming();
  // No row is drawn until it can be swiped, because wrapping one later would remount it under the finger.
  return (
    <Suspense fallback={<Loading />}>
      <Loaded query={upcoming}>
        {(held) => (
          <>
            <Bookings {...held} open={open} />
            {held.waitlistEntries.length > 0 && (
              <Waitlists {...held} open={open} />
            )}
          </>
        )}
      </Loaded>
    </Suspense>
  );
}
