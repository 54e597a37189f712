import {
  api,
  t,
  versionStatus,
  type ReleaseReport,
  type StorePlatform,
} from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { Sheet } from "../../../components/Sheet";
import { EmptyState, Loaded } from "../../../components/States";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { useIsBlocked } from "../../../hooks/useRelease";
import { useServer } from "../../../hooks/useServer";

type SheetProps = {
  platform: StorePlatform;
  version: string;
  /** Missing while this app is itself blocked, and has no member pages. */
  openMember: ((id: string) => void) | undefined;
};

function WhoHasVersion({
  platform,
  version,
  openMember,
}: SheetProps): ReactElement {
  const close = useCloseSheet();
  const report = useServer(api.releaseReport, { params: { platform } });
  return (
    <Sheet
      title={t("versions.whoHas", { version })}
      footer={<Button look="quiet" label={t("common.close")} onPress={close} />}
    >
      <Loaded query={report}>
        {({ behind }) => (
          <RowGroup>
            {behind
              .filter((device) => device.version === version)
              .map(({ memberId, fullName, lastUsedOn }, index) => (
                <Row
                  key={`${memberId} ${index}`}
                  label={fullName}
                  detail={t("versions.lastUsed", { day: lastUsedOn })}
                  onPress={openMember && (() => openMember(memberId))}
                />
              ))}
          </RowGroup>
        )}
      </Loaded>
    </Sheet>
  );
}

type Props = { platform: StorePlatform; report: ReleaseReport };

/** How many devices run each version. An old version's row opens the list of whose they are. */
export function DevicesInUse({ platform, report }: Props): ReactElement {
  const navigation = useNavigation();
  const openMember = useIsBlocked()
    ? undefined
    : (id: string) => navigation.navigate("MemberPage", { id });
  return (
    <Section label={t("versions.devices")}>
      {report.devices.length === 0 ? (
        <EmptyState text={t("versions.noDevices")} />
      ) : (
        <RowGroup>
          {report.devices.map(({ version, count }) => {
            const status = versionStatus(version, report.current);
            const showWho = (): void =>
              openSheet(
                <WhoHasVersion {...{ platform, version, openMember }} />,
              );
            return (
              <Row
                key={version}
                label={version}
                detail={t(`versions.status.${status}`)}
                value={t("versions.deviceCount", { count })}
                onPress={status === "current" ? undefined : showWho}
              />
            );
          })}
        </RowGroup>
      )}
    </Section>
  );
}
