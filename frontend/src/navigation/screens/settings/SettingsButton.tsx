import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { RoundButton } from "../../../components/IconButton";

export function SettingsButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <RoundButton
      glyph="settings-outline"
      label="Settings"
      onPress={() => navigation.navigate("GymSettings")}
    />
  );
}
