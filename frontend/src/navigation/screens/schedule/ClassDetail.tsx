import { api, bestCredit, sayDay, type MyClass } from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Figures } from "../../../components/Figures";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { VStack } from "../../../components/Stacks";
import { Loaded } from "../../../components/States";
import { Tag } from "../../../components/Tag";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { hasStarted } from "../../../utils/classTimes";
import { joined, sayPlaces } from "../../../utils/phrases";
import { useGiveUpPlace } from "../bookings/useGiveUpPlace";
import { AddToCalendar } from "../notices/CalendarControls";
import { sayCreditOrigin } from "../recovery/phrases";
import { BookingObstacle } from "./BookingObstacle";
import { placeTag } from "./placeTags";
import { useMyClass } from "./useMyClass";
import { useTakePlace } from "./useTakePlace";

function Actions({ gymClass }: { gymClass: MyClass }): ReactElement {
  const { booking, waitlistEntry, freePlaces, localDate } = gymClass;
  const { cancel, leave } = useGiveUpPlace();
  const take = useTakePlace(gymClass);
  const takeWithCredit = useTakePlace(gymClass);
  const balance = useServer(api.balance, {}).data;
  const credit = balance && bestCredit(balance.credits, localDate);

  if (booking) {
    return (
      <VStack>
        <AddToCalendar gymClass={gymClass} />
        <Button
          needsServer
          look="caution"
          label="Cancel booking"
          onPress={() => cancel(booking, gymClass)}
        />
      </VStack>
    );
  }
  const onlyCredit = !!credit && balance.remaining === 0;
  return (
    <VStack>
      {balance && <BookingObstacle balance={balance} />}
      {waitlistEntry && freePlaces > 0 && (
        <AppText kind="small">
          There is room. You are booked as soon as you have a session and a
          membership for this day.
        </AppText>
      )}
      {!waitlistEntry && !onlyCredit && (
        <Button
          needsServer
          label={freePlaces > 0 ? "Book" : "Join waitlist"}
          pending={take.pending}
          onPress={() => take.run(undefined)}
        />
      )}
      {credit && (!waitlistEntry || freePlaces > 0) && (
        <>
          <Button
            needsServer
            look={onlyCredit ? "main" : "outline"}
            label="Use make-up"
            pending={takeWithCredit.pending}
            onPress={() => takeWithCredit.run(credit.id)}
          />
          <AppText kind="small" centered>
            {joined(
              sayCreditOrigin(credit),
              `use by ${sayDay(credit.expiresOn)}`,
            )}
          </AppText>
        </>
      )}
      {waitlistEntry && (
        <Button
          needsServer
          look="caution"
          label="Leave waitlist"
          onPress={() => leave(waitlistEntry.id, gymClass)}
        />
      )}
    </VStack>
  );
}

export function ClassDetail({
  route,
}: StaticScreenProps<{ id: string }>): ReactElement {
  const query = useMyClass(route.params.id);
  const { nowMs } = useGymClock();
  return (
    <Page
      label={
        query.data
          ? sayDay(query.data.localDate, "weekdayDayMonth")
          : "Schedule"
      }
      title={query.data?.name ?? "Class"}
    >
      <Loaded query={query}>
        {(gymClass) => {
          const tag = placeTag(gymClass, nowMs);
          const cancelled = gymClass.status === "cancelled";
          return (
            <>
              {tag && <Tag {...tag} />}
              <Callout
                tone={cancelled ? "danger" : "news"}
                text={gymClass.changeNote}
              />
              <Figures
                figures={{
                  Starts: gymClass.localTime,
                  Minutes: gymClass.durationMin,
                }}
              />
              {!!gymClass.description && (
                <AppText>{gymClass.description}</AppText>
              )}
              <RowGroup>
                {!!gymClass.instructor && (
                  <Row label="Instructor" value={gymClass.instructor} />
                )}
                {!!gymClass.room && <Row label="Room" value={gymClass.room} />}
                <Row
                  label="Places"
                  value={cancelled ? "None" : sayPlaces(gymClass)}
                />
                {gymClass.waiting > 0 && (
                  <Row label="Waiting" value={String(gymClass.waiting)} />
                )}
                {gymClass.booking && (
                  <Row
                    label="Paid with"
                    value={`A ${gymClass.booking.paidWith === "credit" ? "make-up" : gymClass.booking.paidWith}`}
                  />
                )}
              </RowGroup>
              {!cancelled && !hasStarted(gymClass, nowMs) && (
                <Actions gymClass={gymClass} />
              )}
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}
