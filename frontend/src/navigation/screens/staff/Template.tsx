import {
  api,
  groupedBy,
  templateClassFields,
  WEEKDAY_NAMES,
  type TemplateClass,
} from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { confirm } from "../../../components/Confirmation";
import { FormSheet } from "../../../components/FormSheet";
import { Page } from "../../../components/Page";
import { Pills } from "../../../components/Pills";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyBox, Loaded } from "../../../components/States";
import { TimeField } from "../../../components/TimeField";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { typedNumber, useForm } from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";
import { joined } from "../../../utils/phrases";
import {
  ClassDetailFields,
  ClassTypeField,
  detailsOf,
  useClassTypes,
  WEEKDAY_OPTIONS,
} from "./parts/ClassFields";
import { ClassTypeSheet } from "./parts/ClassTypeSheet";

/** `like` fills in a new class from another. */
function TemplateClassSheet({
  planned,
  like = planned,
}: {
  planned?: TemplateClass;
  like?: TemplateClass;
}): ReactElement {
  const close = useCloseSheet();
  const form = useForm({
    initial: {
      classTypeId: like?.classTypeId ?? "",
      weekday: like?.weekday ?? 1,
      time: like?.time ?? "18:00",
      ...detailsOf(like),
    },
    schema: templateClassFields,
    toInput: (values) => ({
      ...values,
      capacity: typedNumber(values.capacity),
    }),
    submit: async (body) => {
      await (planned
        ? call(api.changeTemplateClass, { params: { id: planned.id }, body })
        : call(api.addTemplateClass, { body }));
      close();
      return "Template saved";
    },
  });
  const drop = ({ id, name }: TemplateClass): void => {
    const run = () =>
      call(api.dropTemplateClass, { params: { id } })
        .then(close)
        .then(() => "Template saved");
    confirm({
      title: `Drop ${name} from the template?`,
      intro: "Weeks already built keep it.",
      choices: [{ label: "Drop class", look: "danger", run }],
    });
  };
  const copy = (): void => {
    close();
    openSheet(<TemplateClassSheet like={planned} />);
  };
  return (
    <FormSheet
      form={form}
      title={planned ? "Edit template class" : "Add to the template"}
      action="Save"
    >
      <ClassTypeField {...form.field("classTypeId")} />
      <Pills label="Day" options={WEEKDAY_OPTIONS} {...form.field("weekday")} />
      <TimeField label="Time" {...form.field("time")} />
      <ClassDetailFields
        classTypeId={form.values.classTypeId}
        field={form.field}
      />
      {planned && (
        <RowGroup>
          {!form.dirty && <Row label="Copy to another day" onPress={copy} />}
          <Row
            danger
            label="Drop from the template"
            onPress={() => drop(planned)}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}

export function Template(): ReactElement {
  const types = useClassTypes();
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
            <EmptyBox text="Add the classes that run every week" />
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
                          `${planned.capacity} places`,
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
      </Section>
    </Page>
  );
}
