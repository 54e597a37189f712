import { t, type ClassRoster, type PersonToRing } from "@gym/contract";
import type { ReactElement } from "react";
import { Callout } from "../../../components/Callout";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { joined } from "../../../utils/phrases";
import { useOpenMember } from "./useOpenMember";

const unreached = ({ getsAlerts }: PersonToRing): boolean =>
  getsAlerts === false;

type ListProps = { label: string; people: PersonToRing[]; footnote?: string };

function List({ people, ...words }: ListProps): ReactElement | false {
  const openMember = useOpenMember();
  const toRingFirst = [...people].sort(
    (a, b) => Number(unreached(b)) - Number(unreached(a)),
  );
  return (
    people.length > 0 && (
      <Section {...words}>
        <RowGroup>
          {toRingFirst.map((person) => (
            <Row
              key={person.memberId}
              label={person.fullName}
              value={person.phone ?? undefined}
              detail={
                unreached(person)
                  ? joined(
                      t("roster.noAlerts"),
                      !person.phone && t("roster.noPhone"),
                    )
                  : undefined
              }
              onPress={openMember && (() => openMember.open(person.memberId))}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}

/** The people of a cancelled class, with those whom no alert can reach first. */
export function PeopleToRing({
  roster: { wereBooked, wereWaiting },
}: {
  roster: ClassRoster;
}): ReactElement {
  const count = [...wereBooked, ...wereWaiting].filter(unreached).length;
  return (
    <>
      <Callout tone="news" text={count > 0 && t("roster.toRing", { count })} />
      <List
        label={t("roster.wereBooked")}
        people={wereBooked}
        footnote={t("roster.refundedAndAlerted")}
      />
      <List label={t("roster.wereWaiting")} people={wereWaiting} />
    </>
  );
}
