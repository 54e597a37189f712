import {
  api,
  sayMinutes,
  t,
  type GymSettings as Settings,
} from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { Loaded } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useCan } from "../../../hooks/useCan";
import { useMe } from "../../../hooks/useMe";
import { useServer } from "../../../hooks/useServer";
import { joined } from "../../../utils/phrases";
import { AccessSettings, SecondFactorAdvice } from "../access/AccessSettings";
import { useDeskLayout } from "../../useOwnPanes";
import { OwnAccount } from "../access/OwnAccount";
import { PlansSection, UpcomingLimitRow } from "../membership/PlanSettings";
import { DeviceAlertsSection } from "../notices/DeviceAlerts";
import { AutoPublishRow } from "../planning/AutoPublishRow";
import { GymIdentitySheet } from "../planning/GymIdentitySheet";
import { WaitlistCutoffRow } from "../roster/WaitlistCutoffRow";
import { LANGUAGE_NAMES } from "./LanguageRow";
import { ServerSection } from "./ServerSection";
import { CancelCutoffSheet, GymLanguageSheet } from "./SettingsSheets";

function GymRows({ settings }: { settings: Settings }): ReactElement {
  const navigation = useNavigation();
  const editIdentity = (): void =>
    openSheet(<GymIdentitySheet settings={settings} />);
  return (
    <>
      <Section label={t("settings.gym")}>
        <RowGroup>
          <Row
            label={t("settings.name")}
            value={settings.name}
            onPress={editIdentity}
          />
          <Row
            label={t("settings.timeZone")}
            value={settings.timeZone}
            onPress={editIdentity}
          />
          <Row
            label={t("settings.languageAndClock")}
            value={joined(
              LANGUAGE_NAMES[settings.language],
              t(`settings.clock${settings.clock}`),
            )}
            onPress={() => openSheet(<GymLanguageSheet settings={settings} />)}
          />
          <Row
            label={t("settings.versions")}
            onPress={() => navigation.navigate("Versions")}
          />
        </RowGroup>
      </Section>
      <Section label={t("settings.classes")}>
        <RowGroup>
          <Row
            label={t("settings.template")}
            onPress={() => navigation.navigate("Template")}
          />
          <AutoPublishRow settings={settings} />
          <Row
            label={t("settings.cancelCutoff")}
            value={sayMinutes(settings.cancelCutoffMinutes)}
            onPress={() => openSheet(<CancelCutoffSheet settings={settings} />)}
          />
          <WaitlistCutoffRow settings={settings} />
          <UpcomingLimitRow settings={settings} />
        </RowGroup>
      </Section>
      <PlansSection />
      <AccessSettings settings={settings} />
    </>
  );
}

export function GymSettings(): ReactElement {
  const enabled = useCan("manageSettings");
  const query = useServer(api.settings, {}, { enabled });
  return (
    <Page
      tab={useDeskLayout()}
      label={useMe().fullName}
      title={t("tab.settings")}
    >
      {enabled && (
        <>
          <SecondFactorAdvice />
          <Loaded query={query}>
            {(settings) => <GymRows settings={settings} />}
          </Loaded>
          <ServerSection />
        </>
      )}
      <DeviceAlertsSection />
      <OwnAccount />
    </Page>
  );
}
