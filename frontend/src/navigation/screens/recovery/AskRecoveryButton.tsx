import {
  api,
  bestCredit,
  daysApart,
  MISSES_COUNTED_DAYS,
  t,
  type MyClass,
} from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { openSheet } from "../../../context/sheets";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer, useServerPages } from "../../../hooks/useServer";
import { RecoverySheet } from "./RecoverySheet";

/** On a class's page: asks for a recovery to spend on a coming class, or for one that makes up for a no-show. */
export function AskRecoveryButton({
  gymClass,
}: {
  gymClass: MyClass;
}): ReactElement | null {
  const navigation = useNavigation();
  const { nowMs, today } = useGymClock();
  const credits = useServer(api.balance, {}).data?.credits ?? [];
  const requests = useServerPages(api.myRecoveries, { query: {} }).data?.items;
  const { id, booking, localDate } = gymClass;

  const waiting = requests?.find(
    ({ status, sessionId, missed }) =>
      status === "pending" &&
      (sessionId === id || (!!booking && missed?.bookingId === booking.id)),
  );
  if (waiting) {
    return (
      <Button
        look="quiet"
        label={t("recovery.seeRequest")}
        onPress={() => navigation.navigate("Recovery", { id: waiting.id })}
      />
    );
  }

  const noShow =
    booking?.status === "no_show" &&
    daysApart(localDate, today) < MISSES_COUNTED_DAYS;
  const canBeWanted =
    !booking &&
    gymClass.status !== "cancelled" &&
    Date.parse(gymClass.startsAt) > nowMs &&
    !bestCredit(credits, localDate);
  if (!noShow && !canBeWanted) return null;
  const start = noShow ? { missedBookingId: booking.id } : { wanted: gymClass };
  return (
    <Button
      needsServer
      look="quiet"
      label={t(noShow ? "recovery.askForMiss" : "recovery.askForClass")}
      onPress={() => openSheet(<RecoverySheet {...start} />)}
    />
  );
}
