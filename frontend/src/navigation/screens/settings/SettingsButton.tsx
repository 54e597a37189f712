import { t } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";
import { useDeskLayout } from "../../useOwnPanes";
import { AlertsButton } from "../notices/AlertsButton";

export function SettingsButton(): ReactElement | null {
  const navigation = useNavigation();
  // The side rail leads there.
  if (useDeskLayout()) return null;
  return (
    <>
      <AlertsButton />
      <IconButton
        icon="settings-outline"
        label={t("tab.settings")}
        onPress={() => navigation.navigate("GymSettings")}
      />
    </>
  );
}
