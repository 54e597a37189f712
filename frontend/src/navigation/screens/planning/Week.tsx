import {
  api,
  day,
  mondayOf,
  plusDays,
  sayRange,
  weekRange,
} from "@gym/contract";
import {
  CommonActions,
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Callout } from "../../../components/Callout";
import { Page } from "../../../components/Page";
import { IconButton } from "../../../components/IconButton";
import { EmptyState, Loaded } from "../../../components/States";
import { Tag } from "../../../components/Tag";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { PlannedWeek } from "./PlannedWeek";
import { SettingsButton } from "../settings/SettingsButton";
import { UnplannedWeek } from "./UnplannedWeek";

/** Staff step through the calendar's weeks, planned or not. */
export function Week({
  route,
}: StaticScreenProps<{ from?: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const { today } = useGymClock();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const weeks = useServer(api.weeks, { query: { include: "drafts" } });
  // In the address, so that a reload keeps it.
  const monday = mondayOf(day.safeParse(route.params?.from).data ?? today);
  const week = weeks.data?.items.find(({ startDate }) => startDate === monday);
  const step = (by: number) => (): void => {
    navigation.dispatch(
      CommonActions.setParams({ from: plusDays(monday, 7 * by) }),
    );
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
          <IconButton
            icon="chevron-back"
            label="Earlier week"
            onPress={step(-1)}
          />
          <IconButton
            icon="chevron-forward"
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
            <PlannedWeek week={week} today={today} />
          ) : monday < mondayOf(today) ? (
            <EmptyState text="Nothing was planned for this week" />
          ) : (
            <UnplannedWeek monday={monday} onLeftOut={setLeftOut} />
          )
        }
      </Loaded>
    </Page>
  );
}
