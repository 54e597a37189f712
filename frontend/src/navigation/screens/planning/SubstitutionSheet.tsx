import {
  api,
  sameName,
  sayClass,
  sayRange,
  t,
  type Substitution,
} from "@gym/contract";
import { useDeferredValue, type ReactElement } from "react";
import { confirm } from "../../../components/Confirmation";
import { FormSheet } from "../../../components/FormSheet";
import { IconButton } from "../../../components/IconButton";
import { Pills } from "../../../components/Pills";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { useCloseSheet } from "../../../context/sheets";
import { useFacts } from "../../../hooks/useFacts";
import { useForm } from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";
import { distinctNames, NameField } from "./ClassFields";
import { sayConsequences } from "./consequences";
import { DaysPicker } from "./DaysPicker";

function confirmEnding(substitution: Substitution): void {
  confirm({
    title: t("planning.substitute.endTitle"),
    intro: t("planning.substitute.endIntro"),
    choices: [
      {
        label: t("planning.substitute.end"),
        run: (send) =>
          send(api.endSubstitution, { params: { id: substitution.id } }).then(
            () => t("planning.substitute.ended"),
          ),
      },
    ],
  });
}

function Standing(): ReactElement | null {
  const items = useServer(api.substitutions, {}).data?.items ?? [];
  if (items.length === 0) return null;
  return (
    <Section label={t("planning.substitute.standing")}>
      <RowGroup>
        {items.map((each) => (
          <Row
            key={each.id}
            label={t("planning.substitute.who", each)}
            detail={sayRange(each)}
            trailing={
              <IconButton
                bare
                icon="close"
                label={t("planning.substitute.endNamed", each)}
                onPress={() => confirmEnding(each)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

type Props = { day: string; weekId?: string };

export function SubstitutionSheet({ day, weekId }: Props): ReactElement {
  const close = useCloseSheet();
  const week = useServer(
    api.weekClasses,
    { params: { id: weekId ?? "" } },
    { enabled: !!weekId },
  );
  const known = distinctNames(
    [
      ...(useServer(api.template, {}).data?.items ?? []),
      ...(week.data?.items ?? []),
    ].map(({ instructor }) => instructor),
  );
  const schema = api.replaceInstructor.body;
  const form = useForm({
    initial: { fromDate: day, toDate: day, instructor: "", substitute: "" },
    schema,
    submit: async (body, send): Promise<string> => {
      const { classes } = await facts.confirm(send, { body });
      close();
      return t("planning.substitute.done", { ...body, count: classes });
    },
  });
  const { values } = form;
  const complete = schema.safeParse(values).success;
  const substitute = useDeferredValue(values.substitute);
  const facts = useFacts(
    api.replaceInstructor,
    { body: { ...values, substitute } },
    { enabled: complete && substitute !== "" },
  );
  const classes = (complete && facts.data?.classes) || [];
  return (
    <FormSheet
      form={form}
      title={t("planning.substitute.title")}
      intro={
        known.length === 0 ? t("planning.substitute.noInstructors") : undefined
      }
      action={t("planning.substitute.action")}
      blocked={complete && !facts.ready}
      warning={
        complete
          ? sayConsequences(facts, ({ alerted }) => [
              t("planning.substitute.classes", { count: classes.length }),
              classes.some(({ clashes }) => clashes) &&
                t("planning.substitute.someClash", { substitute }),
              alerted > 0 && t("planning.alerted", { count: alerted }),
            ])
          : undefined
      }
    >
      <Pills
        label={t("planning.substitute.away")}
        options={known.map((name) => [name, name] as const)}
        {...form.field("instructor")}
      />
      <NameField
        label={t("planning.substitute.substitute")}
        known={known.filter(
          (name) => values.instructor && !sameName(name, values.instructor),
        )}
        {...form.field("substitute")}
      />
      <DaysPicker
        value={values}
        error={form.field("toDate").error}
        onChange={form.set}
      />
      {classes.length > 0 && (
        <RowGroup>
          {classes.map((gymClass, index) => (
            <Row
              key={index}
              label={sayClass(gymClass)}
              danger={gymClass.clashes}
              detail={
                gymClass.clashes
                  ? t("planning.substitute.clash", { substitute })
                  : undefined
              }
            />
          ))}
        </RowGroup>
      )}
      <Standing />
    </FormSheet>
  );
}
