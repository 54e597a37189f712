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

type Props<T> = { query: Loadable<T>; children: (data: T) => ReactNode };

/** Shows a query's data, however old, or else why there is none. */
export function Loaded<T>({ query, children }: Props<T>): ReactElement {
  const colors = useColors();
  const online = useOnline();
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (!online)
    return (
      <EmptyState text="This has not been saved for offline use. It will load when you are back online." />
    );
  if (!query.error)
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={colors.secondary}
        style={styles.loading}
      />
    );
  // Only a link can name something that is not there, or is no id at all.
  if (failureOf(query.error).is("NOT_FOUND", "INVALID_INPUT"))
    return (
      <EmptyState text="This is not here. It may have been removed, or the link is incomplete." />
    );
  return (
    <EmptyState text={query.error.message}>
      <Button
        compact
        look="outline"
        label="Try again"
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
        label="Show more"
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
