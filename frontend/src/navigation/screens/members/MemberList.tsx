import { t, type MemberEntry } from "@gym/contract";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { ItemCard } from "../../../components/ItemCard";
import { WindowedList } from "../../../components/WindowedList";
import { useBreakpoints } from "../../../hooks/useBreakpoints";
import { useGymClock } from "../../../hooks/useGymClock";
import { useColors } from "../../../theme/colors";
import { DeletionRequests } from "../access/DeletionRequests";
import { TABLE_ROW_HEIGHT, TableRow } from "./MemberTable";
import { sayMemberLine } from "./phrases";
import { useMemberAt, type MemberPage } from "./useMemberPages";
import type { MemberFilter } from "./views";

type Props = {
  query: MemberFilter;
  firstPage: MemberPage;
  onOpen: (member: MemberEntry) => void;
};

type RowProps = Props & { position: number; today: string; wide: boolean };

function MemberRow({
  position,
  query,
  firstPage,
  onOpen,
  today,
  wide,
}: RowProps): ReactElement {
  const colors = useColors();
  const {
    data: member,
    error,
    refetch,
  } = useMemberAt(position, query, firstPage);
  const withAccess = !!(query.access ?? query.role);
  if (!member)
    return (
      <View
        style={[
          wide ? styles.blankRow : [styles.blankCard, styles.spaced],
          { backgroundColor: colors.card, borderColor: colors.edge },
        ]}
      >
        {!!error && (
          <Button
            look="quiet"
            label={t("members.rowFailed")}
            onPress={refetch}
          />
        )}
      </View>
    );
  const open = (): void => onOpen(member);
  return wide ? (
    <TableRow {...{ member, today, withAccess }} onPress={open} />
  ) : (
    <View style={styles.spaced}>
      <ItemCard
        title={member.fullName}
        detail={sayMemberLine(member, today, withAccess)}
        onPress={open}
      />
    </View>
  );
}

/** Cards on a phone, and a table's rows in a wide window. */
export function MemberList({
  footer,
  ...props
}: Props & { footer: ReactElement | null }): ReactElement {
  const { wide } = useBreakpoints();
  const { today } = useGymClock();
  const positions = [...Array(props.firstPage.total).keys()];
  return (
    <WindowedList
      wide
      data={positions}
      resetKey={JSON.stringify([props.query, wide])}
      keyExtractor={String}
      renderItem={({ item }) => (
        <MemberRow {...props} position={item} today={today} wide={wide} />
      )}
      ListHeaderComponent={<DeletionRequests />}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: 8 },
  blankCard: {
    height: 70,
    borderRadius: 16,
    borderWidth: 1,
    justifyContent: "center",
  },
  blankRow: { height: TABLE_ROW_HEIGHT, borderTopWidth: 1 },
});
