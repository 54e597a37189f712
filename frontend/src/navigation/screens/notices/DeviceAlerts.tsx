import { api, t, type MessageKey } from "@gym/contract";
import type { ReactElement } from "react";
import type { Send } from "../../../api/intent";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { usePushReaches } from "../../../context/pushRegistration";
import { notifier, type NotifyPermission } from "../../../device/notifier";
import { useOnline } from "../../../hooks/useServer";
import { useWrite, type Outcome } from "../../../hooks/useWrite";
import { useNotifyPermission } from "./useNotifyPermission";
import { useTurnOnAlerts } from "./useTurnOnAlerts";

const onPhone = !!notifier.openSettings;

const OBSTACLES = {
  askable: "notices.statusAskable",
  denied: onPhone ? "notices.statusDeniedPhone" : "notices.statusDeniedBrowser",
  needsHomeScreen: "notices.statusNeedsHomeScreen",
  unavailable: "notices.statusOpenOnly",
} as const satisfies Record<string, MessageKey>;

function statusOf(
  permission: NotifyPermission | undefined,
  pushReaches: boolean | undefined,
): { value: string; detail?: string } {
  if (permission && permission !== "granted")
    return { value: t("notices.off"), detail: t(OBSTACLES[permission]) };
  if (!permission || pushReaches === undefined)
    return { value: t("notices.checking") };
  if (pushReaches)
    return { value: t("notices.on"), detail: t("notices.statusOn") };
  return onPhone
    ? { value: t("notices.delayed"), detail: t("notices.statusDelayed") }
    : { value: t("notices.off"), detail: t("notices.statusOpenOnly") };
}

async function sendTest(_: void, send: Send): Promise<Outcome> {
  const { sent } = await send(api.sendTestAlert, { body: {} });
  usePushReaches.setState(sent);
  return sent
    ? t("notices.testSent")
    : { title: t("notices.testNotSent"), tone: "danger" };
}

/** Says whether this device gets alerts while the app is closed, and offers the next step or a test. */
export function DeviceAlertsSection(): ReactElement {
  const { permission } = useNotifyPermission();
  const { turnOn } = useTurnOnAlerts();
  const pushReaches = usePushReaches();
  const online = useOnline();
  const test = useWrite(sendTest);
  return (
    <Section label={t("notices.title")}>
      <RowGroup>
        <Row
          label={t("notices.thisDevice")}
          {...statusOf(permission, pushReaches)}
          onPress={turnOn}
        />
        {pushReaches && online && (
          <Row label={t("notices.sendTest")} onPress={() => test.run()} />
        )}
      </RowGroup>
    </Section>
  );
}
