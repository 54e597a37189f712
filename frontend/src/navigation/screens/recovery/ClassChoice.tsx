import { t, type GymClass } from "@gym/contract";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { ClassCard } from "../../../components/ClassCard";
import { Icon } from "../../../components/Icon";
import { VStack } from "../../../components/Stacks";
import { EmptyState } from "../../../components/States";
import { joined, sayPlaces } from "../../../utils/phrases";

export function Tick({ checked }: { checked: boolean }): ReactElement {
  return (
    <Icon name={checked ? "checkmark-circle" : "ellipse-outline"} size={24} />
  );
}

type Props = {
  classes: GymClass[];
  chosenId: string | undefined;
  /** The class that the member named, which comes first. */
  wantedId?: string | null;
  /** How many show before "Show all". */
  atFirst: number;
  /** A tap on the chosen class chooses none. */
  onChoose: (gymClass: GymClass | undefined) => void;
};

export function ClassChoice({
  classes,
  chosenId,
  wantedId,
  atFirst,
  onChoose,
}: Props): ReactElement {
  const [all, setAll] = useState(false);
  if (classes.length === 0)
    return <EmptyState text={t("recovery.noClasses")} />;
  const shown = [
    ...classes.filter(({ id }) => id === wantedId),
    ...classes.filter(({ id }) => id !== wantedId),
  ].filter(({ id }, index) => all || index < atFirst || id === chosenId);
  return (
    <>
      <VStack role="radiogroup" aria-label={t("recovery.classToBook")}>
        {shown.map((gymClass) => {
          const checked = gymClass.id === chosenId;
          return (
            <ClassCard
              key={gymClass.id}
              dated
              gymClass={gymClass}
              detail={joined(
                gymClass.id === wantedId && t("grant.theirChoice"),
                sayPlaces(gymClass),
              )}
              checked={checked}
              trailing={<Tick checked={checked} />}
              onPress={() => onChoose(checked ? undefined : gymClass)}
            />
          );
        })}
      </VStack>
      {shown.length < classes.length && (
        <Button
          look="quiet"
          label={t("recovery.showAllClasses", { total: classes.length })}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}
