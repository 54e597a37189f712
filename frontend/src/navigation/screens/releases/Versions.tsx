import {
  api,
  NO_VERSION,
  sayCount,
  versionStatus,
  type Release,
  type ReleaseReport,
  type StorePlatform,
} from "@gym/contract";
import { useState, type ReactElement } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { confirmDiscard } from "../../../components/Confirmation";
import { Page } from "../../../components/Page";
import { Pills } from "../../../components/Pills";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded } from "../../../components/States";
import { installedApp } from "../../../device/installedApp";
import { useServer } from "../../../hooks/useServer";
import { useWrite } from "../../../hooks/useWrite";
import { sayStamp } from "../../../utils/phrases";
import { ReleaseForm, saveRelease } from "./ReleaseForm";
import { useLeaveGuard } from "../../useLeaveGuard";

const PLATFORMS = [
  ["ios", "iOS"],
  ["android", "Android"],
] as const;
const STATUS_WORDS = {
  current: "Up to date",
  behind: "Sees the banner",
  blocked: "Blocked",
};

function sayRelease({ latest, minimum }: Release): string {
  if (latest === NO_VERSION) return "No notice";
  return `Latest ${latest}, ${minimum === NO_VERSION ? "no minimum" : `minimum ${minimum}`}`;
}

type Props = { platform: StorePlatform; report: ReleaseReport };

function Changes({ platform, report }: Props): ReactElement | null {
  const { previous, changes } = report;
  const restore = useWrite((next: Release) =>
    saveRelease(platform, report, next, () =>
      call(api.restoreRelease, { params: { platform } }),
    ),
  );
  if (!previous) return null;
  return (
    <Section label="Changes">
      <Button
        needsServer
        look="outline"
        label={`Restore: ${sayRelease(previous).toLowerCase()}`}
        pending={restore.pending}
        onPress={() => restore.run(previous)}
      />
      <RowGroup>
        {changes.map((change) => (
          <Row
            key={change.seq}
            label={sayRelease(change)}
            detail={sayStamp(change)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function DevicesInUse({
  report: { devices, current },
}: Pick<Props, "report">): ReactElement {
  return (
    <Section label="Devices active in the last 30 days">
      {devices.length === 0 ? (
        <EmptyState text="None yet" />
      ) : (
        <RowGroup>
          {devices.map(({ version, count }) => (
            <Row
              key={version}
              label={version}
              detail={STATUS_WORDS[versionStatus(version, current)]}
              value={sayCount(count, "device")}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function Versions(): ReactElement {
  const [platform, setPlatform] = useState<StorePlatform>(
    installedApp.platform === "android" ? "android" : "ios",
  );
  const [dirty, setDirty] = useState(false);
  useLeaveGuard(dirty);
  const choose = (next: StorePlatform): void =>
    dirty && next !== platform
      ? confirmDiscard(() => setPlatform(next))
      : setPlatform(next);
  return (
    <Page label="Tell members about an update" title="App versions">
      <Pills
        filter
        label="Platform"
        options={PLATFORMS}
        value={platform}
        onChange={choose}
      />
      <Loaded
        query={useServer(
          api.releaseReport,
          { params: { platform } },
          { staleTime: 0 },
        )}
      >
        {(report) => (
          <>
            <DevicesInUse report={report} />
            <ReleaseForm
              key={`${platform} ${report.changes[0]?.seq}`}
              platform={platform}
              report={report}
              onDirty={setDirty}
            />
            <Changes platform={platform} report={report} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
