import { t } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";
import { useDeskLayout } from "../../useOwnPanes";

export function SettingsButton(): ReactElement | null {
  const navigation = useNavigation();
  // The side rail leads there.
  if (useDeskLayout()) return null;
  return (
    <IconButton
      icon="settings-outline"
      label={t("tab.settings")}
      onPress={() => navigation.navigate("GymSettings")}
    />
  );
}
