import { api, sayCount, type Member } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { ItemCard } from "../../../components/ItemCard";
import { columnStyle, Page } from "../../../components/Page";
import { Pills } from "../../../components/Pills";
import { HStack, VStack } from "../../../components/Stacks";
import { EmptyState, Loaded, ShowMore } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { NewMemberSheet } from "../access/NewMemberSheet";
import { SettingsButton } from "../settings/SettingsButton";
import { sayMemberLine } from "./phrases";
import { useMemberSearch, type MemberFilter } from "./useMemberSearch";

const FILTERS = {
  All: {},
  Active: { access: "active" },
  "Never signed in": { access: "never_signed_in" },
  "Temporary password": { access: "temporary" },
  "Ended or suspended": { membership: "lapsed" },
  Deactivated: { access: "deactivated" },
  Staff: { role: "staff" },
} satisfies Record<string, MemberFilter>;

type FilterName = keyof typeof FILTERS;

const FILTER_OPTIONS = (Object.keys(FILTERS) as FilterName[]).map(
  (name) => [name, name] as const,
);

export function Members(): ReactElement {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<FilterName>("All");
  const { today } = useGymClock();
  const open = ({ id }: Member): void =>
    navigation.navigate("MemberPage", { id });
  const { box, members } = useMemberSearch(FILTERS[filter], open);
  const settings = useServer(api.settings, {}).data;
  return (
    <Page
      tab
      still
      label={
        members.data ? sayCount(members.data.activeCount, "member") : "Everyone"
      }
      title="Members"
      actions={
        <>
          <IconButton
            icon="document-text-outline"
            label="Import or export"
            onPress={() => navigation.navigate("ImportMembers")}
          />
          <SettingsButton />
        </>
      }
      pinned={
        <>
          <HStack>
            <VStack grow>{box}</VStack>
            <Button
              compact
              label="New"
              spoken="New member"
              disabled={!settings}
              onPress={() =>
                settings && openSheet(<NewMemberSheet settings={settings} />)
              }
            />
          </HStack>
          <Pills
            filter
            label="Show"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      {/* Not a FlatList, whose window can stall in a fast scroll in a browser. Paging keeps this one short. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[columnStyle, styles.list]}
        scrollEventThrottle={100}
        onScroll={({
          nativeEvent: { contentSize, contentOffset, layoutMeasurement },
        }) => {
          const below = contentSize.height - contentOffset.y;
          if (below < 2 * layoutMeasurement.height) members.loadMore?.();
        }}
      >
        <Loaded query={members}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState text="Nobody matches" />
            ) : (
              items.map((member) => (
                <ItemCard
                  key={member.id}
                  title={member.fullName}
                  detail={sayMemberLine(member, today)}
                  onPress={() => open(member)}
                />
              ))
            )
          }
        </Loaded>
        {members.data?.activeCount === 0 ? (
          <EmptyState text="Add members one at a time with New, or all at once from a spreadsheet">
            <Button
              compact
              look="outline"
              label="Import a list"
              onPress={() => navigation.navigate("ImportMembers")}
            />
          </EmptyState>
        ) : (
          <ShowMore pages={members} />
        )}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ list: { gap: 8, paddingBottom: 20 } });
