import { api, groupedBy, sayCount, WEEKDAY_NAMES } from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useServer } from "../../../hooks/useServer";
import { joined } from "../../../utils/phrases";
import { ClassTypeSheet } from "./ClassTypeSheet";
import { TemplateClassSheet } from "./TemplateClassSheet";

export function Template(): ReactElement {
  return (
    <Page label="Each new week starts from this" title="Template">
      <Button
        needsServer
        label="Add to the template"
        onPress={() => openSheet(<TemplateClassSheet />)}
      />
      <Loaded query={useServer(api.template, {})}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState text="Add the classes that run every week" />
          ) : (
            [...groupedBy(items, ({ weekday }) => weekday)].map(
              ([weekday, ofDay]) => (
                <Section key={weekday} label={WEEKDAY_NAMES[weekday - 1] ?? ""}>
                  <RowGroup>
                    {ofDay.map((planned) => (
                      <Row
                        key={planned.id}
                        label={`${planned.time} ${planned.name}`}
                        detail={joined(
                          planned.instructor,
                          planned.room,
                          sayCount(planned.capacity, "place"),
                        )}
                        onPress={() =>
                          openSheet(<TemplateClassSheet planned={planned} />)
                        }
                      />
                    ))}
                  </RowGroup>
                </Section>
              ),
            )
          )
        }
      </Loaded>
      <Section label="Class types">
        <Loaded query={useServer(api.classTypes, {})}>
          {({ items: types }) => (
            <RowGroup>
              {types.map((type) => (
                <Row
                  key={type.id}
                  label={type.name}
                  value={`${type.durationMin} min`}
                  onPress={() => openSheet(<ClassTypeSheet type={type} />)}
                />
              ))}
              <Row
                label="New class type"
                onPress={() => openSheet(<ClassTypeSheet />)}
              />
            </RowGroup>
          )}
        </Loaded>
      </Section>
    </Page>
  );
}
