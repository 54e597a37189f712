// What a member can do about one class that has not started.
import {
  api,
  bestCredit,
  REPEAT_WEEKS,
  t,
  type Credit,
  type MyClass,
} from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { HStack, VStack } from "../../../components/Stacks";
import { Loaded } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useBreakpoints } from "../../../hooks/useBreakpoints";
import { useServer } from "../../../hooks/useServer";
import { joined } from "../../../utils/phrases";
import { useGiveUpPlace } from "../bookings/useGiveUpPlace";
import { sayCreditOrigin } from "../recovery/phrases";
import { BookingObstacle } from "./BookingObstacle";
import { confirmRepeat } from "./confirmRepeat";
import { SwapSheet } from "./SwapSheet";
import { useBookingDays } from "./useBookingDays";
import { useProspect } from "./useProspect";
import { useTakePlace } from "./useTakePlace";
import { useWaitlistTerms } from "./useWaitlistTerms";

type Props = { gymClass: MyClass };
type ChoiceProps = Props & { chosenCreditId: string | undefined };

function Hint({ text }: { text: string }): ReactElement {
  return (
    <AppText kind="small" centered>
      {text}
    </AppText>
  );
}

type TakeProps = Props & { label: string; main: boolean; credit?: Credit };

function TakeButton({
  gymClass,
  label,
  main,
  credit,
}: TakeProps): ReactElement {
  const take = useTakePlace(gymClass, useProspect()(gymClass));
  return (
    <>
      <Button
        needsServer
        look={main ? "main" : "outline"}
        label={label}
        pending={take.pending}
        onPress={() => take.run(credit?.id)}
      />
      {credit && (
        <Hint
          text={joined(
            t("booking.costsNoSession"),
            sayCreditOrigin(credit),
            t("booking.useBy", { day: credit.expiresOn }),
          )}
        />
      )}
    </>
  );
}

/** Book or queue. Where the member came here to spend a make-up, or nothing else can pay, the main button spends it. */
export function TakeActions({
  gymClass,
  chosenCreditId,
}: ChoiceProps): ReactElement {
  const { waitlistEntry, freePlaces, localDate } = gymClass;
  const terms = useWaitlistTerms();
  const day = useBookingDays(localDate)(localDate);
  const balance = useServer(api.balance, {});
  const credits = balance.data?.credits ?? [];
  // Until the make-up is known, a tap on Book would spend a session against the member's wish.
  if (chosenCreditId && !balance.data)
    return <Loaded query={balance}>{() => null}</Loaded>;

  const obstacle = day?.obstacle;
  const credit =
    day?.creditId === null
      ? undefined
      : bestCredit(credits, localDate, chosenCreditId);
  const creditFirst = !!credit && (!!chosenCreditId || !!obstacle);
  const full = freePlaces <= 0;
  const usual = t(full ? "booking.joinWaitlist" : "booking.book");
  const mayTake = !waitlistEntry || !full;
  const button = (label: string, main: boolean, paying?: Credit) => (
    <TakeButton {...{ gymClass, label, main }} credit={paying} />
  );
  const makeUp = t("booking.useMakeUp");

  return (
    <VStack>
      {obstacle && !credit && <BookingObstacle obstacle={obstacle} />}
      {mayTake &&
        (creditFirst ? (
          <>
            {button(chosenCreditId && !obstacle ? usual : makeUp, true, credit)}
            {!obstacle && button(t("booking.useSession"), false)}
          </>
        ) : (
          <>
            {!(waitlistEntry && obstacle) &&
              button(chosenCreditId ? t("booking.useSession") : usual, true)}
            {credit && button(makeUp, false, credit)}
          </>
        ))}
      {full && <Hint text={terms.say(gymClass)} />}
      {waitlistEntry && !full && obstacle && !terms.placeOffered(gymClass) && (
        <Hint text={t("booking.roomButUnpaid")} />
      )}
    </VStack>
  );
}

function RepeatButton({ gymClass }: Props): ReactElement | false {
  const terms = useWaitlistTerms();
  const lastWeek = useServer(api.weeks, { query: {} }).data?.items.at(-1);
  const held = gymClass.booking ?? gymClass.waitlistEntry;
  return (
    !!lastWeek &&
    lastWeek.startDate > gymClass.localDate && (
      <Button
        needsServer
        look="outline"
        label={t(
          held ? "booking.repeat.actionAfter" : "booking.repeat.action",
          {
            weeks: REPEAT_WEEKS,
          },
        )}
        onPress={() => confirmRepeat(gymClass, terms.say())}
      />
    )
  );
}

/** Repeat the class, and swap or give up the place. A member who came to spend a make-up is not offered paid weeks. */
export function FurtherActions({
  gymClass,
  chosenCreditId,
}: ChoiceProps): ReactElement {
  const navigation = useNavigation();
  const { cancel, leave } = useGiveUpPlace();
  const { cramped } = useBreakpoints();
  const Pair = cramped ? VStack : HStack;
  const { booking, waitlistEntry } = gymClass;
  const swap = (bookingId: string): void =>
    openSheet(
      <SwapSheet
        bookingId={bookingId}
        held={gymClass}
        onSwapped={(id) => navigation.navigate("ClassDetail", { id })}
      />,
    );
  return (
    <VStack>
      {booking && (
        <Pair>
          <Button
            grow={!cramped}
            needsServer
            look="outline"
            label={t("booking.swap.short")}
            onPress={() => swap(booking.id)}
          />
          <Button
            grow={!cramped}
            needsServer
            look="caution"
            label={t("booking.cancel.action")}
            onPress={() => cancel(booking.id)}
          />
        </Pair>
      )}
      {waitlistEntry && (
        <Button
          needsServer
          look="caution"
          label={t("booking.leave.action")}
          onPress={() => leave(waitlistEntry.id, gymClass)}
        />
      )}
      {!chosenCreditId && <RepeatButton gymClass={gymClass} />}
    </VStack>
  );
}
