import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import {
  createStaticNavigation,
  type StaticParamList,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { useAccount } from "../context/account";
import { useAppMode } from "../hooks/useAppMode";
import { linked } from "./linked";
import { fromDesk } from "./onDemand";
import { oneItemAtATime } from "./oneItemAtATime";
import { NavigatorFrame, ScreenFrame } from "./ScreenFrame";
import { Devices } from "./screens/access/Devices";
import { SecureAccount } from "./screens/access/SecureAccount";
import { Privacy } from "./screens/access/Privacy";
import { SignIn } from "./screens/access/SignIn";
import { UpdateRequired } from "./screens/releases/UpdateRequired";
import { Alerts } from "./screens/notices/Alerts";
import { BookingsOnly } from "./screens/releases/BookingsOnly";
import { ClassDetail } from "./screens/schedule/ClassDetail";
import { FindClass } from "./screens/recovery/FindClass";
import { MyBookings } from "./screens/bookings/MyBookings";
import { MyLedger } from "./screens/membership/MyLedger";
import { Profile } from "./screens/membership/Profile";
import { Recovery } from "./screens/recovery/Recovery";
import { Schedule } from "./screens/schedule/Schedule";
import { Sessions } from "./screens/membership/Sessions";
import { Shell } from "./shell/Shell";
import { TabBar } from "./TabBar";

// Off by default in a browser, where a hidden tab would then stay within reach of the keyboard.
if (Platform.OS === "web") enableScreens();

const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenFrame>{children}</ScreenFrame>
);

const TABS = {
  layout: (tabs: ComponentProps<typeof NavigatorFrame>) => (
    <NavigatorFrame {...tabs} />
  ),
  screenLayout,
  screenOptions: { headerShown: false },
  tabBar: (props: BottomTabBarProps) => <TabBar {...props} />,
};

const MemberTabs = createBottomTabNavigator({
  ...TABS,
  screens: linked({
    Schedule: { screen: Schedule },
    MyBookings: { screen: MyBookings },
    Sessions: { screen: Sessions },
    Profile: { screen: Profile },
  }),
});

const StaffTabs = createBottomTabNavigator({
  ...TABS,
  screens: linked({
    Week: { screen: fromDesk("Week") },
    Members: { screen: fromDesk("Members") },
    Requests: { screen: fromDesk("Requests") },
  }),
});

const useIsNobody = (): boolean => useAccount(({ member }) => !member);
const useSignedOutMode = (): boolean => useAppMode() === "signedOut";
const useUnsecuredMode = (): boolean => useAppMode() === "unsecured";
const useOutdatedMode = (): boolean => useAppMode() === "outdated";
const useMemberMode = (): boolean => useAppMode() === "member";
const useDeskMode = (): boolean => useAppMode() === "desk";

const OWN_ACCOUNT = linked({
  Alerts: { screen: Alerts },
  Devices: { screen: Devices },
  Privacy: { screen: Privacy },
});

// One group exists at a time, and opens on its first screen.
const RootStack = createNativeStackNavigator({
  layout: (stack) => <Shell {...stack} />,
  UNSTABLE_router: oneItemAtATime,
  // An address that was opened while signed out is shown after signing in.
  UNSTABLE_routeNamesChangeBehavior: "lastUnhandled",
  screenLayout,
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: {
      if: useSignedOutMode,
      screens: linked({
        SignIn: { screen: SignIn },
        Privacy: { screen: Privacy },
      }),
    },
    Locked: {
      if: useUnsecuredMode,
      screens: linked({ SecureAccount: { screen: SecureAccount } }),
    },
    Outdated: {
      if: useOutdatedMode,
      screens: linked({
        UpdateRequired: { screen: UpdateRequired },
        SignIn: { screen: SignIn, if: useIsNobody },
        Privacy: { screen: Privacy },
        BookingsOnly: { screen: BookingsOnly },
        Versions: { screen: fromDesk("Versions") },
      }),
    },
    Member: {
      if: useMemberMode,
      screens: {
        MemberTabs,
        ...linked({
          ClassDetail: { screen: ClassDetail },
          FindClass: { screen: FindClass },
          Recovery: { screen: Recovery },
          MyLedger: { screen: MyLedger },
        }),
        ...OWN_ACCOUNT,
      },
    },
    Staff: {
      if: useDeskMode,
      screens: {
        StaffTabs,
        ...linked({
          Roster: { screen: fromDesk("Roster") },
          Publish: { screen: fromDesk("Publish") },
          Template: { screen: fromDesk("Template") },
          MemberPage: { screen: fromDesk("MemberPage") },
          MemberHistory: { screen: fromDesk("MemberHistory") },
          GrantRecovery: { screen: fromDesk("GrantRecovery") },
          ImportMembers: { screen: fromDesk("ImportMembers") },
          Insights: { screen: fromDesk("Insights") },
          Decision: { screen: fromDesk("Decision") },
          GymSettings: { screen: fromDesk("GymSettings") },
          Versions: { screen: fromDesk("Versions") },
        }),
        ...OWN_ACCOUNT,
      },
    },
  },
});

export const Navigation = createStaticNavigation(RootStack);

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's own extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- filled in from the config above
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
