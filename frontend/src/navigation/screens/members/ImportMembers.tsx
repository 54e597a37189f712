import { t, type ImportRow } from "@gym/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { confirm } from "../../../components/Confirmation";
import { ItemCard } from "../../../components/ItemCard";
import { Page } from "../../../components/Page";
import { VStack } from "../../../components/Stacks";
import { WindowedList } from "../../../components/WindowedList";
import { useLeaveGuard } from "../../useLeaveGuard";
import { SlipActions } from "../access/SlipActions";
import { ImportFooter } from "./import/ImportFooter";
import { PreviewHeader } from "./import/PreviewHeader";
import { RowCard } from "./import/RowCard";
import { useMemberImport, type MemberImport } from "./import/useMemberImport";

function askBeforeLeaving(leave: () => void): void {
  confirm({
    title: t("members.import.leaveTitle"),
    intro: t("members.import.leaveIntro"),
    keep: t("members.import.stay"),
    choices: [{ label: t("members.import.leave"), look: "danger", run: leave }],
  });
}

/** Rows that ask something come first, then those that differ, then those with any other remark. */
function needsChecking(row: ImportRow): number {
  if (row.doubtful) return 3;
  if (row.differs) return 2;
  return row.remark && !row.memberId ? 1 : 0;
}

const Gap = (): ReactElement => <View style={styles.gap} />;

function PreviewList(state: MemberImport): ReactElement {
  const { answers, answer } = state;
  const rows = [...(state.report?.rows ?? [])].sort(
    (a, b) => needsChecking(b) - needsChecking(a),
  );
  return (
    <WindowedList
      data={rows}
      resetKey={state.fileName}
      keyExtractor={({ line }) => String(line)}
      renderItem={({ item }) => (
        <RowCard
          row={item}
          identity={answers.people?.[item.line]}
          onIdentify={(identity) =>
            answer({ people: { ...answers.people, [item.line]: identity } })
          }
        />
      )}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <VStack gap={18} style={styles.header}>
          <PreviewHeader {...state} />
        </VStack>
      }
    />
  );
}

export function ImportMembers(): ReactElement {
  const state = useMemberImport();
  const slips = state.result?.rows.flatMap(
    ({ fullName, email, temporaryPassword }) =>
      email && temporaryPassword ? { fullName, email, temporaryPassword } : [],
  );
  useLeaveGuard(slips ? slips.length > 0 : state.locked, askBeforeLeaving);
  return (
    <Page
      still
      label={t("members.title")}
      title={t("members.import.title")}
      footer={(state.report ?? state.failure) && <ImportFooter {...state} />}
    >
      {slips ? (
        <WindowedList
          data={slips}
          keyExtractor={({ email }) => email}
          renderItem={({ item }) => (
            <ItemCard
              title={item.fullName}
              detail={`${item.email}\n${item.temporaryPassword}`}
            />
          )}
          ItemSeparatorComponent={Gap}
          ListHeaderComponent={
            <VStack style={styles.header}>
              {slips.length > 0 && <SlipActions slips={slips} />}
            </VStack>
          }
        />
      ) : (
        <PreviewList {...state} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  gap: { height: 8 },
  header: { marginBottom: 12 },
});
