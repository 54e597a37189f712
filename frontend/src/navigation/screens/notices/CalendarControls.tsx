import type { GymClass } from "@gym/contract";
import { openSettings } from "expo-linking";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { confirm } from "../../../components/Confirmation";
import { Row, RowGroup, SwitchRow } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { classCalendar } from "../../../device/classCalendar";
import { useCalendarSync, type CalendarSync } from "./useCalendarSync";
import { useOnline } from "../../../hooks/useServer";
import { useWrite, type Outcome } from "../../../hooks/useWrite";

const SYNCED = "Your classes are in your calendar";

function useTurnOn(sync: CalendarSync | undefined): {
  turnOn: () => Promise<Outcome>;
  hint: ReactElement;
} {
  const [denied, setDenied] = useState(false);
  const turnOn = async (): Promise<Outcome> => {
    const answer = await sync?.turnOn();
    setDenied(answer?.outcome === "denied");
    if (answer?.outcome !== "must_choose")
      return answer?.outcome === "ready" ? SYNCED : undefined;
    confirm({
      title: "Choose a calendar",
      intro:
        "This iPhone has no calendar that stays on the phone. Classes added to one of these sync to its account.",
      keep: "Do not add my classes",
      choices: answer.choices.map(({ id, title }) => ({
        label: title,
        look: "outline",
        run: () => sync?.turnOnWith(id).then(() => SYNCED),
      })),
    });
    return undefined;
  };
  const hint = (
    <Callout
      tone="neutral"
      text={
        denied &&
        "Calendar access is off. Allow it in your phone's settings, then try again."
      }
    >
      <Button
        compact
        look="outline"
        label="Open settings"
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
  const toggle = useWrite(async (on: boolean) =>
    on ? turnOn() : sync?.turnOff(),
  );
  return (
    <Section label="Calendar">
      <RowGroup>
        {sync ? (
          <SwitchRow
            label="Calendar sync"
            detail="Keeps your classes in a calendar on this phone"
            value={toggle.pendingWith ?? sync.on}
            disabled={!online || toggle.pending}
            onChange={toggle.run}
          />
        ) : (
          <Row
            label="Calendar sync"
            detail="Only in the phone app. Here, a booked class has Add to calendar."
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
  const add = useWrite(async () => {
    if (classCalendar.kind === "file") return classCalendar.saveFile(gymClass);
    if (sync?.on)
      return sync.add(gymClass.id).then(() => "This class is in your calendar");
    return confirm({
      title: "Turn on calendar sync?",
      intro:
        "Your booked classes go into a calendar on this phone, and move or go when they do.",
      choices: [{ label: "Turn on", run: turnOn }],
    });
  });
  return (
    <>
      <Button
        look="outline"
        label="Add to calendar"
        needsServer={!!sync}
        pending={add.pending}
        onPress={() => add.run()}
      />
      {hint}
    </>
  );
}
