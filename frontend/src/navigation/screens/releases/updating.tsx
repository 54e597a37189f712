import { t, versionStatus, type Release } from "@gym/contract";
import type { ReactElement } from "react";
import { confirm } from "../../../components/Confirmation";
import { CopyBox } from "../../../components/CopyBox";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { showToast } from "../../../context/toasts";
import { useDeviceMemory } from "../../../device/deviceMemory";
import { installedApp } from "../../../device/installedApp";
import { useUnsavedCount } from "../../../hooks/useUnsavedWork";
import { UpdateCard } from "./UpdateNotice";

function offerStoreAddress(storeUrl: string | null): void {
  confirm({
    title: t("update.storeFailed"),
    intro: t(storeUrl ? "update.copyAddress" : "update.openStore"),
    children: storeUrl && (
      <CopyBox label={t("versions.storeUrl")} text={storeUrl} />
    ),
    choices: [],
    keep: t("common.done"),
  });
}

/** Opens the store, or in a browser reloads. A web app on the home screen is not asked before it reloads, so this checks. */
export function startUpdate(release: Release | undefined): void {
  if (installedApp.platform === "web" && useUnsavedCount.getState() > 0) {
    showToast({ title: t("update.finishFirst"), tone: "danger" });
    return;
  }
  const storeUrl = release?.storeUrl ?? null;
  installedApp.update(storeUrl).catch(() => offerStoreAddress(storeUrl));
}

/** The day from which this app will be blocked, if one is set. */
export function deadlineOf(release: Release): string | undefined {
  return versionStatus(installedApp.version, release) === "ending"
    ? release.upcoming?.requiredFrom
    : undefined;
}

/** The card shows by itself once for each version, and once more if that version gets a deadline. */
export function cardIdOf(release: Release): string {
  return [release.latest, deadlineOf(release)].filter(Boolean).join(" by ");
}

function VersionCard({ release }: { release: Release }): ReactElement {
  const close = useCloseSheet();
  const update = (): void => {
    close();
    startUpdate(release);
  };
  return (
    <UpdateCard
      latest={release.latest}
      installed={installedApp.version}
      requiredFrom={deadlineOf(release)}
      notes={release.notes}
      onUpdate={update}
      onLater={close}
    />
  );
}

export function openUpdateCard(release: Release): void {
  useDeviceMemory.setState(({ versionCardsSeen }) => ({
    versionCardsSeen: [...new Set([...versionCardsSeen, cardIdOf(release)])],
  }));
  openSheet(<VersionCard release={release} />, { popup: true });
}
