import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";

export function SettingsButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label="Settings"
      onPress={() => navigation.navigate("GymSettings")}
    />
  );
}
