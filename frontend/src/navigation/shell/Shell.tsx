import { can } from "@gym/contract";
import type { NavigationState } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SheetHost } from "../../components/SheetHost";
import { Banner } from "../../components/Banner";
import { ToastHost } from "../../components/ToastHost";
import { COLUMN_WIDTH } from "../../constants/layout";
import { useAccount } from "../../context/account";
import { closeAllSheets, leaveSheets } from "../../context/sheets";
import { hideToast } from "../../context/toasts";
import { useAppMode } from "../../hooks/useAppMode";
import { useOnline } from "../../hooks/useServer";
import { AccountEffects } from "../screens/access/AccountEffects";
import { MemberEffects } from "./MemberEffects";
import { NotificationHint } from "../screens/notices/NotificationHint";
import { StaffEffects } from "./StaffEffects";
import { VersionWatch } from "../screens/releases/VersionWatch";

type Props = {
  state: NavigationState;
  children: ReactNode;
};

/** What surrounds every screen. The banners sit above the navigator, so no screen can miss them and they cover nothing. */
export function Shell({ state, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const member = useAccount((account) => account.member);
  const mode = useAppMode();
  const online = useOnline();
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
      <View style={styles.banners}>
        <VersionWatch atRest={state.index === 0 && !!member} />
        {!online && (
          <Banner
            testID="offline"
            icon="cloud-offline-outline"
            text="Offline"
          />
        )}
        {mode === "member" && <NotificationHint />}
      </View>
      <View role="main" style={styles.fill}>
        {children}
      </View>
      {member && (
        <View key={member.id}>
          <AccountEffects />
          {can(member.role, "holdPlaces") ? (
            <MemberEffects />
          ) : (
            <StaffEffects />
          )}
        </View>
      )}
      <SheetHost />
      <ToastHost />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banners: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    paddingHorizontal: 12,
  },
});
