import { api, sayWeekday, t, type TemplateClass } from "@gym/contract";
import { useState, type ReactElement } from "react";
import { Labelled } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { Row, RowGroup, SwitchRow } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded, ShowMore } from "../../../components/States";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { useFacts } from "../../../hooks/useFacts";
import { useForm } from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";
import { useMemberSearch } from "../members/useMemberSearch";
import { PublishedWeeksOffer, RemoveSlotButton } from "./slotParts";
import { toggled, Toggles } from "./Toggles";

type Props = { planned: TemplateClass };

/** Several members at once, and for the same class on other days too, since regulars tend to come in pairs of days. */
function AddRegularsSheet({ planned }: Props): ReactElement {
  const close = useCloseSheet();
  const sameClass = (useServer(api.template, {}).data?.items ?? []).filter(
    ({ classTypeId, time }) =>
      classTypeId === planned.classTypeId && time === planned.time,
  );
  const { box, members } = useMemberSearch({ role: "member", limit: 12 });
  const [names, setNames] = useState<Record<string, string>>({});
  const form = useForm({
    initial: {
      memberIds: [] as string[],
      templateIds: [planned.id],
      bookPublished: true,
    },
    schema: api.addRegulars.body,
    submit: async (_body, send): Promise<string> => {
      const { added } = await facts.confirm(send);
      close();
      return t("planning.regulars.added", { count: added });
    },
  });
  const { memberIds, templateIds, bookPublished } = form.values;
  const facts = useFacts(
    api.addRegulars,
    { body: form.values },
    { enabled: memberIds.length > 0 && templateIds.length > 0 },
  );
  const choose = (id: string, fullName: string): void => {
    setNames({ ...names, [id]: fullName });
    form.set({ memberIds: toggled(memberIds, id) });
  };
  return (
    <FormSheet
      form={form}
      title={t("planning.regulars.add")}
      intro={t("planning.slot.named", { name: planned.name, slot: planned })}
      action={t("planning.regulars.addCount", { count: memberIds.length })}
      blocked={!facts.ready}
      warning={facts.warning}
    >
      {sameClass.length > 1 && (
        <Labelled label={t("planning.field.days")}>
          <Toggles
            label={t("planning.field.days")}
            options={sameClass.map(
              ({ id, weekday }) => [id, sayWeekday(weekday, "short")] as const,
            )}
            chosen={templateIds}
            onChange={form.field("templateIds").onChange}
          />
        </Labelled>
      )}
      {box}
      <Loaded query={members}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState text={t("planning.regulars.nobodyMatches")} />
          ) : (
            <RowGroup>
              {items.map(({ id, fullName, active }) => (
                <SwitchRow
                  key={id}
                  label={fullName}
                  detail={active ? undefined : t("planning.regulars.resting")}
                  value={memberIds.includes(id)}
                  onChange={() => choose(id, fullName)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <ShowMore pages={members} />
      {memberIds.length > 0 && (
        <Labelled label={t("planning.regulars.chosen")}>
          <Toggles
            label={t("planning.regulars.chosen")}
            options={memberIds.map((id) => [id, names[id] ?? ""] as const)}
            chosen={memberIds}
            onChange={form.field("memberIds").onChange}
          />
        </Labelled>
      )}
      <PublishedWeeksOffer
        value={bookPublished}
        enrolments={facts.ready ? facts.data?.enrolments : undefined}
        onChange={form.field("bookPublished").onChange}
      />
    </FormSheet>
  );
}

/** Who has a fixed slot in a template class, in the order in which they get their places. */
export function Regulars({ planned }: Props): ReactElement {
  const query = useServer(api.regulars, { params: { id: planned.id } });
  return (
    <Section label={t("planning.regulars.title")}>
      <Loaded query={query}>
        {({ items }) => (
          <RowGroup>
            <Row
              label={t("planning.regulars.add")}
              onPress={() => openSheet(<AddRegularsSheet planned={planned} />)}
            />
            {items.map((slot) => (
              <Row
                key={slot.id}
                label={slot.fullName}
                detail={
                  slot.resting ? t("planning.regulars.resting") : undefined
                }
                trailing={
                  <RemoveSlotButton slot={slot} label={slot.fullName} />
                }
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
