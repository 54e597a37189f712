import {
  GRANTS_COUNTED_DAYS,
  MISSES_COUNTED_DAYS,
  sayCount,
  sayDay,
  sessionsLeft,
  type GymClass,
  type RecoveryFacts,
} from "@gym/contract";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { ClassCard } from "../../../components/ClassCard";
import { Figures } from "../../../components/Figures";
import { Icon } from "../../../components/Icon";
import { Row, RowGroup } from "../../../components/Rows";
import { VStack } from "../../../components/Stacks";
import { EmptyState } from "../../../components/States";
import { joined, sayPlaces } from "../../../utils/phrases";
import { sayMembership } from "../membership/phrases";

const CLASSES_AT_FIRST = 3;

export function Facts({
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
          [`Missed, ${MISSES_COUNTED_DAYS}\u00a0d`]: lateCancels + noShows,
          [`Granted, ${GRANTS_COUNTED_DAYS}\u00a0d`]: recoveriesGranted,
        }}
      />
      <RowGroup>
        <Row
          label="Membership"
          value={sayMembership(member.membership, today)}
        />
        <Row
          label={`Last ${MISSES_COUNTED_DAYS} days`}
          detail={joined(
            sayCount(lateCancels, "late cancel"),
            sayCount(noShows, "no-show"),
          )}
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

export function ClassChoice({
  classes,
  chosen,
  onChoose,
}: ChoiceProps): ReactElement {
  const [all, setAll] = useState(false);
  if (classes.length === 0)
    return <EmptyState text="No published class has room in these dates" />;
  return (
    <>
      <VStack role="radiogroup" aria-label="Class to book">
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
                  <Icon
                    name={checked ? "checkmark-circle" : "ellipse-outline"}
                    size={24}
                  />
                }
                onPress={() => onChoose(checked ? undefined : gymClass)}
              />
            );
          })}
      </VStack>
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
