import { t, type GymClass } from "@gym/contract";
import { openSettings } from "expo-linking";
import { useState, type ReactElement } from "react";
import type { Send } from "../../../api/intent";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { confirm } from "../../../components/Confirmation";
import { Row, RowGroup, SwitchRow } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { classCalendar } from "../../../device/classCalendar";
import { useCalendarSync, type CalendarSync } from "./useCalendarSync";
import { useOnline } from "../../../hooks/useServer";
import { useWrite, type Outcome } from "../../../hooks/useWrite";

function useTurnOn(sync: CalendarSync | undefined): {
  turnOn: (send: Send) => Promise<Outcome>;
  hint: ReactElement;
} {
  const [denied, setDenied] = useState(false);
  const turnOn = async (send: Send): Promise<Outcome> => {
    const answer = await sync?.turnOn(send);
    setDenied(answer?.outcome === "denied");
    if (answer?.outcome !== "must_choose")
      return answer?.outcome === "ready"
        ? t("notices.calendarSynced")
        : undefined;
    confirm({
      title: t("notices.chooseCalendar"),
      intro: t("notices.chooseCalendarWhy"),
      keep: t("notices.chooseNoCalendar"),
      choices: answer.choices.map(({ id, title }) => ({
        label: title,
        look: "outline",
        run: (send) =>
          sync?.turnOnWith(id, send).then(() => t("notices.calendarSynced")),
      })),
    });
    return undefined;
  };
  const hint = (
    <Callout tone="neutral" text={denied && t("notices.calendarDenied")}>
      <Button
        compact
        look="outline"
        label={t("notices.openSettings")}
        onPress={() => void openSettings()}
      />
    </Callout>
  );
  return { turnOn, hint };
}

export function CalendarSection(): ReactElement {
  const sync = useCalendarSync();
  const online = useOnline();
  const { turnOn, hint } = useTurnOn(sync);
  const toggle = useWrite(async (on: boolean, send) =>
    on ? turnOn(send) : sync?.turnOff(send),
  );
  return (
    <Section label={t("notices.calendar")}>
      <RowGroup>
        {sync ? (
          <SwitchRow
            label={t("notices.calendarSync")}
            detail={t("notices.calendarSyncDetail")}
            value={toggle.pendingWith ?? sync.on}
            disabled={!online || toggle.pending}
            onChange={toggle.run}
          />
        ) : (
          <Row
            label={t("notices.calendarSync")}
            detail={t("notices.calendarSyncPhoneOnly")}
          />
        )}
      </RowGroup>
      {hint}
    </Section>
  );
}

export function AddToCalendar({
  gymClass,
}: {
  gymClass: GymClass;
}): ReactElement {
  const sync = useCalendarSync();
  const { turnOn, hint } = useTurnOn(sync);
  const add = useWrite(async (_: void, send) => {
    if (classCalendar.kind === "file") return classCalendar.saveFile(gymClass);
    if (sync?.on)
      return sync
        .add(gymClass.id, send)
        .then(() => t("notices.classInCalendar"));
    return confirm({
      title: t("notices.offerSync"),
      intro: t("notices.offerSyncWhy"),
      choices: [{ label: t("notices.turnOn"), run: turnOn }],
    });
  });
  return (
    <>
      <Button
        look="outline"
        label={t("notices.addToCalendar")}
        needsServer={!!sync}
        pending={add.pending}
        onPress={() => add.run()}
      />
      {hint}
    </>
  );
}
