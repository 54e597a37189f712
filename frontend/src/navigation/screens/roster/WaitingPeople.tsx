import { api, t, type ClassRoster, type PersonToRing } from "@gym/contract";
import type { ReactElement } from "react";
import { confirm, type Choice } from "../../../components/Confirmation";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { useCan } from "../../../hooks/useCan";
import { useWaitlistTerms } from "../schedule/useWaitlistTerms";
import { useOpenMember } from "./useOpenMember";

type Waiter = PersonToRing & Partial<ClassRoster["waitlistEntries"][number]>;

function bookingIn(
  id: string,
  { memberId, fullName, creditId }: Waiter,
): Choice {
  return {
    label: t("roster.bookIn"),
    run: async (send) => {
      const body = { memberId, withCredit: !!creditId };
      await send(api.bookFor, { params: { id }, body });
      return t("roster.isBooked", { name: fullName });
    },
  };
}

function removal(id: string, name: string): Choice {
  return {
    label: t("roster.removeFromWaitlist"),
    look: "caution",
    run: async (send) => {
      await send(api.removeWaiting, { params: { id } });
      return t("roster.offWaitlist", { name });
    },
  };
}

/** Who waits, or once the class has started, who was still waiting then. */
export function WaitingPeople({
  roster: { session, waitlistEntries, wereWaiting, placesToGive },
}: {
  roster: ClassRoster;
}): ReactElement | null {
  const openMember = useOpenMember();
  const manages = useCan("manageRosters");
  const offered = useWaitlistTerms().placeOffered(session);
  const over = wereWaiting.length > 0;
  const people: Waiter[] = over ? wereWaiting : waitlistEntries;
  if (people.length === 0) return null;

  const row = (person: Waiter, index: number): ReactElement => {
    const { id, memberId, fullName, obstacle } = person;
    const removable = manages && !!id;
    const choices = [
      ...(placesToGive > 0 && !obstacle ? [bookingIn(session.id, person)] : []),
      ...(removable ? [removal(id, fullName)] : []),
      ...(openMember ? [openMember.choice(memberId)] : []),
    ];
    const intro = removable ? t("roster.removedAreTold") : undefined;
    return (
      <Row
        key={memberId}
        label={fullName}
        detail={obstacle}
        value={t("roster.position", { position: index + 1 })}
        onPress={
          choices.length > 0
            ? () => confirm({ title: fullName, intro, choices })
            : undefined
        }
      />
    );
  };

  return (
    <Section
      label={t(over ? "roster.wereWaiting" : "booking.waiting")}
      footnote={
        over || placesToGive === 0
          ? undefined
          : t(offered ? "roster.roomOffered" : "roster.roomButUnpaid")
      }
    >
      <RowGroup>{people.map(row)}</RowGroup>
    </Section>
  );
}
