import {
  CommonActions,
  useNavigation,
  type NavigationState,
} from "@react-navigation/native";
import { useEffect } from "react";
import { useCan } from "../../hooks/useCan";
import { listBeside } from "../paths";
import { useShortcuts } from "../useShortcuts";

/** Escape and the slash, and the list that belongs beside an item which was opened from a link. */
export function useStackKeys(
  { routes, index }: NavigationState,
  split: boolean,
): void {
  const navigation = useNavigation();
  useShortcuts({
    close: () => void (index > 0 && navigation.goBack()),
    openSearch: useCan("manageMembers")
      ? () =>
          navigation.navigate("StaffTabs", { screen: "Members" }, { pop: true })
      : undefined,
  });

  const list = split && listBeside(routes[0]?.name ?? "");
  useEffect(() => {
    if (!list) return undefined;
    const tabs = { name: "StaffTabs", params: { screen: list } };
    // The navigator takes no action until it has finished mounting.
    const timer = setTimeout(() =>
      navigation.dispatch((state) =>
        CommonActions.reset({
          index: state.routes.length,
          routes: [
            tabs,
            ...state.routes.map(({ key, name, params }) => ({
              key,
              name,
              params,
            })),
          ],
        }),
      ),
    );
    return () => clearTimeout(timer);
  }, [list, navigation]);
}
