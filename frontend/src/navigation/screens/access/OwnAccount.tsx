import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Row, RowGroup, SwitchRow } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { signOut } from "../../../context/account";
import { openSheet } from "../../../context/sheets";
import { useDeviceMemory } from "../../../device/deviceMemory";
import { installedApp } from "../../../device/installedApp";
import { useMe } from "../../../hooks/useMe";
import { UpdateCheckRow } from "../releases/UpdateCheckRow";
import { PasswordSheet } from "./PasswordForm";

/** The rows that members and staff both have. */
export function OwnAccount(): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const sendsCrashReports = useDeviceMemory(
    (memory) => memory.sendsCrashReports,
  );
  return (
    <>
      <Section label="Your account">
        <RowGroup>
          <Row label="E-mail" value={me.email ?? ""} />
          <Row
            label={
              me.temporaryUntil ? "Choose your password" : "Change password"
            }
            onPress={() => openSheet(<PasswordSheet />)}
          />
          <Row
            label="Signed-in devices"
            onPress={() => navigation.navigate("Devices")}
          />
        </RowGroup>
      </Section>
      <Section label="This app">
        <RowGroup>
          <Row label="Version" value={installedApp.version ?? "Unknown"} />
          <UpdateCheckRow />
          <SwitchRow
            label="Send crash reports"
            detail="Anonymous, and only to the gym"
            value={sendsCrashReports}
            onChange={(on) =>
              useDeviceMemory.setState({ sendsCrashReports: on })
            }
          />
          <Row label="Privacy" onPress={() => navigation.navigate("Privacy")} />
        </RowGroup>
      </Section>
      <RowGroup>
        <Row danger label="Sign out" onPress={() => void signOut()} />
      </RowGroup>
    </>
  );
}
