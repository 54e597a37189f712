import { isOlderVersion, noteLines, t, type Release } from "@gym/contract";
import { useEffect, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { useDeviceMemory } from "../../../device/deviceMemory";
import { installedApp } from "../../../device/installedApp";
import { useRelease } from "../../../hooks/useRelease";
import { useWhenQuiet } from "../../../hooks/useWhenQuiet";
import { shortVersion } from "./phrases";
import { NewsCard } from "./UpdateNotice";

/** The one version that did not record that it had run. */
const FIRST_VERSION = "1.0.0";

/** The gym's own notes where it announced this version, and otherwise those that came with the app. */
function notesOn(version: string, release: Release | undefined): string[] {
  const announced =
    release?.notes.length &&
    !isOlderVersion(version, release.latest) &&
    !isOlderVersion(release.latest, version);
  return announced ? release.notes : noteLines(t("whatsNew.builtIn"));
}

function WhatsNew({ version }: { version: string }): ReactElement {
  const close = useCloseSheet();
  const { release } = useRelease();
  return (
    <NewsCard
      title={t("whatsNew.title", { version: shortVersion(version) })}
      notes={notesOn(version, release)}
    >
      <Button look="news" label={t("common.done")} onPress={close} />
    </NewsCard>
  );
}

/** Shows what is new once after each update, and never after a first install. */
export function useWhatsNew(atRest: boolean, quietForMs: number): void {
  const { version } = installedApp;
  const before = useDeviceMemory(
    ({ lastVersionRun, lastEmail }) =>
      lastVersionRun ?? (lastEmail ? FIRST_VERSION : null),
  );
  const updated = isOlderVersion(before, version);
  useEffect(() => {
    if (!updated) useDeviceMemory.setState({ lastVersionRun: version });
  }, [updated, version]);
  useWhenQuiet(atRest && updated && (version ?? false), quietForMs, () => {
    useDeviceMemory.setState({ lastVersionRun: version });
    if (version) openSheet(<WhatsNew version={version} />, { popup: true });
  });
}
