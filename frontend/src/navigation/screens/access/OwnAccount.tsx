import { t, worksAtGym } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Row, RowGroup, SwitchRow } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { openSheet } from "../../../context/sheets";
import { useDeviceMemory } from "../../../device/deviceMemory";
import { installedApp } from "../../../device/installedApp";
import { useMe } from "../../../hooks/useMe";
import { UpdateCheckRow } from "../releases/UpdateCheckRow";
import { LanguageRow } from "../settings/LanguageRow";
import { DeletionRow } from "./DeletionRow";
import { PasswordSheet } from "./PasswordForm";
import { manageSecondFactor, setUpSecondFactor } from "./SecondFactorSheets";
import { signOutByChoice } from "./signingOut";

function SecondFactorRow(): ReactElement {
  const { secondFactor, recoveryCodesLeft, role } = useMe();
  return secondFactor ? (
    <Row
      label={t("factor.title")}
      value={t("factor.on")}
      onPress={() => manageSecondFactor(recoveryCodesLeft)}
    />
  ) : (
    <Row
      label={t("factor.title")}
      value={t("factor.off")}
      detail={worksAtGym(role) ? t("factor.recommended") : undefined}
      onPress={setUpSecondFactor}
    />
  );
}

/** The rows that every role has. */
export function OwnAccount(): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const sendsCrashReports = useDeviceMemory(
    (memory) => memory.sendsCrashReports,
  );
  return (
    <>
      <Section label={t("access.yourAccount")}>
        <RowGroup>
          <Row label={t("access.email")} value={me.email ?? undefined} />
          <Row
            label={t(me.temporaryUntil ? "password.choose" : "password.change")}
            onPress={() => openSheet(<PasswordSheet />)}
          />
          {!me.temporaryUntil && <SecondFactorRow />}
          <Row
            label={t("devices.title")}
            onPress={() => navigation.navigate("Devices")}
          />
          <LanguageRow />
          <DeletionRow />
        </RowGroup>
      </Section>
      <Section label={t("access.thisApp")}>
        <RowGroup>
          <Row
            label={t("access.version")}
            value={installedApp.version ?? t("access.unknownVersion")}
          />
          <UpdateCheckRow />
          <SwitchRow
            label={t("access.crashReports")}
            detail={t("access.crashReportsDetail")}
            value={sendsCrashReports}
            onChange={(on) =>
              useDeviceMemory.setState({ sendsCrashReports: on })
            }
          />
          <Row
            label={t("privacy.title")}
            onPress={() => navigation.navigate("Privacy")}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <Row danger label={t("access.signOut")} onPress={signOutByChoice} />
      </RowGroup>
    </>
  );
}
