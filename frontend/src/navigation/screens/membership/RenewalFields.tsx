import {
  FIRST_PLAN_ID,
  PLAN_MONTHS,
  renewalTerms,
  sayDay,
  t,
  type Membership,
  type PlanMonths,
  type RenewalFacts,
  type RenewalTerms,
} from "@gym/contract";
import { useState, type ReactElement } from "react";
import { Callout } from "../../../components/Callout";
import { Field } from "../../../components/Field";
import { Pills } from "../../../components/Pills";
import { Row, RowGroup } from "../../../components/Rows";
import { monthOptions } from "./phrases";
import { PlanField, usePlans } from "./PlanField";

interface Typed {
  months: PlanMonths;
  planId?: string;
  sessions?: string;
}

export interface RenewalChoice {
  typed: Typed;
  set: (typed: Typed) => void;
  /** Holds only what staff chose, so that a colleague's change shows as new facts and not as a new choice. */
  terms: RenewalTerms;
  /** What is wrong with the typed sessions. */
  error: string | undefined;
}

export function useRenewalChoice(askedMonths?: number): RenewalChoice {
  const months = PLAN_MONTHS.find((each) => each === askedMonths) ?? 3;
  const [typed, set] = useState<Typed>({ months });
  const sessions =
    typed.sessions === undefined
      ? undefined
      : Number(typed.sessions.trim() || NaN);
  const terms = { ...typed, sessions };
  const error = renewalTerms.safeParse(terms).error?.issues[0]?.message;
  return { typed, set, terms, error };
}

type Props = { choice: RenewalChoice; membership: Membership | null };

export function RenewalFields({ choice, membership }: Props): ReactElement {
  const { typed, set, error } = choice;
  const { months, planId } = typed;
  const chosenId = planId ?? membership?.planId ?? FIRST_PLAN_ID;
  const usual = usePlans().find(({ id }) => id === chosenId)?.sessions?.[
    months
  ];
  return (
    <>
      <Pills
        label={t("renewal.howLong")}
        options={monthOptions()}
        value={months}
        onChange={(chosen) => set({ months: chosen, planId })}
      />
      <PlanField
        value={chosenId}
        onChange={(plan) => set({ months, planId: plan.id })}
      />
      {usual !== undefined && (
        <Field
          label={t("renewal.sessionsToAdd")}
          inputMode="numeric"
          value={typed.sessions ?? String(usual)}
          error={error}
          onChange={(sessions) => set({ ...typed, sessions })}
        />
      )}
    </>
  );
}

function sayStillBlocked({ deactivated, suspended }: RenewalFacts): string {
  if (deactivated) return t("renewal.stillDeactivated");
  return suspended ? t("renewal.stillSuspended") : "";
}

/** What a renewal will do, as the server previews it. */
export function RenewalResult({
  facts,
}: {
  facts: RenewalFacts;
}): ReactElement {
  const { askedMonths: asked, months, sessionsBefore, sessionsAdded } = facts;
  const sessions = sessionsBefore + sessionsAdded;
  return (
    <>
      <Callout
        tone="news"
        text={
          asked !== null &&
          asked !== months &&
          t("renewal.otherMonths", { asked, months })
        }
      />
      <Callout text={sayStillBlocked(facts)} />
      <RowGroup>
        <Row
          label={t("renewal.newEndDate")}
          detail={
            facts.endDateBefore
              ? t("membership.endsNow", { day: facts.endDateBefore })
              : t("renewal.fromToday")
          }
          value={sayDay(facts.endDate, "full")}
        />
        {facts.unlimited ? (
          <Row
            label={t("renewal.sessionsLeft")}
            detail={
              sessions > 0 ? t("membership.kept", { count: sessions }) : ""
            }
            value={t("membership.unlimited")}
          />
        ) : (
          <Row
            label={t("renewal.sessionsLeft")}
            detail={t("renewal.nowPlus", { sessionsBefore, sessionsAdded })}
            value={String(sessions)}
          />
        )}
        {facts.placesTaken > 0 && (
          <Row label={t("renewal.placesTaken", { count: facts.placesTaken })} />
        )}
      </RowGroup>
    </>
  );
}
