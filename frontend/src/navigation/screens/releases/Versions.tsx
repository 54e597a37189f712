import {
  api,
  NO_VERSION,
  t,
  type ReleaseReport,
  type StorePlatform,
} from "@gym/contract";
import { useState, type ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { confirmDiscard } from "../../../components/Confirmation";
import { Page } from "../../../components/Page";
import { Pills } from "../../../components/Pills";
import { Section } from "../../../components/Section";
import { HStack, VStack } from "../../../components/Stacks";
import { Loaded } from "../../../components/States";
import { Tag } from "../../../components/Tag";
import { installedApp } from "../../../device/installedApp";
import { useServer } from "../../../hooks/useServer";
import { sayStamp } from "../../../utils/phrases";
import { useLeaveGuard } from "../../useLeaveGuard";
import { DevicesInUse } from "./DevicesInUse";
import { sayRelease } from "./phrases";
import { confirmRestore, confirmWithdrawal } from "./ReleaseConfirmations";
import { ReleaseForm } from "./ReleaseForm";

type Props = { platform: StorePlatform; report: ReleaseReport };

function Announcements({ platform, report }: Props): ReactElement | null {
  if (report.changes.length === 0) return null;
  return (
    <Section label={t("versions.history")}>
      {report.changes.map((change, index) => {
        const release = sayRelease(change);
        return (
          <Card key={change.seq}>
            <VStack gap={2}>
              <AppText kind="strong">{release}</AppText>
              <AppText kind="small">
                {[...change.notes, sayStamp(change)].join("\n")}
              </AppText>
            </VStack>
            <HStack>
              {index === 0 ? (
                <Tag tone="good" label={t("versions.inForce")} />
              ) : (
                <Button
                  compact
                  needsServer
                  look="outline"
                  label={t("versions.restore")}
                  spoken={t("versions.restoreThis", { release })}
                  onPress={() => confirmRestore(platform, change.seq)}
                />
              )}
            </HStack>
          </Card>
        );
      })}
      {report.current.latest !== NO_VERSION && (
        <Button
          needsServer
          look="caution"
          label={t("versions.withdraw")}
          onPress={() => confirmWithdrawal(platform)}
        />
      )}
    </Section>
  );
}

export function Versions(): ReactElement {
  const [platform, setPlatform] = useState<StorePlatform>(
    installedApp.platform === "android" ? "android" : "ios",
  );
  const [dirty, setDirty] = useState(false);
  // The form starts afresh after its own save. A colleague's save leaves what is typed alone.
  const [saves, setSaves] = useState(0);
  const query = useServer(api.releaseReport, { params: { platform } });
  useLeaveGuard(dirty);
  const choose = (next: StorePlatform): void =>
    dirty && next !== platform
      ? confirmDiscard(() => setPlatform(next))
      : setPlatform(next);
  return (
    <Page label={t("versions.label")} title={t("versions.title")}>
      <Pills
        filter
        label={t("versions.platform")}
        options={[
          ["ios", t("versions.ios")],
          ["android", t("versions.android")],
        ]}
        value={platform}
        onChange={choose}
      />
      <Loaded query={query}>
        {(report) => (
          <>
            <DevicesInUse platform={platform} report={report} />
            <ReleaseForm
              key={`${platform} ${saves}`}
              platform={platform}
              current={report.current}
              onDirty={setDirty}
              onSaved={() => setSaves((count) => count + 1)}
            />
            <Announcements platform={platform} report={report} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
