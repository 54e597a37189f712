import { api, sayCount, type ImportJob, type ImportRow } from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import type { CallFailure } from "../../../api/failure";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Figures } from "../../../components/Figures";
import { HStack } from "../../../components/Stacks";
import { RowGroup, SwitchRow } from "../../../components/Rows";
import { AppText } from "../../../components/AppText";
import { files } from "../../../device/files";
import { useSlipIssuer } from "../access/useSlipIssuer";
import type { MemberImport } from "./useMemberImport";
import { useWrite } from "../../../hooks/useWrite";
import { slipsHtml, slipText } from "../access/slips";

function problemsOf({ refusal, message }: CallFailure): string {
  const problems = Object.entries(refusal.fields ?? {});
  if (!problems[0]?.[0].startsWith("line ")) return message;
  return [
    "Nothing was imported. Fix these, then choose the file again.",
    ...problems.map(([line, cause]) => `L${line.slice(1)}: ${cause}`),
  ].join("\n");
}

export function Choosing({
  fileName,
  rows,
  options,
  failure,
  busy,
  pickFile,
  setOptions,
}: MemberImport): ReactElement {
  const exporting = useWrite(async () =>
    files.save(
      "members.csv",
      "text/csv",
      `\ufeff${await call(api.exportMembers)}`,
    ),
  );
  const asksOrder = !!failure?.refusal.fields?.dateOrder;
  const skipped = rows?.filter(({ action }) => action === "skip").length ?? 0;
  return (
    <>
      <AppText color="secondary">
        {fileName ??
          "Choose a CSV file with a name and an e-mail for each member, and end dates and sessions left if you have them. You see what will happen first."}
      </AppText>
      <Button
        needsServer
        look={rows ? "outline" : "main"}
        label={fileName ? "Choose another file" : "Choose a CSV file"}
        pending={busy && !rows}
        onPress={pickFile}
      />
      {!fileName && (
        <Button
          needsServer
          look="outline"
          label="Export members as CSV"
          pending={exporting.pending}
          onPress={() => exporting.run()}
        />
      )}
      <Callout
        tone={asksOrder ? "news" : "danger"}
        text={failure && problemsOf(failure)}
      />
      {asksOrder && (
        <HStack>
          <Button
            grow
            look="outline"
            label="Day first"
            onPress={() => setOptions({ dateOrder: "dmy" })}
          />
          <Button
            grow
            look="outline"
            label="Month first"
            onPress={() => setOptions({ dateOrder: "mdy" })}
          />
        </HStack>
      )}
      {rows && (
        <Figures
          figures={{
            Rows: rows.length,
            "Get access": rows.length - skipped,
            Skipped: skipped,
          }}
        />
      )}
      {(skipped > 0 || options.reissue === "true") && (
        <RowGroup>
          <SwitchRow
            label="Replace unused passwords"
            detail="For slips that were lost or have expired"
            value={options.reissue === "true"}
            onChange={(on) => setOptions({ reissue: `${on}` })}
          />
        </RowGroup>
      )}
    </>
  );
}

export function Finishing({
  job,
  slips,
}: {
  job: ImportJob;
  slips: ImportRow[];
}): ReactElement {
  const issuer = useSlipIssuer();
  const save = useWrite(() =>
    files.save(
      "slips.txt",
      "text/plain",
      slips.map((slip) => slipText(issuer, slip)).join("\n\n"),
    ),
  );
  if (job.status === "running")
    return (
      <Callout
        tone="news"
        text={`Importing: ${job.done} of ${job.total}. Keep this screen open for the passwords.`}
      />
    );
  return (
    <>
      <Callout
        tone="good"
        text={`Done: ${sayCount(slips.length, "temporary password")}, shown only now.`}
      />
      <Button
        label="Print slips"
        onPress={() =>
          void files.print(slipsHtml(issuer, slips)).catch(() => {})
        }
      />
      <Button
        look="outline"
        label="Save or share slips"
        onPress={() => save.run()}
      />
    </>
  );
}
