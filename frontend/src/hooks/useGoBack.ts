import { CommonActions, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Leaves this screen. Opened from a link, it may have nothing under it, and then goes to the first screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else
      navigation.dispatch((state) =>
        CommonActions.reset({ routes: [{ name: state.routeNames[0] ?? "" }] }),
      );
  }, [navigation]);
}
