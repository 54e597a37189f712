import {
  api,
  MINUTE_MS,
  mondayOf,
  plusDays,
  sayRange,
  weekRange,
  type GymClass,
  type Week as GymWeek,
} from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { ClassCard } from "../../../components/ClassCard";
import { ClassesByDay } from "../../../components/ClassesByDay";
import { confirm } from "../../../components/Confirmation";
import { Across, Down } from "../../../components/Layout";
import { Page } from "../../../components/Page";
import { RoundButton } from "../../../components/RoundButton";
import { EmptyBox, Loaded } from "../../../components/States";
import { Tag } from "../../../components/Tag";
import { openSheet } from "../../../context/sheets";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { useWrite } from "../../../hooks/useWrite";
import { ClassSheet } from "./parts/ClassSheet";
import { SettingsButton } from "./parts/SettingsButton";

function Unplanned({
  monday,
  onLeftOut,
}: {
  monday: string;
  onLeftOut: (lines: string[]) => void;
}): ReactElement {
  const navigation = useNavigation();
  const hasTemplate = !!useServer(api.template, {}).data?.items.length;
  const create = useWrite(async (fromTemplate: boolean) => {
    onLeftOut(
      (
        await call(api.createWeek, {
          body: { startDate: monday, fromTemplate },
        })
      ).leftOut,
    );
    return "Draft ready";
  });
  return (
    <Down>
      <EmptyBox
        text={
          hasTemplate
            ? "This week is not planned yet"
            : "Put your regular classes in the template, and each week then takes one tap"
        }
      />
      {hasTemplate && (
        <Button
          needsServer
          label="Build from template"
          pending={create.pendingWith === true}
          onPress={() => create.run(true)}
        />
      )}
      <Button
        look={hasTemplate ? "outline" : "main"}
        label={hasTemplate ? "Edit the template" : "Set up the template"}
        onPress={() => navigation.navigate("Template")}
      />
      <Button
        needsServer
        look="quiet"
        label="Start an empty week"
        pending={create.pendingWith === false}
        onPress={() => create.run(false)}
      />
    </Down>
  );
}

function classTag({ status, waiting }: GymClass): ReactElement | false {
  if (status === "cancelled") return <Tag tone="danger" label="Cancelled" />;
  return waiting > 0 && <Tag label={`${waiting} waiting`} />;
}

function Planned({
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
      <Across>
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
      </Across>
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
            <EmptyBox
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

/** Staff step through the calendar's weeks, planned or not. */
export function Week(): ReactElement {
  const { today } = useGymClock();
  const [shift, setShift] = useState(0);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const weeks = useServer(api.weeks, { query: { include: "drafts" } });
  const monday = plusDays(mondayOf(today), 7 * shift);
  const week = weeks.data?.items.find(({ startDate }) => startDate === monday);
  const step = (by: number) => (): void => {
    setShift(shift + by);
    setLeftOut([]);
  };
  const status =
    week &&
    (week.status === "draft" ? (
      <Tag tone="news" label="Draft: members cannot see it" />
    ) : (
      <Tag tone="good" label="Published" />
    ));
  return (
    <Page
      tab
      label={sayRange(weekRange(monday))}
      title="Week"
      actions={
        <>
          <RoundButton
            glyph="chevron-back"
            label="Earlier week"
            onPress={step(-1)}
          />
          <RoundButton
            glyph="chevron-forward"
            label="Later week"
            onPress={step(1)}
          />
          <SettingsButton />
        </>
      }
      pinned={status}
    >
      <Callout text={leftOut.map((line) => `Left out ${line}.`).join("\n")} />
      <Loaded query={weeks}>
        {() =>
          week ? (
            <Planned week={week} today={today} />
          ) : shift < 0 ? (
            <EmptyBox text="Nothing was planned for this week" />
          ) : (
            <Unplanned monday={monday} onLeftOut={setLeftOut} />
          )
        }
      </Loaded>
    </Page>
  );
}
