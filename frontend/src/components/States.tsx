import { t } from "@gym/contract";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { failureOf } from "../api/failure";
import { useColors } from "../theme/colors";
import { useOnline, type Loadable } from "../hooks/useServer";
import { Button } from "./Button";
import { VStack } from "./Stacks";
import { AppText } from "./AppText";

export function EmptyState({
  text,
  children,
}: {
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <VStack gap={14} style={[styles.empty, { borderColor: useColors().rule }]}>
      <AppText kind="detail" color="secondary" centered>
        {text}
      </AppText>
      {children}
    </VStack>
  );
}

export function Loading(): ReactElement {
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={useColors().secondary}
      style={styles.loading}
    />
  );
}

type Props<T> = { query: Loadable<T>; children: (data: T) => ReactNode };

/** Shows a query's data, however old, or else why there is none. */
export function Loaded<T>({ query, children }: Props<T>): ReactElement {
  const online = useOnline();
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (!online) return <EmptyState text={t("common.notSavedOffline")} />;
  if (!query.error) return <Loading />;
  // Only a link can name something that is not there, or is no id at all.
  const failure = failureOf(query.error);
  if (failure.is("NOT_FOUND") || failure.refusal.fields?.id)
    return <EmptyState text={t("common.notHere")} />;
  return (
    <EmptyState text={query.error.message}>
      <Button
        compact
        look="outline"
        label={t("common.tryAgain")}
        onPress={query.refetch}
      />
    </EmptyState>
  );
}

export function ShowMore({
  pages,
}: {
  pages: { loadMore?: () => void; loadingMore: boolean };
}): ReactElement | undefined {
  return (
    pages.loadMore && (
      <Button
        look="quiet"
        label={t("common.showMore")}
        needsServer
        pending={pages.loadingMore}
        onPress={pages.loadMore}
      />
    )
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: "center",
    borderRadius: 12,
    borderWidth: 1,
    borderStyle: "dashed",
    paddingHorizontal: 20,
    paddingVertical: 28,
  },
  loading: { paddingVertical: 40 },
});
