import { api, PLAN_MONTHS, sayMinutes } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Page } from "../../../components/Page";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { Loaded } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useMe } from "../../../hooks/useMe";
import { useServer } from "../../../hooks/useServer";
import { OwnAccount } from "../access/OwnAccount";
import { GymIdentitySheet } from "../planning/GymIdentitySheet";
import { GymRulesSheet } from "./SettingsSheets";

export function GymSettings(): ReactElement {
  const navigation = useNavigation();
  return (
    <Page label={useMe().fullName} title="Settings">
      <Section label="The gym">
        <Loaded query={useServer(api.settings, {})}>
          {(settings) => {
            const editIdentity = (): void =>
              openSheet(<GymIdentitySheet settings={settings} />);
            const editRules = (): void =>
              openSheet(<GymRulesSheet settings={settings} />);
            return (
              <RowGroup>
                <Row
                  label="Name"
                  value={settings.name}
                  onPress={editIdentity}
                />
                <Row
                  label="Time zone"
                  value={settings.timeZone}
                  onPress={editIdentity}
                />
                <Row
                  label="Cancel cutoff"
                  value={sayMinutes(settings.cancelCutoffMinutes)}
                  onPress={editRules}
                />
                <Row
                  label="Sessions in each plan"
                  detail={`${PLAN_MONTHS.join(", ")} months`}
                  value={PLAN_MONTHS.map(
                    (months) => settings.planSessions[months],
                  ).join(", ")}
                  onPress={editRules}
                />
                <Row
                  label="Class types and template"
                  onPress={() => navigation.navigate("Template")}
                />
                <Row
                  label="App versions"
                  onPress={() => navigation.navigate("Versions")}
                />
              </RowGroup>
            );
          }}
        </Loaded>
      </Section>
      <OwnAccount />
    </Page>
  );
}
