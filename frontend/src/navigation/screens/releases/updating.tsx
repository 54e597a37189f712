import type { Release } from "@gym/contract";
import type { ReactElement } from "react";
import { confirm } from "../../../components/Confirmation";
import { CopyBox } from "../../../components/CopyBox";
import { UpdateCard } from "./UpdateNotice";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { useDeviceMemory } from "../../../device/deviceMemory";
import { installedApp } from "../../../device/installedApp";

export function startUpdate(release: Release | undefined): void {
  const storeUrl = release?.storeUrl ?? null;
  installedApp.update(storeUrl).catch(() =>
    confirm({
      title: "The store did not open",
      intro: storeUrl
        ? "Copy this address and open it in your browser."
        : "Open your app store and update this app there.",
      children: storeUrl && <CopyBox label="Store address" text={storeUrl} />,
      choices: [],
      keep: "Done",
    }),
  );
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
      notes={release.notes}
      onUpdate={update}
      onLater={close}
    />
  );
}

export function openUpdateCard(release: Release): void {
  useDeviceMemory.setState(({ versionCardsSeen }) => ({
    versionCardsSeen: [...new Set([...versionCardsSeen, release.latest])],
  }));
  openSheet(<VersionCard release={release} />, { popup: true });
}
