import { can, t } from "@gym/contract";
import type { NavigationState } from "@react-navigation/native";
import {
  Suspense,
  useEffect,
  useRef,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SheetHost } from "../../components/SheetHost";
import { Banner } from "../../components/Banner";
import { ToastHost } from "../../components/ToastHost";
import { COLUMN_WIDTH } from "../../constants/layout";
import { useAccount } from "../../context/account";
import { useLocaleKey } from "../../context/language";
import { closeAllSheets, leaveSheets } from "../../context/sheets";
import { hideToast } from "../../context/toasts";
import { useAppMode } from "../../hooks/useAppMode";
import { useOnline } from "../../hooks/useServer";
import { AccountEffects } from "../screens/access/AccountEffects";
import { fromDesk } from "../onDemand";
import { Panes } from "../Panes";
import { NavigatorFrame } from "../ScreenFrame";
import { useDeskLayout, useOwnPanes } from "../useOwnPanes";
import { MemberEffects } from "./MemberEffects";
import { NotificationHint } from "../screens/notices/NotificationHint";
import { useStackKeys } from "./useStackKeys";
import { VersionWatch } from "../screens/releases/VersionWatch";

type Props = {
  state: NavigationState;
  descriptors: ComponentProps<typeof Panes>["descriptors"];
  /** The same stack, as the system draws it. */
  children: ReactNode;
};

const SideRail = fromDesk("SideRail");
const StaffEffects = fromDesk("StaffEffects");

/** What surrounds every screen. The banners sit above the navigator, so no screen can miss them and they cover nothing. */
export function Shell({ state, descriptors, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const member = useAccount((account) => account.member);
  const mode = useAppMode();
  const online = useOnline();
  const [deskLayout, ownPanes] = [useDeskLayout(), useOwnPanes()];
  useLocaleKey();
  useStackKeys(state, deskLayout);
  useEffect(() => closeAllSheets, [mode, member?.id]);
  // A browser's Back button changes the screen under a sheet.
  const top = state.routes[state.index];
  useEffect(() => leaveSheets, [top?.key, top?.state?.index]);
  // A toast follows the way back from what it reports, and does not follow to anywhere new.
  const depth = useRef(state.index);
  useEffect(() => {
    if (state.index > depth.current) hideToast();
    depth.current = state.index;
  }, [state.index]);
  useEffect(() => (member?.id ? hideToast : undefined), [member?.id]);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.row}>
        <Suspense>{deskLayout && <SideRail state={state} />}</Suspense>
        <View style={styles.fill}>
          <View style={styles.banners}>
            <VersionWatch atRest={state.index === 0 && !!member} />
            {!online && (
              <Banner
                testID="offline"
                icon="cloud-offline-outline"
                text={t("common.offline")}
              />
            )}
            {mode === "member" && <NotificationHint />}
          </View>
          <View role="main" style={styles.fill}>
            {ownPanes ? (
              <Panes
                state={state}
                descriptors={descriptors}
                split={deskLayout}
              />
            ) : (
              <NavigatorFrame state={state}>{children}</NavigatorFrame>
            )}
          </View>
          <ToastHost />
        </View>
      </View>
      {member && (
        <Suspense key={member.id}>
          <AccountEffects />
          {can(member.role, "holdPlaces") ? (
            <MemberEffects />
          ) : (
            <StaffEffects />
          )}
        </Suspense>
      )}
      <SheetHost />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flex: 1, flexDirection: "row" },
  banners: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    paddingHorizontal: 12,
  },
});
