import {
  api,
  day,
  DEFAULT_INSIGHT_WEEKS,
  earlierDay,
  laterDay,
  sayRange,
  t,
  weeksUpTo,
  type DayRange,
  type InsightFigures,
} from "@gym/contract";
import {
  useNavigation,
  type NavigationProp,
  type StaticScreenProps,
} from "@react-navigation/native";
import { keepPreviousData } from "@tanstack/react-query";
import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { DayField } from "../../../components/DayPickers";
import { Figures } from "../../../components/Figures";
import { Page } from "../../../components/Page";
import { Pills } from "../../../components/Pills";
import { HStack, VStack } from "../../../components/Stacks";
import { EmptyState, Loaded } from "../../../components/States";
import { useBreakpoints } from "../../../hooks/useBreakpoints";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { useDeskLayout } from "../../useOwnPanes";
import { useCsvExport } from "../members/useCsvExport";
import {
  Definitions,
  QuietClasses,
  RecoveryFigures,
  UnmetDemand,
} from "./Findings";
import { FullnessChart } from "./FullnessChart";
import { expected, sayNumber, sayShare } from "./phrases";
import { VisitsChart } from "./VisitsChart";

const A_YEAR = 52;
const LENGTHS = [4, DEFAULT_INSIGHT_WEEKS, 26, A_YEAR];
const OTHER_DATES = 0;

/** The last so many weeks, or two dates. */
type Params = { weeks?: string; from?: string; to?: string };

/** Side by side in a wide window. */
function Pair({ children }: { children: ReactNode }): ReactElement {
  const { wide } = useBreakpoints();
  if (!wide) return <>{children}</>;
  return (
    <HStack gap={16} style={styles.pair}>
      {Children.map(children, (child) => (
        <VStack grow>{child}</VStack>
      ))}
    </HStack>
  );
}

function Report({ figures }: { figures: InsightFigures }): ReactElement {
  const { visits, placesFilled, places, lateCancels, noShows } = figures;
  if (figures.classes === 0) return <EmptyState text={t("insights.empty")} />;
  return (
    <>
      <Pair>
        <Figures
          figures={{
            [t("insights.visits")]: sayNumber(visits),
            [t("insights.filled")]: sayShare(placesFilled, places),
          }}
        />
        <Figures
          figures={{
            [t("insights.lateCancels")]: sayShare(
              lateCancels,
              expected(figures),
            ),
            [t("insights.noShows")]: sayShare(noShows, expected(figures)),
          }}
        />
      </Pair>
      <Pair>
        <VisitsChart weeks={figures.weeks} />
        <FullnessChart classes={figures.weeklyClasses} />
      </Pair>
      <Pair>
        <UnmetDemand figures={figures} />
        <QuietClasses figures={figures} />
      </Pair>
      <RecoveryFigures figures={figures} />
      <Definitions figures={figures} />
    </>
  );
}

export function Insights({
  route: { params = {} },
}: StaticScreenProps<Params | undefined>): ReactElement {
  const { setParams } =
    useNavigation<NavigationProp<{ Insights: Params }, "Insights">>();
  const { wide } = useBreakpoints();
  const { today } = useGymClock();
  const [from, to] = [params.from, params.to].map((d) => day.safeParse(d).data);
  const weeks =
    LENGTHS.find((length) => `${length}` === params.weeks) ??
    DEFAULT_INSIGHT_WEEKS;
  const range =
    from && to ? { fromDate: from, toDate: to } : weeksUpTo(today, weeks);
  const query = useServer(
    api.insights,
    { query: range },
    { placeholderData: keepPreviousData },
  );
  const saving = useCsvExport("bookings.csv", api.exportBookings, {
    query: range,
  });

  const show = (chosen: Params): void =>
    setParams({
      weeks: undefined,
      from: undefined,
      to: undefined,
      ...chosen,
    });
  const showDates = ({ fromDate, toDate }: DayRange): void =>
    show({ from: fromDate, to: toDate });
  const exportButton = (
    <Button
      needsServer
      compact={wide}
      look="outline"
      label={t("insights.export")}
      pending={saving.pending}
      onPress={() => saving.run()}
    />
  );
  return (
    <Page
      wide
      tab={useDeskLayout()}
      label={sayRange(range)}
      title={t("tab.insights")}
      actions={wide && exportButton}
    >
      <Pills
        filter
        label={t("insights.range")}
        options={[
          ...LENGTHS.map((length): [number, string] => [
            length,
            length === A_YEAR
              ? t("insights.year")
              : t("insights.weeks", { weeks: length }),
          ]),
          [OTHER_DATES, t("insights.otherDates")],
        ]}
        value={from && to ? OTHER_DATES : weeks}
        onChange={(length) =>
          length === OTHER_DATES
            ? showDates(range)
            : show({ weeks: `${length}` })
        }
      />
      {!!from && !!to && (
        <Pair>
          <DayField
            label={t("insights.from")}
            value={from}
            onChange={(fromDate) =>
              showDates({ fromDate, toDate: laterDay(fromDate, to) })
            }
          />
          <DayField
            label={t("insights.to")}
            value={to}
            error={query.error?.message}
            onChange={(toDate) =>
              showDates({ fromDate: earlierDay(from, toDate), toDate })
            }
          />
        </Pair>
      )}
      <Loaded query={query}>{(figures) => <Report figures={figures} />}</Loaded>
      {!wide && exportButton}
    </Page>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "stretch" } });
