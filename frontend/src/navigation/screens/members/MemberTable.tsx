import {
  daysApart,
  isUnlimited,
  MEMBER_SORTS,
  MONTH_END,
  sessionsLeft,
  t,
  type MemberEntry,
  type MemberSort,
} from "@gym/contract";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { HStack } from "../../../components/Stacks";
import { Tappable } from "../../../components/Tappable";
import { useOpenItemId } from "../../../hooks/useOpenItemId";
import { useColors } from "../../../theme/colors";
import { joined } from "../../../utils/phrases";
import { sayAccess } from "../access/phrases";
import { sayExceptions } from "./phrases";
import type { Sorting } from "./views";

export const TABLE_ROW_HEIGHT = 48;
const DAYS_COUNTED = 60;

/** In a window narrower than this, an open member leaves too little room for the whole table. */
const ROOM_FOR_BOTH = 1280;

export function useIsSqueezed(): boolean {
  const { width } = useWindowDimensions();
  return !!useOpenItemId() && width < ROOM_FOR_BOTH;
}

function useColumns(): readonly MemberSort[] {
  return useIsSqueezed() ? ["name", "left", "ends"] : MEMBER_SORTS;
}

type HeadProps = Sorting & { onSort: (sorting: Sorting) => void };

export function TableHead({ sort, order, onSort }: HeadProps): ReactElement {
  const shown = useColumns();
  const flipped = order === "asc" ? "desc" : "asc";
  return (
    <HStack gap={12} style={styles.head}>
      {shown.map((key) => {
        const column = t(`members.column.${key}`);
        const sorted = key === sort;
        return (
          <Tappable
            key={key}
            aria-label={t(
              sorted ? `members.sorted.${order}` : "members.sortBy",
              { column },
            )}
            onPress={() =>
              onSort({ sort: key, order: sorted ? flipped : "asc" })
            }
            style={columns[key]}
          >
            <HStack gap={2}>
              <AppText
                kind="label"
                color={sorted ? "text" : "secondary"}
                style={styles.heading}
              >
                {column}
              </AppText>
              {sorted && (
                <Icon
                  name={order === "asc" ? "arrow-up" : "arrow-down"}
                  size={13}
                />
              )}
            </HStack>
          </Tappable>
        );
      })}
    </HStack>
  );
}

function sayDate(day: string, today: string): string {
  const [year = 0, month = 0, date = 0] = day.split("-").map(Number);
  const name = t("date.months.short").split("|")[month - 1] ?? "";
  return t(
    today.startsWith(`${year}`) ? "members.shortDate" : "members.shortDateYear",
    { date, month: name, year },
  );
}

function sayLastClass(day: string, today: string): string {
  const days = daysApart(day, today);
  if (days > DAYS_COUNTED) return sayDate(day, today);
  if (days > 1) return t("members.daysAgo", { days });
  return t(days === 1 ? "members.yesterday" : "members.today");
}

type Cell = [text: string | undefined, needsAttention?: boolean];

function cellsOf(
  { membership, lastClass }: MemberEntry,
  today: string,
): Record<Exclude<MemberSort, "name">, Cell> {
  const counted = !!membership && !isUnlimited(membership);
  const left = sessionsLeft(membership);
  return {
    plan: [membership?.plan.name],
    left: counted ? [`${left}`, left <= MONTH_END.lowSessions] : [undefined],
    ends: membership
      ? [sayDate(membership.endDate, today), membership.endDate < today]
      : [undefined],
    last: lastClass
      ? [
          sayLastClass(lastClass, today),
          daysApart(lastClass, today) >= MONTH_END.absentDays,
        ]
      : [undefined],
  };
}

type RowProps = {
  member: MemberEntry;
  today: string;
  withAccess: boolean;
  onPress: () => void;
};

export function TableRow({
  member,
  today,
  withAccess,
  onPress,
}: RowProps): ReactElement {
  const colors = useColors();
  const isOpen = useOpenItemId() === member.id;
  const values = cellsOf(member, today);
  const cells = useColumns().flatMap((key) =>
    key === "name" ? [] : [[key, values[key]] as const],
  );
  const status = member.membership?.status ?? "active";
  const remark = joined(
    sayExceptions(member, today),
    member.active && status !== "active" && t(`members.status.${status}`),
    member.active && withAccess && sayAccess(member),
  );
  const spoken = cells.map(
    ([key, [text]]) => text && `${t(`members.column.${key}`)}: ${text}`,
  );
  return (
    <Tappable
      aria-label={joined(member.fullName, remark, ...spoken)}
      aria-current={isOpen}
      onPress={onPress}
      style={[
        styles.row,
        {
          backgroundColor: colors[isOpen ? "field" : "card"],
          borderColor: colors.edge,
        },
      ]}
    >
      <View style={columns.name}>
        <AppText kind="strong">{member.fullName}</AppText>
        {!!remark && <AppText kind="small">{remark}</AppText>}
      </View>
      {cells.map(([key, [text, needsAttention]]) => (
        <AppText
          key={key}
          kind="detail"
          color={needsAttention ? "danger" : "text"}
          style={columns[key]}
        >
          {text ?? "–"}
        </AppText>
      ))}
    </Tappable>
  );
}

const columns = StyleSheet.create({
  name: { flex: 6 },
  plan: { flex: 4 },
  left: { flex: 2, minWidth: 72 },
  ends: { flex: 3, minWidth: 88 },
  last: { flex: 3, minWidth: 96 },
});

const styles = StyleSheet.create({
  head: { paddingHorizontal: 12, marginBottom: -10 },
  heading: { flexShrink: 1 },
  row: {
    minHeight: TABLE_ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderTopWidth: 1,
  },
});
