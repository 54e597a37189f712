import { api, t, type Member } from "@gym/contract";
import {
  useNavigation,
  type NavigationProp,
  type StaticScreenProps,
} from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { columnStyle, Page } from "../../../components/Page";
import { HStack, VStack } from "../../../components/Stacks";
import { EmptyState, Loaded } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useBreakpoints } from "../../../hooks/useBreakpoints";
import { useServer } from "../../../hooks/useServer";
import { NewMemberSheet } from "../access/NewMemberSheet";
import { SettingsButton } from "../settings/SettingsButton";
import { MemberFilters } from "./MemberFilters";
import { MemberList } from "./MemberList";
import { TableHead, useIsSqueezed } from "./MemberTable";
import { findOnlyMatch, useFirstPage, type MemberPage } from "./useMemberPages";
import { useSearchBox } from "./useSearchBox";
import { filterOf, readParams, type MembersParams } from "./views";

function ListEnd({ total, activeCount }: MemberPage): ReactElement {
  const navigation = useNavigation();
  return (
    <VStack style={styles.end}>
      {total === 0 && <EmptyState text={t("members.noMatch")} />}
      {activeCount === 0 && (
        <EmptyState text={t("members.none")}>
          <Button
            compact
            look="outline"
            label={t("members.importList")}
            onPress={() => navigation.navigate("ImportMembers")}
          />
        </EmptyState>
      )}
    </VStack>
  );
}

export function Members({
  route: { params = {} },
}: StaticScreenProps<MembersParams | undefined>): ReactElement {
  const navigation = useNavigation();
  const { setParams } =
    useNavigation<NavigationProp<{ Members: MembersParams }, "Members">>();
  const { wide, cramped } = useBreakpoints();
  const toolsFitBesideTitle = !useIsSqueezed() && wide;
  const { view, ...sorting } = readParams(params);
  const open = ({ id }: Member): void =>
    navigation.navigate("MemberPage", { id });
  const { search, drawBox } = useSearchBox(params.search, (typed) =>
    setParams({ search: typed || undefined }),
  );
  const query = { ...filterOf(view), ...sorting, search };
  const members = useFirstPage(query);
  const openOnlyMatch = async (typed: string): Promise<void> => {
    const match = await findOnlyMatch({ ...query, search: typed });
    if (match) open(match);
  };
  const counts = useServer(api.memberCounts, {}).data;
  const importButton = (
    <IconButton
      icon="document-text-outline"
      label={t("members.import.title")}
      onPress={() => navigation.navigate("ImportMembers")}
    />
  );
  const tools = (
    <HStack>
      <VStack
        grow={!toolsFitBesideTitle}
        style={toolsFitBesideTitle && styles.search}
      >
        {drawBox(openOnlyMatch)}
      </VStack>
      {cramped && importButton}
      <Button
        compact
        label={t("members.new")}
        spoken={t("members.newSpoken")}
        onPress={() => openSheet(<NewMemberSheet />)}
      />
    </HStack>
  );
  return (
    <Page
      tab
      still
      wide
      label={counts ? t("members.current", counts) : t("members.everyone")}
      title={t("members.title")}
      actions={
        <>
          {toolsFitBesideTitle && tools}
          {!cramped && importButton}
          <SettingsButton />
        </>
      }
      pinned={
        <>
          {!toolsFitBesideTitle && tools}
          <MemberFilters
            view={view}
            counts={counts}
            onChange={(show) =>
              setParams({ show: show === "all" ? undefined : show })
            }
          />
          {wide && <TableHead {...sorting} onSort={setParams} />}
        </>
      }
    >
      {members.data ? (
        <MemberList
          query={query}
          firstPage={members.data}
          onOpen={open}
          footer={<ListEnd {...members.data} />}
        />
      ) : (
        <View style={columnStyle}>
          <Loaded query={members}>{() => null}</Loaded>
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { width: 230 },
  end: { paddingTop: 8 },
});
