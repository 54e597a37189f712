// Granting a recovery, whether it was asked for in the app or at the desk.
import {
  api,
  grantObjection,
  objectionText,
  sayClass,
  sayDay,
  sayRange,
  sessionsLeft,
  type DayRange,
  type GymClass,
  type Member,
  type RecoveryFacts,
} from "@gym/contract";
import { keepPreviousData } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { Button } from "../../../../components/Button";
import { Callout } from "../../../../components/Callout";
import { ClassCard } from "../../../../components/ClassCard";
import { Figures } from "../../../../components/Figures";
import { Glyph } from "../../../../components/Glyph";
import { Down } from "../../../../components/Layout";
import { Row, RowGroup } from "../../../../components/Rows";
import { Section } from "../../../../components/Section";
import { EmptyBox, Loaded } from "../../../../components/States";
import { Words } from "../../../../components/Words";
import { useGymClock } from "../../../../hooks/useGymClock";
import { useServer } from "../../../../hooks/useServer";
import { joined, sayMembership, sayPlaces } from "../../../../utils/phrases";

const CLASSES_AT_FIRST = 3;

function Facts({
  facts,
  today,
}: {
  facts: RecoveryFacts;
  today: string;
}): ReactElement {
  const { member, lateCancels, noShows, recoveriesGranted, unusedCredits } =
    facts;
  return (
    <>
      <Figures
        figures={{
          Remaining: sessionsLeft(member.membership),
          "Missed, 30\u00a0d": lateCancels + noShows,
          "Granted, 90\u00a0d": recoveriesGranted,
        }}
      />
      <RowGroup>
        <Row
          label="Membership"
          value={sayMembership(member.membership, today)}
        />
        <Row
          label="Last 30 days"
          value={joined(`${lateCancels} late`, `${noShows} no-show`)}
        />
        <Row
          label="Unused make-ups"
          detail={unusedCredits
            .map(({ expiresOn }) => `until ${sayDay(expiresOn)}`)
            .join(", ")}
          value={String(unusedCredits.length)}
        />
      </RowGroup>
    </>
  );
}

type ChoiceProps = {
  classes: GymClass[];
  chosen: GymClass | undefined;
  onChoose: (gymClass: GymClass | undefined) => void;
};

function ClassChoice({ classes, chosen, onChoose }: ChoiceProps): ReactElement {
  const [all, setAll] = useState(false);
  if (classes.length === 0)
    return <EmptyBox text="No published class has room in these dates" />;
  return (
    <>
      <Down role="radiogroup" aria-label="Class to book">
        {classes
          .slice(0, all ? undefined : CLASSES_AT_FIRST)
          .map((gymClass) => {
            const checked = gymClass.id === chosen?.id;
            return (
              <ClassCard
                key={gymClass.id}
                dated
                gymClass={gymClass}
                detail={sayPlaces(gymClass)}
                checked={checked}
                trailing={
                  <Glyph
                    name={checked ? "checkmark-circle" : "ellipse-outline"}
                    size={24}
                  />
                }
                onPress={() => onChoose(checked ? undefined : gymClass)}
              />
            );
          })}
      </Down>
      {!all && classes.length > CLASSES_AT_FIRST && (
        <Button
          look="quiet"
          label={`Show all ${classes.length} classes`}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}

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
    <Words kind="small" aria-live="polite">
      Grants one extra session, for {sayRange(range)}
      {chosen && `, and books ${sayClass(chosen)}`}.
    </Words>
  );
  return {
    member,
    terms: { ...range, sessionId: chosen?.id },
    possible: !!member && !objection && !query.isPlaceholderData,
    panel,
    summary,
  };
}
