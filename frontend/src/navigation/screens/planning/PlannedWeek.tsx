import {
  api,
  daysOfWeek,
  sameName,
  t,
  type GymClass,
  type Week,
} from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { confirmFacts } from "../../../components/ConfirmFacts";
import { HStack } from "../../../components/Stacks";
import { EmptyState, Loaded } from "../../../components/States";
import { useCan } from "../../../hooks/useCan";
import { useMe } from "../../../hooks/useMe";
import { useServer } from "../../../hooks/useServer";
import { useClosureOn } from "./ClosedDay";
import { WeekClasses } from "./WeekClasses";

function DraftActions({
  id,
  empty,
}: {
  id: string;
  empty: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const discard = (): void =>
    confirmFacts({
      route: api.dropWeek,
      input: { params: { id } },
      title: t("planning.draft.discardTitle"),
      intro: ({ classes }) =>
        t("planning.draft.discardIntro", { count: classes }),
      action: t("planning.draft.discard"),
      look: "danger",
      onDone: () => t("planning.draft.discarded"),
    });
  return (
    <HStack wrap>
      <Button
        compact
        needsServer
        label={t("planning.publish.title")}
        disabled={empty}
        onPress={() => navigation.navigate("Publish", { id })}
      />
      <Button
        needsServer
        look="quiet"
        label={t("planning.draft.discard")}
        onPress={discard}
      />
    </HStack>
  );
}

type ClassesProps = { monday: string; classes: GymClass[] };

/** A coach's own classes come first, and then everyone else's. */
function CoachClasses({ monday, classes }: ClassesProps): ReactElement {
  const { instructorName, fullName } = useMe();
  const me = instructorName ?? fullName;
  const own = classes.filter(({ instructor }) => sameName(instructor, me));
  const others = classes.filter((gymClass) => !own.includes(gymClass));
  if (own.length === 0) return <WeekClasses {...{ monday, classes }} />;
  const groups = [
    [t("planning.coach.own"), own],
    [t("planning.coach.others"), others],
  ] as const;
  return (
    <>
      {groups.flatMap(([title, group]) =>
        group.length === 0
          ? []
          : [
              <AppText key={title} kind="heading" level={2}>
                {title}
              </AppText>,
              <WeekClasses key={`${title}.`} monday={monday} classes={group} />,
            ],
      )}
    </>
  );
}

export function PlannedWeek({ week }: { week: Week }): ReactElement {
  const query = useServer(api.weekClasses, { params: { id: week.id } });
  const Classes = useCan("planClasses") ? WeekClasses : CoachClasses;
  // A week that is wholly closed has no classes, and is published so that members see why.
  const closed = daysOfWeek(week.startDate).every(useClosureOn());
  const draft = week.status === "draft";
  return (
    <Loaded query={query}>
      {({ items }) => (
        <>
          {draft && (
            <DraftActions id={week.id} empty={items.length === 0 && !closed} />
          )}
          {items.length === 0 && !closed && (
            <EmptyState
              text={t(draft ? "planning.draft.empty" : "planning.week.empty")}
            />
          )}
          <Classes monday={week.startDate} classes={items} />
        </>
      )}
    </Loaded>
  );
}
