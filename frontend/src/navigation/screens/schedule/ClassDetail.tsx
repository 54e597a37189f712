import { sayDay, sayTime, t, type MyClass } from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Callout } from "../../../components/Callout";
import { Figures } from "../../../components/Figures";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { HStack } from "../../../components/Stacks";
import { Loaded } from "../../../components/States";
import { Tag } from "../../../components/Tag";
import { sayPlaces } from "../../../utils/phrases";
import { sayWouldPay } from "../bookings/phrases";
import { useUpcoming } from "../bookings/useUpcoming";
import { AddToCalendar } from "../notices/CalendarControls";
import { AskRecoveryButton } from "../recovery/AskRecoveryButton";
import { FurtherActions, TakeActions } from "./PlaceActions";
import { useMyClass } from "./useMyClass";
import { useProspect } from "./useProspect";

function ClassRows({ gymClass }: { gymClass: MyClass }): ReactElement {
  const { id, instructor, room, status, waiting, booking } = gymClass;
  const entry = useUpcoming().data?.waitlistEntries.find(
    ({ sessionId }) => sessionId === id,
  );
  return (
    <RowGroup>
      {!!instructor && (
        <Row label={t("booking.instructor")} value={instructor} />
      )}
      {!!room && <Row label={t("booking.room")} value={room} />}
      <Row
        label={t("booking.places")}
        value={
          status === "cancelled" ? t("booking.noPlaces") : sayPlaces(gymClass)
        }
      />
      {/* A free place goes to whoever books first, so those who wait beside it are not ahead of anyone. */}
      {waiting > 0 && (gymClass.freePlaces === 0 || entry) && (
        <Row
          label={t("booking.waiting")}
          value={String(waiting)}
          detail={entry && sayWouldPay(entry.paysWith)}
        />
      )}
      {booking && (
        <Row
          label={t("booking.paidWith")}
          value={t(`booking.payment.${booking.paidWith}`)}
        />
      )}
    </RowGroup>
  );
}

type ContentProps = { gymClass: MyClass; creditId: string | undefined };

function Content({ gymClass, creditId }: ContentProps): ReactElement {
  const { open, tag, overlapped: clash } = useProspect()(gymClass);
  const cancelled = gymClass.status === "cancelled";
  return (
    <>
      {(tag ?? clash) && (
        <HStack wrap>
          {tag && <Tag {...tag} />}
          {clash && <Tag label={t("booking.overlaps", clash)} />}
        </HStack>
      )}
      <Callout
        tone={cancelled ? "danger" : "news"}
        text={gymClass.changeNote}
      />
      <Figures
        figures={{
          [t("booking.starts")]: sayTime(gymClass.localTime),
          [t("booking.minutes")]: gymClass.durationMin,
        }}
      />
      {/* Above the details, because the toast that follows a booking covers the foot of the screen. */}
      {open &&
        (gymClass.booking ? (
          <AddToCalendar gymClass={gymClass} />
        ) : (
          <TakeActions gymClass={gymClass} chosenCreditId={creditId} />
        ))}
      {!!gymClass.description && <AppText>{gymClass.description}</AppText>}
      <ClassRows gymClass={gymClass} />
      {open && <FurtherActions gymClass={gymClass} chosenCreditId={creditId} />}
      <AskRecoveryButton gymClass={gymClass} />
    </>
  );
}

/** `creditId` is the make-up that the member came here to spend. */
export function ClassDetail({
  route: { params },
}: StaticScreenProps<{ id: string; creditId?: string }>): ReactElement {
  const query = useMyClass(params.id);
  return (
    <Page
      label={
        query.data
          ? sayDay(query.data.localDate, "weekdayDayMonth")
          : t("booking.schedule")
      }
      title={query.data?.name ?? t("booking.class")}
    >
      <Loaded query={query}>
        {(gymClass) => (
          <Content gymClass={gymClass} creditId={params.creditId} />
        )}
      </Loaded>
    </Page>
  );
}
