import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from "@react-navigation/native";
import { listBeside } from "./paths";

type State = StackNavigationState<ParamListBase>;

/** An item that is opened from a list takes the place of the one beside that list, which may first ask to stay. */
export function oneItemAtATime<Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) => {
      const { name = "" } = (action.payload ?? {}) as { name?: string };
      if (action.type !== "NAVIGATE" || !listBeside(name))
        return stack.getStateForAction(state, action, options);
      const list = state.routes.findLastIndex(
        (route) => !listBeside(route.name),
      );
      const opener = state.routes.findIndex(({ key }) => key === action.source);
      const from =
        list >= 0 && opener <= list && action.source
          ? { ...state, index: list, routes: state.routes.slice(0, list + 1) }
          : state;
      return stack.getStateForAction(from, action, options);
    },
  };
}
