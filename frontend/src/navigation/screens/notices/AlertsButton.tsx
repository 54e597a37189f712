import { t } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";
import { useUnreadAlerts } from "./useUnreadAlerts";

export function AlertsButton(): ReactElement {
  const navigation = useNavigation();
  const { unread } = useUnreadAlerts();
  return (
    <IconButton
      icon="notifications-outline"
      label={t(unread ? "notices.titleWithNew" : "notices.title")}
      marked={unread}
      onPress={() => navigation.navigate("Alerts")}
    />
  );
}
