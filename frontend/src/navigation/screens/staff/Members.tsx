import { api, type AccessState } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { ItemCard } from "../../../components/ItemCard";
import { columnStyle, Page } from "../../../components/Page";
import { Pills } from "../../../components/Pills";
import { RoundButton } from "../../../components/RoundButton";
import { EmptyBox, Loaded, ShowMore } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useServer } from "../../../hooks/useServer";
import { sayMemberLine } from "../../../utils/phrases";
import { NewMemberSheet } from "./parts/NewMemberSheet";
import { SettingsButton } from "./parts/SettingsButton";
import { useMemberSearch } from "./parts/useMemberSearch";

type Filter = AccessState | "staff" | undefined;

const FILTERS: [Filter, string][] = [
  [undefined, "All"],
  ["active", "Active"],
  ["never_signed_in", "Never signed in"],
  ["temporary", "Temporary password"],
  ["deactivated", "Deactivated"],
  ["staff", "Staff"],
];

export function Members(): ReactElement {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<Filter>();
  const { box, members } = useMemberSearch(
    filter === "staff" ? { role: filter } : { access: filter },
  );
  const settings = useServer(api.settings, {}).data;
  return (
    <Page
      tab
      still
      label={members.data ? `${members.data.activeCount} active` : "Everyone"}
      title="Members"
      actions={
        <>
          <RoundButton
            glyph="add"
            label="New member"
            onPress={
              settings &&
              (() => openSheet(<NewMemberSheet settings={settings} />))
            }
          />
          <RoundButton
            glyph="document-text-outline"
            label="Import or export"
            onPress={() => navigation.navigate("ImportMembers")}
          />
          <SettingsButton />
        </>
      }
      pinned={
        <>
          {box}
          <Pills
            filter
            label="Show"
            options={FILTERS}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <FlatList
        data={members.data?.items}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[columnStyle, styles.list]}
        onEndReached={members.loadMore}
        ListEmptyComponent={
          <Loaded query={members}>
            {() => <EmptyBox text="Nobody matches" />}
          </Loaded>
        }
        ListFooterComponent={<ShowMore pages={members} />}
        renderItem={({ item }) => (
          <ItemCard
            title={item.fullName}
            detail={sayMemberLine(item)}
            onPress={() => navigation.navigate("MemberPage", { id: item.id })}
          />
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ list: { gap: 8, paddingBottom: 20 } });
