import {
  api,
  msg,
  say,
  STATUS_MEANINGS,
  t,
  type ImportReport,
} from "@gym/contract";
import type { ReactElement } from "react";
import { Pills } from "../../../../components/Pills";
import { useServer } from "../../../../hooks/useServer";
import type { Answers, MemberImport } from "./useMemberImport";

const ENCODINGS = {
  "windows-1252": "western",
  "windows-1250": "central",
  macintosh: "mac",
  "windows-1254": "turkish",
  "windows-1257": "baltic",
  "windows-1253": "greek",
  "windows-1251": "cyrillic",
  cp850: "dos",
} as const;

/** How many questions still stand between staff and the import. */
export function countUnanswered({ report, answers }: MemberImport): number {
  if (!report) return 0;
  const open = (words: { key: string }[], given: object = {}): number =>
    words.filter(({ key }) => !Object.hasOwn(given, key)).length;
  return (
    Number(report.accentedNames.length > 0 && !answers.encoding) +
    open(report.unknownStatuses, answers.statuses) +
    open(report.unknownPlans, answers.plans)
  );
}

function sayTerms({
  sessions,
  perWeek,
}: ImportReport["unknownPlans"][number]["suggested"]): string {
  return say([
    sessions
      ? msg("members.import.planCounted", {
          three: sessions[3],
          six: sessions[6],
          twelve: sessions[12],
        })
      : msg("members.import.planUnlimited"),
    perWeek
      ? msg("members.import.planPerWeek", {
          classes: msg("common.classes", { count: perWeek }),
        })
      : "",
    msg("members.import.planLater"),
  ]);
}

function FileQuestions({
  layout,
  failure,
  answers,
  answer,
}: MemberImport): ReactElement {
  const asksOrder = failure?.refusal.fields?.dateOrder;
  const encoding = ENCODINGS[layout?.encoding as keyof typeof ENCODINGS];
  return (
    <>
      {!!layout && layout.sheets.length > 1 && (
        <Pills
          label={t("members.import.sheet")}
          options={layout.sheets.map((name) => [name, name] as const)}
          value={layout.sheet ?? ""}
          onChange={(sheet) => answer({ sheet, columns: {}, people: {} })}
        />
      )}
      {!!layout?.accentedNames.length && (
        <Pills
          label={t("members.import.encoding")}
          hint={t("members.import.encodingHint", {
            encoding: t(`members.import.encoding.${encoding ?? "western"}`),
            names: layout.accentedNames.join(", "),
          })}
          options={Object.entries(ENCODINGS).map(
            ([value, name]) =>
              [value, t(`members.import.encoding.${name}`)] as const,
          )}
          value={answers.encoding ?? ""}
          onChange={(value) => answer({ encoding: value })}
        />
      )}
      {!!(asksOrder ?? answers.dateOrder) && (
        <Pills<Answers["dateOrder"]>
          label={t("members.import.dateOrder")}
          hint={asksOrder}
          options={[
            ["dmy", t("members.import.dmy")],
            ["mdy", t("members.import.mdy")],
          ]}
          value={answers.dateOrder}
          onChange={(dateOrder) => answer({ dateOrder })}
        />
      )}
    </>
  );
}

function PlanQuestions({
  report,
  answers,
  answer,
}: MemberImport): ReactElement {
  const plans = useServer(api.plans, {}).data?.items ?? [];
  return (
    <>
      {report?.unknownPlans.map(({ key, text, rows, suggested }) => (
        <Pills
          key={key}
          label={t("members.import.askPlan", { text, count: rows })}
          hint={sayTerms(suggested)}
          options={[
            ["new", t("members.import.addPlan")],
            ...plans.map(({ id, name }) => [id, name] as const),
          ]}
          value={answers.plans?.[key] ?? ""}
          onChange={(plan) =>
            answer({ plans: { ...answers.plans, [key]: plan } })
          }
        />
      ))}
    </>
  );
}

/** Whatever the file leaves in doubt, each asked once. */
export function Questions(state: MemberImport): ReactElement {
  const { report, answers, answer } = state;
  return (
    <>
      <FileQuestions {...state} />
      {report?.unknownStatuses.map(({ key, text, rows }) => (
        <Pills
          key={key}
          label={t("members.import.askStatus", { text, count: rows })}
          options={STATUS_MEANINGS.map(
            (meaning) =>
              [meaning, t(`members.import.means.${meaning}`)] as const,
          )}
          value={answers.statuses?.[key]}
          onChange={(meaning) =>
            meaning &&
            answer({ statuses: { ...answers.statuses, [key]: meaning } })
          }
        />
      ))}
      {!!report?.unknownPlans.length && <PlanQuestions {...state} />}
    </>
  );
}
