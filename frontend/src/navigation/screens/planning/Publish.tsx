import {
  api,
  groupedBy,
  sayRange,
  saySlot,
  weekRange,
  type Enrolment,
} from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { Figures } from "../../../components/Figures";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded } from "../../../components/States";
import { useGoBack } from "../../../hooks/useGoBack";
import { useServer } from "../../../hooks/useServer";
import { useWrite } from "../../../hooks/useWrite";
import { joined } from "../../../utils/phrases";

const HEADINGS: Record<Enrolment["outcome"], string> = {
  unmatched: "Fixed slots with no class",
  waitlisted: "Will be waitlisted",
  skipped: "Will be skipped",
  enrolled: "Will be enrolled",
};

function Outcomes({ enrolments }: { enrolments: Enrolment[] }): ReactElement {
  const byOutcome = groupedBy(enrolments, ({ outcome }) => outcome as string);
  const count = (outcome: Enrolment["outcome"]): number =>
    byOutcome.get(outcome)?.length ?? 0;
  return (
    <>
      <Figures
        figures={{
          Enrolled: count("enrolled"),
          Waitlisted: count("waitlisted"),
          "No class": count("unmatched"),
        }}
      />
      {Object.entries(HEADINGS).map(([outcome, heading]) => {
        const lines = groupedBy(byOutcome.get(outcome) ?? [], (each) =>
          joined(`${each.name}, ${saySlot(each)}`, each.why),
        );
        return (
          lines.size > 0 && (
            <Section key={outcome} label={heading}>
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
          )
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
  const preview = useServer(
    api.publishPreview,
    { params },
    { staleTime: 0, gcTime: 0 },
  );
  const publish = useWrite(async () => {
    const { enrolled, waitlisted } = await call(api.publish, { params });
    goBack();
    return {
      title: "Week published",
      body: `${enrolled} enrolled, ${waitlisted} waitlisted.`,
    };
  });
  const published = week?.status === "published";
  return (
    <Page
      label={week ? sayRange(weekRange(week.startDate)) : "Week"}
      title="Publish"
      footer={
        !published && (
          <Button
            needsServer
            label="Publish week"
            disabled={!preview.data}
            pending={publish.pending}
            onPress={() => publish.run()}
          />
        )
      }
    >
      <Loaded query={preview}>
        {({ items }) =>
          items.length > 0 ? (
            <Outcomes enrolments={items} />
          ) : (
            <EmptyState
              text={
                published
                  ? "This week is published"
                  : "Nobody has a fixed slot. Members can book as soon as you publish."
              }
            />
          )
        }
      </Loaded>
    </Page>
  );
}
