import { api, sayDay, t, type ServerStatus } from "@gym/contract";
import type { ReactElement } from "react";
import { Callout } from "../../../components/Callout";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { Loaded } from "../../../components/States";
import { useServer } from "../../../hooks/useServer";

function troublesOf(status: ServerStatus): string[] {
  const { outage, backupFailure, clockJump, untrustedProxy } = status;
  return [
    outage && t(`server.outage.${outage}`),
    backupFailure && t(`server.backupFailure.${backupFailure}`),
    clockJump && t("server.clockJump", clockJump),
    untrustedProxy && t("server.untrustedProxy", { address: untrustedProxy }),
  ].filter((text): text is string => !!text);
}

function StatusRows({ status }: { status: ServerStatus }): ReactElement {
  const troubles = troublesOf(status);
  const day = status.lastGoodBackupOn;
  return (
    <>
      {troubles.map((text) => (
        <Callout key={text} text={text} />
      ))}
      <RowGroup>
        <Row
          label={t("server.state")}
          value={t(
            troubles.length ? "server.needsAttention" : "server.noTrouble",
          )}
        />
        <Row
          label={t("server.lastGoodBackup")}
          value={day ? sayDay(day, "full") : t("server.noBackupYet")}
        />
      </RowGroup>
    </>
  );
}

/** The part of Settings that tells staff whether their data is safe. */
export function ServerSection(): ReactElement {
  return (
    <Section label={t("server.section")}>
      <Loaded query={useServer(api.serverStatus, {})}>
        {(status) => <StatusRows status={status} />}
      </Loaded>
    </Section>
  );
}
