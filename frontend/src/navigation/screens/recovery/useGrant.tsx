// What granting a recovery has in common, whether it was asked for in the app or at the desk.
import {
  api,
  creditRange,
  t,
  type DayRange,
  type GrantFacts,
  type GymClass,
  type Member,
} from "@gym/contract";
import { keepPreviousData } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Section } from "../../../components/Section";
import { Loaded } from "../../../components/States";
import { useServer } from "../../../hooks/useServer";
import { ClassChoice } from "./ClassChoice";
import { MemberRecord } from "./MemberRecord";

const CLASSES_AT_FIRST = 3;

interface Choice {
  gymClass?: GymClass;
  queue?: true;
}

export interface Grant {
  member: Member | undefined;
  terms: { sessionId: string | null; queue?: true };
  /** False until the classes are in, and while staff have a question to answer. */
  settled: boolean;
  /** The member's record, and the classes to pick from. */
  panel: ReactElement;
  /** Asks what to do about a picked class that cannot simply be booked. */
  question: ReactElement | undefined;
}

type QuestionProps = {
  text: string;
  /** The class, where the member can still be queued for it. */
  queueFor: GymClass | undefined;
  onAnswer: (choice: Choice) => void;
};

function Question({ text, queueFor, onAnswer }: QuestionProps): ReactElement {
  return (
    <Callout tone="news" text={text}>
      {queueFor && (
        <Button
          compact
          look="outline"
          label={t("grant.queue")}
          onPress={() => onAnswer({ gymClass: queueFor, queue: true })}
        />
      )}
      <Button
        compact
        look="outline"
        label={t("grant.leaveChoice")}
        onPress={() => onAnswer({})}
      />
    </Callout>
  );
}

/** `wantedId` is the class that the member named. It starts picked, unless it is no longer on offer. */
export function useGrant(
  memberId: string,
  range: DayRange,
  wantedId: string | null,
): Grant {
  const query = useServer(
    api.recoveryFacts,
    { params: { id: memberId }, query: range },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  const onOffer = (id: string | null | undefined) =>
    query.data?.classes.find((gymClass) => gymClass.id === id);
  const [choice, choose] = useState<Choice>();
  if (query.data && !choice) choose({ gymClass: onOffer(wantedId) });

  // A class that fills or goes stays picked, so that the grant never quietly becomes a different one.
  const picked = choice?.gymClass;
  const current = onOffer(picked?.id);
  const bookable = current && (current.freePlaces > 0 || choice?.queue);
  const question = picked && !bookable && (
    <Question
      text={t(current ? "grant.classFull" : "grant.classGone", {
        gymClass: picked,
      })}
      queueFor={current?.waitlistEntry ? undefined : current}
      onAnswer={choose}
    />
  );

  const panel = (
    <Loaded query={query}>
      {(record) => (
        <>
          <MemberRecord record={record} />
          <Section label={t("grant.bookThemIn")}>
            <ClassChoice
              classes={record.classes}
              chosenId={picked?.id}
              wantedId={wantedId}
              atFirst={CLASSES_AT_FIRST}
              onChoose={(gymClass) => choose({ gymClass })}
            />
          </Section>
        </>
      )}
    </Loaded>
  );
  return {
    member: query.data?.member,
    terms: { sessionId: picked?.id ?? null, queue: choice?.queue },
    settled: !!choice && !question,
    panel,
    question: question || undefined,
  };
}

/** What will be granted, in the server's own facts. */
export function GrantSummary({
  facts,
}: {
  facts: GrantFacts | null | undefined;
}): ReactElement | null {
  if (!facts) return null;
  const range = creditRange(facts);
  const gymClass = facts.place;
  return (
    <AppText kind="small" aria-live="polite">
      {gymClass
        ? t(gymClass.queued ? "grant.andQueues" : "grant.andBooks", {
            range,
            gymClass,
          })
        : t("grant.summary", { range })}
    </AppText>
  );
}
