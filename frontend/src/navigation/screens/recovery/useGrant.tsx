// Granting a recovery, whether it was asked for in the app or at the desk.
import {
  api,
  grantObjection,
  objectionText,
  sayClass,
  sayRange,
  type DayRange,
  type GymClass,
  type Member,
} from "@gym/contract";
import { keepPreviousData } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { Callout } from "../../../components/Callout";
import { Section } from "../../../components/Section";
import { Loaded } from "../../../components/States";
import { AppText } from "../../../components/AppText";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { Facts, ClassChoice } from "./GrantPanel";

export interface Grant {
  member: Member | undefined;
  terms: DayRange & { sessionId?: string };
  /** False until the facts are in, and while the terms cannot be granted. */
  possible: boolean;
  /** The member's record, and the classes to pick from. */
  panel: ReactElement;
  /** What will be granted, or why it cannot be. */
  summary: ReactElement;
}

export function useGrant(memberId: string, range: DayRange): Grant {
  const { today } = useGymClock();
  const query = useServer(
    api.recoveryFacts,
    { params: { id: memberId }, query: range },
    { placeholderData: keepPreviousData, staleTime: 0, gcTime: 0 },
  );
  const [picked, pick] = useState<GymClass>();
  const member = query.data?.member;
  const chosen = query.data?.classesWithRoom.find(
    ({ id }) => id === picked?.id,
  );
  const objection = member && grantObjection(range, member.membership, today);

  const panel = (
    <Loaded query={query}>
      {(facts) => (
        <>
          <Facts facts={facts} today={today} />
          <Section label="Classes with room · optional">
            <Callout
              text={
                picked &&
                !chosen &&
                `${sayClass(picked)} can no longer be picked. Choose another, or go on without a class.`
              }
            />
            <ClassChoice
              classes={facts.classesWithRoom}
              chosen={chosen}
              onChoose={pick}
            />
          </Section>
        </>
      )}
    </Loaded>
  );
  const summary = objection ? (
    <Callout text={objectionText(objection)} />
  ) : (
    <AppText kind="small" aria-live="polite">
      Grants one extra session, for {sayRange(range)}
      {chosen && `, and books ${sayClass(chosen)}`}.
    </AppText>
  );
  return {
    member,
    terms: { ...range, sessionId: chosen?.id },
    possible: !!member && !objection && !query.isPlaceholderData,
    panel,
    summary,
  };
}
