import { api, t, type ImportReport } from "@gym/contract";
import type { ReactElement } from "react";
import { AppText } from "../../../../components/AppText";
import { Button } from "../../../../components/Button";
import { Callout } from "../../../../components/Callout";
import { Figures } from "../../../../components/Figures";
import { Row, RowGroup, SwitchRow } from "../../../../components/Rows";
import { Section } from "../../../../components/Section";
import { isLocalOnly } from "../../access/slips";
import { useSlipIssuer } from "../../access/useSlipIssuer";
import { useCsvExport } from "../useCsvExport";
import { Columns } from "./Columns";
import { Questions } from "./Questions";
import type { MemberImport } from "./useMemberImport";

function ExportButton(): ReactElement {
  const saving = useCsvExport("members.csv", api.exportMembers, {});
  return (
    <Button
      needsServer
      look="outline"
      label={t("members.import.export")}
      pending={saving.pending}
      onPress={() => saving.run()}
    />
  );
}

function Summary({
  report: { rows, facts, newPlans },
  answers,
  answer,
  locked,
}: MemberImport & { report: ImportReport }): ReactElement {
  const differing = rows.filter(({ differs }) => differs).length;
  const issuer = useSlipIssuer();
  return (
    <>
      <Callout
        tone="news"
        text={
          isLocalOnly(issuer) &&
          t("members.import.localAddress", { address: issuer.address })
        }
      />
      <Figures
        figures={{
          [t("members.import.created")]: facts.created,
          [t("members.import.updated")]: facts.updated,
          [t("members.import.skipped")]: facts.skipped,
        }}
      />
      {newPlans.length > 0 && (
        <AppText kind="small">
          {t("members.import.newPlans", { names: newPlans })}
        </AppText>
      )}
      {rows.some(({ memberId }) => memberId) && (
        <RowGroup>
          {differing > 0 && (
            <SwitchRow
              label={t("members.import.update")}
              detail={t("members.import.differing", { count: differing })}
              disabled={locked}
              value={!!answers.update}
              onChange={(update) => answer({ update })}
            />
          )}
          <SwitchRow
            label={t("members.import.reissue")}
            detail={t("members.import.reissueHint")}
            disabled={locked}
            value={!!answers.reissue}
            onChange={(reissue) => answer({ reissue })}
          />
        </RowGroup>
      )}
    </>
  );
}

/** All that comes above the rows, from choosing a file to how it was read. */
export function PreviewHeader(state: MemberImport): ReactElement {
  const { fileName, report, layout, failure, answers, answer } = state;
  const badLines = Object.entries(failure?.refusal.fields ?? {})
    .filter(([field]) => field.includes("line"))
    .map(([, problem]) => problem);
  return (
    <>
      <AppText color="secondary">
        {fileName ?? t("members.import.intro")}
      </AppText>
      <Button
        needsServer
        look={fileName ? "outline" : "main"}
        label={t(
          fileName ? "members.import.chooseAnother" : "members.import.choose",
        )}
        pending={state.reading && !layout}
        disabled={state.locked}
        onPress={state.pickFile}
      />
      {!fileName && <ExportButton />}
      <Callout text={badLines.join("\n")} />
      <Questions {...state} />
      {report && <Summary {...state} report={report} />}
      {layout && (
        <Columns
          columns={layout.columns}
          onChoose={(position, use) =>
            answer({ columns: { ...answers.columns, [position]: use } })
          }
        />
      )}
      {!!report?.passedOver.length && (
        <Section label={t("members.import.passedOver")}>
          <RowGroup>
            {report.passedOver.map(({ line, text }) => (
              <Row
                key={line}
                label={text}
                detail={t("members.import.line", { line })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {report && (
        <Section
          label={t("members.import.rows")}
          aside={t("members.import.checkFirst")}
        />
      )}
    </>
  );
}
