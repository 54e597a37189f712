import {
  api,
  MINUTE_MS,
  mondayOf,
  type GymClass,
  type Week as GymWeek,
} from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { ClassCard } from "../../../components/ClassCard";
import { ClassesByDay } from "../../../components/ClassesByDay";
import { confirm } from "../../../components/Confirmation";
import { HStack } from "../../../components/Stacks";
import { EmptyState, Loaded } from "../../../components/States";
import { Tag } from "../../../components/Tag";
import { openSheet } from "../../../context/sheets";
import { useServer } from "../../../hooks/useServer";
import { ClassSheet } from "./ClassSheet";

function classTag({ status, waiting }: GymClass): ReactElement | false {
  if (status === "cancelled") return <Tag tone="danger" label="Cancelled" />;
  return waiting > 0 && <Tag label={`${waiting} waiting`} />;
}

export function PlannedWeek({
  week,
  today,
}: {
  week: GymWeek;
  today: string;
}): ReactElement {
  const navigation = useNavigation();
  const [showsEarlier, setShowsEarlier] = useState(false);
  const params = { id: week.id };
  const classes = useServer(
    api.weekClasses,
    { params },
    { refetchInterval: MINUTE_MS },
  );
  const draft = week.status === "draft";
  const all = classes.data?.items ?? [];
  const shown =
    showsEarlier || mondayOf(today) !== week.startDate
      ? all
      : all.filter(({ localDate }) => localDate >= today);

  const drop = () =>
    call(api.dropWeek, { params }).then(() => "Draft discarded");
  const discard = (): void =>
    confirm({
      title: "Discard this draft?",
      intro: "Its classes are deleted. The template stays.",
      choices: [{ label: "Discard draft", look: "danger", run: drop }],
    });
  return (
    <>
      <HStack>
        <Button
          grow
          compact
          needsServer
          look="outline"
          label="Add class"
          onPress={() =>
            openSheet(
              <ClassSheet
                weekId={week.id}
                monday={week.startDate}
                published={!draft}
              />,
            )
          }
        />
        {draft && (
          <Button
            grow
            compact
            needsServer
            label="Publish"
            disabled={all.length === 0}
            onPress={() => navigation.navigate("Publish", params)}
          />
        )}
      </HStack>
      {shown.length < all.length && (
        <Button
          look="quiet"
          label="Show earlier days"
          onPress={() => setShowsEarlier(true)}
        />
      )}
      <Loaded query={classes}>
        {() =>
          all.length === 0 ? (
            <EmptyState
              text={
                draft
                  ? "No classes yet. Add some, or discard this draft and build it from the template."
                  : "No classes in this week"
              }
            />
          ) : (
            <ClassesByDay classes={shown}>
              {(gymClass) => (
                <ClassCard
                  gymClass={gymClass}
                  trailing={classTag(gymClass)}
                  onPress={() =>
                    navigation.navigate("Roster", { id: gymClass.id })
                  }
                />
              )}
            </ClassesByDay>
          )
        }
      </Loaded>
      {draft && (
        <Button
          needsServer
          look="quiet"
          label="Discard draft"
          onPress={discard}
        />
      )}
    </>
  );
}
