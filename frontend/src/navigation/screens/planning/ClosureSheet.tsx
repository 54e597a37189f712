import {
  api,
  earlierDay,
  laterDay,
  sayRange,
  t,
  type Closure,
} from "@gym/contract";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { ConfirmFacts } from "../../../components/ConfirmFacts";
import { DayField } from "../../../components/DayPickers";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { Row, RowGroup, SwitchRow } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { useCan } from "../../../hooks/useCan";
import { useFacts } from "../../../hooks/useFacts";
import { useForm } from "../../../hooks/useForm";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { sayConsequences, sentences } from "./consequences";
import { DaysPicker } from "./DaysPicker";

/** All of a closure that has not begun, or the rest of one that has, unless staff choose a later day. */
function ReopenSheet({ closure }: { closure: Closure }): ReactElement {
  const earliest = laterDay(closure.fromDate, useGymClock().today);
  const [reopensOn, setReopensOn] = useState(earliest);
  const { id, toDate } = closure;
  const choose = (day: string): void => setReopensOn(earlierDay(day, toDate));
  return (
    <ConfirmFacts
      route={api.endClosure}
      input={{ params: { id }, body: { reopensOn } }}
      title={t("planning.reopen.title", {
        range: { fromDate: reopensOn, toDate },
      })}
      intro={({ classes, enrolled, shortened, alerted }) =>
        sentences(
          classes > 0 && t("planning.reopen.classes", { count: classes }),
          enrolled > 0 && t("planning.reopen.enrolled", { count: enrolled }),
          shortened > 0 && t("planning.reopen.shortened", { count: shortened }),
          t("planning.alerted", { count: alerted }),
        )
      }
      action={t("planning.reopen.action")}
      onDone={() => t("planning.reopen.done")}
    >
      {() =>
        earliest < toDate && (
          <DayField
            label={t("planning.reopen.firstDay")}
            earliest={earliest}
            value={reopensOn}
            onChange={choose}
          />
        )
      }
    </ConfirmFacts>
  );
}

/** Nothing, once the closure is over. */
export function ReopenButton({
  closure,
}: {
  closure: Closure;
}): ReactElement | null {
  const { today } = useGymClock();
  if (!useCan("planClasses") || closure.toDate < today) return null;
  return (
    <Button
      compact
      needsServer
      look="quiet"
      label={t("planning.reopen.action")}
      spoken={t("planning.reopen.named", { range: closure })}
      onPress={() => openSheet(<ReopenSheet closure={closure} />)}
    />
  );
}

export function ClosureSheet({ day }: { day: string }): ReactElement {
  const close = useCloseSheet();
  const { today } = useGymClock();
  const coming = (useServer(api.closures, {}).data?.items ?? []).filter(
    ({ toDate }) => toDate >= today,
  );
  const form = useForm({
    initial: {
      fromDate: day,
      toDate: day,
      reason: "",
      extendMemberships: false,
    },
    schema: api.closeDates.body,
    submit: async (body, send): Promise<string> => {
      await facts.confirm(send, { body });
      close();
      return t("planning.closure.done", { range: body });
    },
  });
  const { values } = form;
  // The reason has no bearing on the facts, so typing it asks the server nothing.
  const facts = useFacts(api.closeDates, { body: { ...values, reason: "-" } });
  return (
    <FormSheet
      form={form}
      title={t("planning.closure.title")}
      action={t("planning.closure.action", { range: values })}
      look="danger"
      blocked={!facts.ready}
      warning={sayConsequences(
        facts,
        ({ classes, refunds, extended, alerted }) => [
          classes > 0 && t("planning.closure.classes", { count: classes }),
          refunds > 0 && t("planning.closure.refunds", { count: refunds }),
          extended > 0 && t("planning.closure.extended", { count: extended }),
          t("planning.alerted", { count: alerted }),
        ],
      )}
    >
      <Field
        label={t("planning.closure.reason")}
        hint={t("planning.membersSeeThis")}
        {...form.field("reason")}
      />
      <RowGroup>
        <SwitchRow
          label={t("planning.closure.extend")}
          detail={t("planning.closure.extendDetail")}
          value={values.extendMemberships}
          onChange={(extendMemberships) => form.set({ extendMemberships })}
        />
      </RowGroup>
      <DaysPicker
        value={values}
        error={form.field("toDate").error}
        onChange={form.set}
      />
      {coming.length > 0 && (
        <Section label={t("planning.closure.coming")}>
          <RowGroup>
            {coming.map((closure) => (
              <Row
                key={closure.id}
                label={sayRange(closure)}
                detail={closure.reason}
                trailing={<ReopenButton closure={closure} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </FormSheet>
  );
}
