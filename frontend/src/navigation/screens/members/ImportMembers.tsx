import { sayCount, sayDay, type ImportRow } from "@gym/contract";
import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { confirm } from "../../../components/Confirmation";
import { ItemCard } from "../../../components/ItemCard";
import { VStack } from "../../../components/Stacks";
import { columnStyle, Page } from "../../../components/Page";
import { Tag, type TagProps } from "../../../components/Tag";
import { useMemberImport } from "./useMemberImport";
import { joined } from "../../../utils/phrases";
import { Choosing, Finishing } from "./ImportSteps";
import { useLeaveGuard } from "../../useLeaveGuard";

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
            label={
              issued.some(({ action }) => action === "create")
                ? `Import ${sayCount(issued.length, "member")}`
                : `Replace ${sayCount(issued.length, "password")}`
            }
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
          <VStack gap={14} style={styles.header}>
            <Callout text={state.job?.message} />
            {job ? (
              <Finishing job={job} slips={issued} />
            ) : (
              <Choosing {...state} />
            )}
          </VStack>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8, paddingBottom: 20 },
  header: { marginBottom: 8 },
});
