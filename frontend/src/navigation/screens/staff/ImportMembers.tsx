import {
  api,
  sayCount,
  sayDay,
  type ImportJob,
  type ImportRow,
} from "@gym/contract";
import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { call } from "../../../api/call";
import type { CallFailure } from "../../../api/failure";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { confirm } from "../../../components/Confirmation";
import { Figures } from "../../../components/Figures";
import { ItemCard } from "../../../components/ItemCard";
import { Across, Down } from "../../../components/Layout";
import { columnStyle, Page } from "../../../components/Page";
import { RowGroup, SwitchRow } from "../../../components/Rows";
import { Tag, type TagProps } from "../../../components/Tag";
import { Words } from "../../../components/Words";
import { files } from "../../../device/files";
import {
  useMemberImport,
  type MemberImport,
} from "../../../hooks/useMemberImport";
import { useServer } from "../../../hooks/useServer";
import { useWrite } from "../../../hooks/useWrite";
import { joined } from "../../../utils/phrases";
import { slipsHtml, slipText } from "../../../utils/slips";
import { useLeaveGuard } from "./parts/useLeaveGuard";

const ACTION_TAGS: Record<ImportRow["action"], TagProps> = {
  create: { label: "New", tone: "good" },
  reissue: { label: "New password", tone: "news" },
  skip: { label: "Skipped" },
};

function askBeforeLeaving(leave: () => void): void {
  confirm({
    title: "Leave the passwords behind?",
    intro: "They cannot be shown again. Print or save the slips first.",
    keep: "Stay",
    choices: [{ label: "Leave", look: "danger", run: leave }],
  });
}

function problemsOf({ refusal, message }: CallFailure): string {
  const problems = Object.entries(refusal.fields ?? {});
  if (!message.startsWith("line ")) return message;
  return [
    "Nothing was imported. Fix these, then choose the file again.",
    ...problems.reverse().map(([line, cause]) => `L${line.slice(1)}: ${cause}`),
  ].join("\n");
}

function Choosing({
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
      <Words colour="secondary">
        {fileName ??
          "Choose a CSV file with a name and an e-mail for each member, and end dates and sessions left if you have them. You see what will happen first."}
      </Words>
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
        <Across>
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
        </Across>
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

function Finishing({
  job,
  slips,
}: {
  job: ImportJob;
  slips: ImportRow[];
}): ReactElement {
  const gymName = useServer(api.gym, {}).data?.name ?? "The gym";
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
          void files.print(slipsHtml(gymName, slips)).catch(() => {})
        }
      />
      <Button
        look="outline"
        label="Save or share slips"
        onPress={() =>
          void files.save(
            "slips.txt",
            "text/plain",
            slips.map((slip) => slipText(gymName, slip)).join("\n\n"),
          )
        }
      />
    </>
  );
}

function RowCard({
  row,
  done,
}: {
  row: ImportRow;
  done: boolean;
}): ReactElement {
  if (done)
    return (
      <ItemCard
        title={row.fullName}
        detail={`${row.email}\n${row.temporaryPassword}`}
      />
    );
  const balance =
    row.action === "create" &&
    (row.endDate
      ? joined(
          `Until ${sayDay(row.endDate, "full")}`,
          sayCount(row.sessionsLeft ?? 0, "session"),
        )
      : "No membership yet");
  return (
    <ItemCard
      title={row.fullName}
      detail={[row.email, balance, row.remark].filter(Boolean).join("\n")}
      trailing={<Tag {...ACTION_TAGS[row.action]} />}
    />
  );
}

export function ImportMembers(): ReactElement {
  const state = useMemberImport();
  const job = state.job?.status === "failed" ? undefined : state.job;
  const issued = state.rows?.filter(({ action }) => action !== "skip") ?? [];
  const done = job?.status === "done";
  useLeaveGuard(!!job, askBeforeLeaving);
  return (
    <Page
      still
      label="Members"
      title="Import or export"
      footer={
        !job &&
        issued.length > 0 && (
          <Button
            needsServer
            label={`Import ${sayCount(issued.length, "member")}`}
            pending={state.busy}
            onPress={state.confirm}
          />
        )
      }
    >
      <FlatList
        tabIndex={0}
        data={done ? issued : state.rows}
        keyExtractor={({ email }) => email}
        contentContainerStyle={[columnStyle, styles.list]}
        renderItem={({ item }) => <RowCard row={item} done={done} />}
        ListHeaderComponent={
          <Down gap={14} style={styles.header}>
            <Callout text={state.job?.message} />
            {job ? (
              <Finishing job={job} slips={issued} />
            ) : (
              <Choosing {...state} />
            )}
          </Down>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8, paddingBottom: 20 },
  header: { marginBottom: 8 },
});
