import { t, type MemberRequest, type RecoveryRequest } from "@gym/contract";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon, type IconName } from "../../../components/Icon";
import { HStack, VStack } from "../../../components/Stacks";
import { Tag } from "../../../components/Tag";
import { sayEarned, sayMiss } from "./phrases";

function Quote({ text }: { text: string }): ReactElement {
  return (
    <AppText kind="detail" color="secondary" style={styles.quote}>
      {text}
    </AppText>
  );
}

function Line({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <HStack top>
      <Icon name={icon} size={18} color="secondary" />
      <AppText kind="detail" style={styles.line}>
        {text}
      </AppText>
    </HStack>
  );
}

type Props<R> = { request: R; forStaff?: boolean };

function RecoveryLines({
  request,
  forStaff,
}: Props<RecoveryRequest>): ReactElement {
  const { session: gymClass, missed, place, answerBy, toDate } = request;
  const pending = request.status === "pending";
  const earned = missed && sayEarned(missed);
  return (
    <>
      {gymClass && place?.session.id !== gymClass.id && (
        <Line
          icon="star-outline"
          text={t(
            gymClass.status === "cancelled"
              ? "request.wantedCancelled"
              : "request.wanted",
            { gymClass },
          )}
        />
      )}
      {missed && <Line icon="time-outline" text={sayMiss(missed)} />}
      {missed && forStaff && pending && (
        <HStack>
          <Tag
            tone={earned ? "danger" : "neutral"}
            label={earned || t("miss.earnedNothing")}
          />
        </HStack>
      )}
      {pending && answerBy !== toDate && (
        <Line
          icon="calendar-outline"
          text={t("request.extended", { day: answerBy })}
        />
      )}
    </>
  );
}

/** What the member asked for and wrote, and what the gym answered. */
export function RequestDetails({
  request,
  forStaff,
}: Props<MemberRequest>): ReactElement | null {
  const { reason } = request;
  const recovery = request.kind === "recovery" ? request : undefined;
  const note = recovery?.note;
  const extended = recovery && recovery.answerBy !== recovery.toDate;
  if (!(reason || note || recovery?.session || recovery?.missed || extended))
    return null;
  return (
    <VStack gap={6}>
      {!!note && (
        <Quote
          text={t(forStaff ? "request.memberWrote" : "request.youWrote", {
            text: note,
          })}
        />
      )}
      {recovery && <RecoveryLines request={recovery} forStaff={forStaff} />}
      {!!reason && <Quote text={t("request.gymWrote", { text: reason })} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  quote: { fontWeight: "400" },
  line: { flex: 1, fontWeight: "500" },
});
