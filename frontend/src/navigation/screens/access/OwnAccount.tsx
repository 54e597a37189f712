import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Row, RowGroup, SwitchRow } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { updateHeadline } from "../releases/UpdateNotice";
import { signOut } from "../../../context/account";
import { openSheet } from "../../../context/sheets";
import { useDeviceMemory } from "../../../device/deviceMemory";
import { installedApp } from "../../../device/installedApp";
import { useMe } from "../../../hooks/useMe";
import { useRelease } from "../../../hooks/useRelease";
import { PasswordSheet } from "./PasswordForm";
import { openUpdateCard } from "../releases/updating";

function UpdateCheckRow(): ReactElement {
  const { release, standing, check } = useRelease();
  const checking = useMutation({ mutationFn: check });
  if (standing === "behind" && release) {
    return (
      <Row
        label="Check for updates"
        detail={updateHeadline(release.latest)}
        onPress={() => openUpdateCard(release)}
      />
    );
  }
  const answer = checking.data
    ? "You have the latest version"
    : "Could not check. Try again later";
  const detail = checking.isPending
    ? "Checking…"
    : checking.isSuccess
      ? answer
      : undefined;
  return (
    <Row
      label="Check for updates"
      detail={detail}
      onPress={() => checking.mutate()}
    />
  );
}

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
          <Row label="E-mail" value={me.email} />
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
