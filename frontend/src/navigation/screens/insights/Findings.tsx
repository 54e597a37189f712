import { t, type InsightFigures } from "@gym/contract";
import type { ReactElement } from "react";
import { Figures } from "../../../components/Figures";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyState } from "../../../components/States";
import { expected, sayNumber, sayPlacesTaken, sayWeeklyClass } from "./phrases";

const CLASSES_LISTED = 5;

type Props = { figures: InsightFigures };

export function UnmetDemand({ figures }: Props): ReactElement {
  const wanted = figures.weeklyClasses
    .filter(({ leftWaiting }) => leftWaiting > 0)
    .sort((a, b) => b.leftWaiting - a.leftWaiting)
    .slice(0, CLASSES_LISTED);
  return (
    <Section
      label={t("insights.unmet")}
      aside={t("insights.unmetTotal", {
        people: sayNumber(figures.leftWaiting),
      })}
    >
      {wanted.length === 0 ? (
        <EmptyState text={t("insights.noUnmet")} />
      ) : (
        <RowGroup>
          {wanted.map((one, index) => (
            <Row
              key={index}
              label={sayWeeklyClass(one)}
              detail={t("insights.timesFull", {
                full: one.fullClasses,
                classes: one.classes,
                people: one.leftWaiting,
              })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function QuietClasses({ figures }: Props): ReactElement | null {
  const quiet = figures.weeklyClasses
    .filter(({ placesFilled, places }) => placesFilled < places)
    .sort((a, b) => a.placesFilled / a.places - b.placesFilled / b.places)
    .slice(0, CLASSES_LISTED);
  if (quiet.length === 0) return null;
  return (
    <Section label={t("insights.quiet")}>
      <RowGroup>
        {quiet.map((one, index) => (
          <Row
            key={index}
            label={sayWeeklyClass(one)}
            detail={sayPlacesTaken(one)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function RecoveryFigures({
  figures: { recoveries },
}: Props): ReactElement {
  return (
    <Section label={t("insights.recoveries")}>
      <Figures
        figures={{
          [t("insights.asked")]: recoveries.asked,
          [t("insights.granted")]: recoveries.granted,
          [t("insights.used")]: recoveries.used,
        }}
      />
    </Section>
  );
}

export function Definitions({ figures }: Props): ReactElement {
  const outOf = (part: number, whole = expected(figures)) => ({
    part: sayNumber(part),
    whole: sayNumber(whole),
  });
  const definitions = [
    [t("insights.visits"), t("insights.define.visits")],
    [
      t("insights.filled"),
      t("insights.define.filled", outOf(figures.placesFilled, figures.places)),
    ],
    [
      t("insights.lateCancels"),
      t("insights.define.lateCancels", outOf(figures.lateCancels)),
    ],
    [
      t("insights.noShows"),
      t("insights.define.noShows", outOf(figures.noShows)),
    ],
    [t("insights.leftWaiting"), t("insights.define.leftWaiting")],
    [t("insights.recoveries"), t("insights.define.recoveries")],
  ] as const;
  return (
    <Section label={t("insights.definitions")} footnote={t("insights.soFar")}>
      <RowGroup>
        {definitions.map(([label, detail]) => (
          <Row key={label} label={label} detail={detail} />
        ))}
      </RowGroup>
    </Section>
  );
}
