import { lazy, Suspense, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { MonthGridProps } from "./MonthCalendar";
import { Loading } from "./States";

// The calendar library is large, and no first screen needs it.
const MonthCalendar = lazy(() => import("./MonthCalendar"));

export function MonthGrid(props: MonthGridProps): ReactElement {
  return (
    <View style={styles.space}>
      <Suspense fallback={<Loading />}>
        <MonthCalendar {...props} />
      </Suspense>
    </View>
  );
}

// As high as the calendar, so that the sheet does not jump when it arrives.
const styles = StyleSheet.create({ space: { minHeight: 340 } });
