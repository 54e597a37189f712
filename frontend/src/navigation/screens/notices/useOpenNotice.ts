import type { PushedNotice } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { closeAllSheets } from "../../../context/sheets";

/** Goes to what a notice is about. */
export function useOpenNotice(): (notice: PushedNotice) => void {
  const navigation = useNavigation();
  const openTab = (screen: "Profile" | "MyBookings"): void =>
    navigation.navigate("MemberTabs", { screen }, { pop: true });
  return ({ type, sessionId, requestId, creditId }) => {
    closeAllSheets();
    if (type === "renewal_decided" || type === "membership_changed")
      openTab("Profile");
    else if (type === "fixed_slots_booked") openTab("MyBookings");
    else if (requestId) navigation.navigate("Recovery", { id: requestId });
    else if (creditId) navigation.navigate("FindClass", { creditId });
    else if (sessionId) navigation.navigate("ClassDetail", { id: sessionId });
    else navigation.navigate("Alerts");
  };
}
