import { api, sayTime, sayWeekday, t, type TemplateClass } from "@gym/contract";
import type { ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useBreakpoints } from "../../../hooks/useBreakpoints";
import { useServer } from "../../../hooks/useServer";
import { joined } from "../../../utils/phrases";
import { AddToTemplateSheet } from "./AddToTemplateSheet";
import { WEEKDAYS } from "./ClassFields";
import { ClassTypeSheet } from "./ClassTypeSheet";
import { TemplateClassSheet } from "./TemplateClassSheet";
import { Tile, WeekGrid } from "./WeekGrid";

const edit = (planned: TemplateClass) => (): void =>
  openSheet(<TemplateClassSheet opened={planned} />);

const titleOf = ({ time, name }: TemplateClass): string =>
  `${sayTime(time)} ${name}`;

const detailOf = (planned: TemplateClass): string =>
  joined(
    planned.instructor,
    planned.room,
    t("common.places", { count: planned.capacity }),
    planned.regulars > 0 &&
      t("planning.regulars.count", { count: planned.regulars }),
  );

function TemplateClasses({ items }: { items: TemplateClass[] }): ReactElement {
  const days = WEEKDAYS.map((weekday) => ({
    heading: sayWeekday(weekday),
    items: items.filter((planned) => planned.weekday === weekday),
  }));
  if (useBreakpoints().wide)
    return (
      <>
        <WeekGrid days={days} timeOf={({ time }) => time}>
          {(planned) => (
            <Tile
              {...planned}
              taken={planned.regulars}
              spoken={joined(
                titleOf(planned),
                sayWeekday(planned.weekday),
                detailOf(planned),
              )}
              onPress={edit(planned)}
            />
          )}
        </WeekGrid>
        <AppText kind="small">{t("planning.template.figures")}</AppText>
      </>
    );
  return (
    <>
      {days.map(
        (day) =>
          day.items.length > 0 && (
            <Section key={day.heading} label={day.heading}>
              <RowGroup>
                {day.items.map((planned) => (
                  <Row
                    key={planned.id}
                    label={titleOf(planned)}
                    detail={detailOf(planned)}
                    onPress={edit(planned)}
                  />
                ))}
              </RowGroup>
            </Section>
          ),
      )}
    </>
  );
}

function ClassTypes(): ReactElement {
  return (
    <Section label={t("planning.type.title")}>
      <Loaded query={useServer(api.classTypes, {})}>
        {({ items }) => (
          <RowGroup>
            {items.map(({ id, name, durationMin, retired }) => (
              <Row
                key={id}
                label={name}
                value={
                  retired
                    ? t("planning.type.retired")
                    : t("common.min", { minutes: durationMin })
                }
                onPress={() => openSheet(<ClassTypeSheet id={id} />)}
              />
            ))}
            <Row
              label={t("planning.type.new")}
              onPress={() => openSheet(<ClassTypeSheet />)}
            />
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}

export function Template(): ReactElement {
  const { wide } = useBreakpoints();
  const add = (
    <Button
      needsServer
      compact={wide}
      label={t("planning.template.add")}
      onPress={() => openSheet(<AddToTemplateSheet />)}
    />
  );
  return (
    <Page
      wide
      label={t("planning.template.label")}
      title={t("planning.template.title")}
      actions={wide && add}
    >
      {!wide && add}
      <Loaded query={useServer(api.template, {})}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState text={t("planning.template.empty")} />
          ) : (
            <TemplateClasses items={items} />
          )
        }
      </Loaded>
      <ClassTypes />
    </Page>
  );
}
