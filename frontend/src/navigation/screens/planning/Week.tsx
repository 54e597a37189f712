import {
  api,
  day,
  daysOfWeek,
  mondayOf,
  plusDays,
  sayRange,
  t,
  weekRange,
} from "@gym/contract";
import {
  CommonActions,
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { readAhead } from "../../../api/caches";
import { Callout } from "../../../components/Callout";
import { IconButton } from "../../../components/IconButton";
import { Page } from "../../../components/Page";
import { HStack } from "../../../components/Stacks";
import { EmptyState, Loaded } from "../../../components/States";
import { Tag } from "../../../components/Tag";
import { useCan } from "../../../hooks/useCan";
import { useBreakpoints } from "../../../hooks/useBreakpoints";
import { useOpenItemId } from "../../../hooks/useOpenItemId";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { joined } from "../../../utils/phrases";
import { SettingsButton } from "../settings/SettingsButton";
import { Announcements } from "./Announcements";
import { Withdrawal } from "./AnnounceSheet";
import { useClosureOn } from "./ClosedDay";
import { sayLeftOut } from "./consequences";
import { PlannedWeek } from "./PlannedWeek";
import { UnplannedWeek } from "./UnplannedWeek";
import { WeekClasses } from "./WeekClasses";
import { MissingWeek, PublishedUntil, SetUpList } from "./WeekOutlook";
import { WeekTools } from "./WeekTools";

const WIDTH_FOR_ALL_TOOLS = 1240;

/** Staff step through the calendar's weeks, planned or not. A coach sees the published ones, and changes nothing. */
export function Week({
  route,
}: StaticScreenProps<{ from?: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const { today } = useGymClock();
  const { wide } = useBreakpoints();
  const { width } = useWindowDimensions();
  const besideRoster = useOpenItemId() !== undefined;
  const plans = useCan("planClasses");
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const weeks = useServer(api.weeks, { query: { include: "drafts" } });
  const outlook = useServer(api.outlook, {}, { enabled: plans }).data;
  // In the address, so that a reload keeps it.
  const monday = mondayOf(day.safeParse(route.params?.from).data ?? today);
  const week = weeks.data?.items.find(({ startDate }) => startDate === monday);
  const nextId = weeks.data?.items.find(
    ({ startDate }) => startDate > monday,
  )?.id;
  // So that the arrow answers at once.
  useEffect(() => {
    if (nextId) void readAhead(api.weekClasses, { params: { id: nextId } });
  }, [nextId]);
  const closed = daysOfWeek(monday).some(useClosureOn());
  const show = (from: string): void => {
    navigation.dispatch(CommonActions.setParams({ from }));
    setLeftOut([]);
  };
  const status = plans && week && t(`planning.week.${week.status}`);
  const roomy = !besideRoster && width >= WIDTH_FOR_ALL_TOOLS;
  const tools = plans && (
    <WeekTools
      monday={monday}
      week={week}
      buttons={wide ? (roomy ? "all" : "none") : "everyday"}
    />
  );
  const arrows = (
    <>
      <IconButton
        icon="chevron-back"
        label={t("planning.week.earlier")}
        onPress={() => show(plusDays(monday, -7))}
      />
      <IconButton
        icon="chevron-forward"
        label={t("planning.week.later")}
        onPress={() => show(plusDays(monday, 7))}
      />
    </>
  );
  return (
    <Page
      tab
      wide
      label={joined(sayRange(weekRange(monday)), wide && status)}
      title={t("planning.week.title")}
      actions={
        <>
          {wide && arrows}
          {wide ? tools : <SettingsButton />}
        </>
      }
      pinned={
        !wide && (
          <HStack>
            <HStack grow>
              {status && (
                <Tag
                  tone={week.status === "draft" ? "news" : "good"}
                  label={status}
                />
              )}
            </HStack>
            {arrows}
          </HStack>
        )
      }
    >
      {!wide && tools}
      {outlook && <SetUpList {...outlook} />}
      {outlook && !wide && (
        <MissingWeek {...outlook} monday={monday} onShow={show} />
      )}
      <Callout text={sayLeftOut(leftOut)} />
      <Loaded query={weeks}>
        {() => {
          if (week) return <PlannedWeek key={week.id} week={week} />;
          if (monday < mondayOf(today))
            return <EmptyState text={t("planning.week.neverPlanned")} />;
          return plans ? (
            <>
              <UnplannedWeek
                key={monday}
                monday={monday}
                onLeftOut={setLeftOut}
              />
              {closed && <WeekClasses monday={monday} classes={[]} />}
            </>
          ) : (
            <EmptyState text={t("refusal.WEEK_NOT_PUBLISHED")} />
          );
        }}
      </Loaded>
      {outlook && wide && (
        <MissingWeek {...outlook} monday={monday} onShow={show} />
      )}
      {outlook && <PublishedUntil {...outlook} />}
      <Announcements
        actions={plans ? (each) => <Withdrawal {...each} /> : undefined}
      />
    </Page>
  );
}
