import {
  can,
  type NoticeType,
  type PushedNotice,
  type Role,
} from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { closeAllSheets } from "../../../context/sheets";
import { useMe } from "../../../hooks/useMe";
import { SCREENS } from "../../paths";

type MemberTab = "Schedule" | "MyBookings" | "Profile";
type Place =
  MemberTab | "Week" | "Members" | "GymSettings" | "Devices" | "Alerts";

/** Where an alert leads when it names no request, make-up or class. "Start" is the app's first screen. */
const PLACES: Record<string, Place | "Start"> = {
  announcement: "Schedule",
  gym_closed: "Schedule",
  gym_reopened: "Schedule",
  class_changed: "MyBookings",
  class_cancelled: "MyBookings",
  fixed_slots_booked: "MyBookings",
  fixed_slot_missed: "MyBookings",
  waitlisted_at_publish: "MyBookings",
  fixed_slot_changed: "Profile",
  membership_changed: "Profile",
  membership_ending: "Profile",
  sessions_low: "Profile",
  renewal_decided: "Profile",
  weeks_published: "Week",
  week_missing: "Week",
  backup_failed: "GymSettings",
  new_device: "Devices",
  deletion_asked: "Members",
  update_available: "Start",
  update_required: "Start",
  update_required_soon: "Start",
  test: "Start",
} satisfies Partial<Record<NoticeType, Place | "Start">>;

/** Someone's role may have changed since the alert was sent. */
function placeFor(type: string, role: Role): Place {
  const place = PLACES[type] ?? "Alerts";
  if (place === "Start") return can(role, "holdPlaces") ? "Schedule" : "Week";
  return can(role, SCREENS[place].needs) ? place : "Alerts";
}

/** Goes to what a notice is about. */
export function useOpenNotice(): (notice: PushedNotice) => void {
  const { navigate } = useNavigation();
  const { role } = useMe();
  const isMember = can(role, "holdPlaces");
  const goTo = (place: Place): void => {
    if (place === "Week" || place === "Members")
      navigate("StaffTabs", { screen: place }, { pop: true });
    else if (
      place === "Schedule" ||
      place === "MyBookings" ||
      place === "Profile"
    )
      navigate("MemberTabs", { screen: place }, { pop: true });
    else navigate(place);
  };
  return ({ type, sessionId, requestId, creditId }) => {
    closeAllSheets();
    // A renewal is a request too, but it is shown on Profile.
    if (PLACES[type] === "Profile") goTo(placeFor(type, role));
    else if (requestId && isMember) navigate("Recovery", { id: requestId });
    else if (requestId && can(role, "decideRequests"))
      navigate("Decision", { id: requestId });
    else if (creditId && isMember) navigate("FindClass", { creditId });
    else if (sessionId)
      navigate(isMember ? "ClassDetail" : "Roster", { id: sessionId });
    else goTo(placeFor(type, role));
  };
}
