import { msg, say, t, type ImportReport } from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../../components/Button";
import { Callout } from "../../../../components/Callout";
import type { Tone } from "../../../../theme/colors";
import { countUnanswered } from "./Questions";
import type { MemberImport } from "./useMemberImport";

function sayAction({ facts }: ImportReport): string | undefined {
  const { created, updated, passwords } = facts;
  if (created > 0) return t("members.import.confirm", { count: created });
  if (updated > 0) return t("members.import.confirmUpdate", { count: updated });
  if (passwords > 0)
    return t("members.import.confirmReissue", { count: passwords });
  return undefined;
}

function sayResult({ facts, rows }: ImportReport): string {
  const count = rows.filter((row) => row.temporaryPassword).length;
  return say([
    msg("members.import.done", facts),
    count > 0 ? msg("members.import.passwords", { count }) : "",
  ]);
}

function statusOf(state: MemberImport): [Tone, string] | undefined {
  const { result, importFailure, failure, report } = state;
  if (result) return ["good", sayResult(result)];
  if (state.importing) return ["news", t("members.import.working")];
  if (importFailure?.unanswered)
    return ["danger", t("members.import.replyLost")];
  if (importFailure) return ["danger", importFailure.message];
  const [field = ""] = Object.keys(failure?.refusal.fields ?? {});
  if (field.startsWith("line"))
    return ["danger", t("members.import.mendLines")];
  if (failure && field !== "dateOrder") return ["danger", failure.message];
  const count = failure ? 1 : countUnanswered(state);
  if (count > 0) return ["news", t("members.import.unanswered", { count })];
  if (report && !sayAction(report))
    return ["neutral", t("members.import.nothingToDo")];
  return undefined;
}

/** Progress, failures and the result stay here, in sight however far the rows are scrolled. */
export function ImportFooter(state: MemberImport): ReactElement {
  const { report, result, failure, importFailure } = state;
  const [tone, text] = statusOf(state) ?? [];
  const action = report && !result && sayAction(report);
  return (
    <>
      <Callout tone={tone} text={text} />
      {failure?.unanswered && (
        <Button
          label={t("common.tryAgain")}
          pending={state.reading}
          onPress={() => state.answer({})}
        />
      )}
      {!!action && (
        <Button
          needsServer={!importFailure}
          label={importFailure?.unanswered ? t("common.tryAgain") : action}
          pending={state.importing}
          disabled={state.reading || countUnanswered(state) > 0}
          onPress={state.confirm}
        />
      )}
    </>
  );
}
