import {
  api,
  groupedBy,
  sayRange,
  t,
  weekRange,
  type Enrolment,
} from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Figures } from "../../../components/Figures";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded } from "../../../components/States";
import { useFacts } from "../../../hooks/useFacts";
import { useGoBack } from "../../../hooks/useGoBack";
import { useServer } from "../../../hooks/useServer";
import { useWrite } from "../../../hooks/useWrite";
import { joined } from "../../../utils/phrases";

/** What needs a look comes first. */
const OUTCOMES = ["unmatched", "waitlisted", "skipped", "enrolled"] as const;

function Outcomes({ enrolments }: { enrolments: Enrolment[] }): ReactElement {
  const byOutcome = groupedBy(enrolments, ({ outcome }) => outcome);
  const count = (outcome: Enrolment["outcome"]): number =>
    byOutcome.get(outcome)?.length ?? 0;
  return (
    <>
      <Figures
        figures={{
          [t("planning.publish.enrolledFigure")]: count("enrolled"),
          [t("planning.publish.waitlistedFigure")]: count("waitlisted"),
          [t("planning.publish.unmatchedFigure")]: count("unmatched"),
        }}
      />
      {OUTCOMES.filter(count).map((outcome) => {
        const lines = groupedBy(byOutcome.get(outcome) ?? [], (slot) =>
          joined(t("planning.slot.named", { name: slot.name, slot }), slot.why),
        );
        return (
          <Section key={outcome} label={t(`planning.publish.${outcome}`)}>
            <RowGroup>
              {[...lines].map(([line, people]) => (
                <Row
                  key={line}
                  label={line}
                  detail={people.map(({ fullName }) => fullName).join(", ")}
                />
              ))}
            </RowGroup>
          </Section>
        );
      })}
    </>
  );
}

export function Publish({
  route: { params },
}: StaticScreenProps<{ id: string }>): ReactElement {
  const goBack = useGoBack();
  const week = useServer(api.weeks, {
    query: { include: "drafts" },
  }).data?.items.find(({ id }) => id === params.id);
  const facts = useFacts(api.publish, { params });
  const publish = useWrite(async (_nothing: void, send) => {
    const result = await facts.confirm(send);
    goBack();
    return {
      title: t("planning.publish.done"),
      body: t("planning.publish.result", result),
    };
  });
  const published = week?.status === "published";
  return (
    <Page
      label={joined(
        week ? sayRange(weekRange(week.startDate)) : t("planning.week.title"),
        facts.data && t("common.classes", { count: facts.data.classes }),
      )}
      title={t("planning.publish.title")}
      footer={
        !published && (
          <>
            <Callout tone="news" text={facts.warning} />
            <Button
              needsServer
              label={t("planning.publish.action")}
              disabled={!facts.ready}
              pending={publish.pending}
              onPress={() => publish.run()}
            />
          </>
        )
      }
    >
      <Loaded query={facts}>
        {({ enrolments }) =>
          enrolments.length > 0 ? (
            <Outcomes enrolments={enrolments} />
          ) : (
            <EmptyState
              text={t(
                published
                  ? "planning.publish.already"
                  : "planning.publish.noSlots",
              )}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
