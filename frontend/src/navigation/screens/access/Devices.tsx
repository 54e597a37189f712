import { api, t, type SignedInDevice } from "@gym/contract";
import { useState, type ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { confirm } from "../../../components/Confirmation";
import { ItemCard } from "../../../components/ItemCard";
import { Page } from "../../../components/Page";
import { VStack } from "../../../components/Stacks";
import { Loaded } from "../../../components/States";
import { Tag } from "../../../components/Tag";
import { useServer } from "../../../hooks/useServer";
import { useWrite } from "../../../hooks/useWrite";
import { requireRecentPassword } from "./AskPasswordSheet";
import { signOutByChoice } from "./signingOut";

type CardProps = { device: SignedInDevice; signedOut: boolean };

function DeviceCard({ device, signedOut }: CardProps): ReactElement {
  const name = device.name ?? t("devices.unnamed");
  const end = useWrite<void>(async (_, send) => {
    await requireRecentPassword();
    await send(api.signOutDevice, { params: { id: device.id } });
    return t("devices.isSignedOut", { name });
  });
  const action = device.current ? (
    <Button
      compact
      look="outline"
      label={t("access.signOut")}
      spoken={t("devices.signOutThis")}
      onPress={signOutByChoice}
    />
  ) : (
    <Button
      compact
      look="outline"
      label={t("access.signOut")}
      spoken={t("devices.signOutNamed", { name })}
      needsServer
      pending={end.pending}
      onPress={() => end.run()}
    />
  );
  const use = device.current
    ? t("devices.this")
    : t("devices.lastUsed", { when: device.lastUsed });
  return (
    <ItemCard
      title={name}
      detail={`${use}\n${t("devices.since", { when: device.since })}`}
      trailing={signedOut ? <Tag label={t("devices.signedOut")} /> : action}
    />
  );
}

function confirmSignOutOthers(): void {
  confirm({
    title: t("devices.othersTitle"),
    intro: t("devices.othersIntro"),
    choices: [
      {
        label: t("devices.others"),
        run: async (send) => {
          await requireRecentPassword();
          await send(api.signOutOtherDevices);
        },
      },
    ],
  });
}

/** A device keeps its row until the screen is left, so that no other row slides under a second tap. */
function DeviceList({ devices }: { devices: SignedInDevice[] }): ReactElement {
  const [rows, setRows] = useState(() =>
    [...devices].sort((a, b) => Number(b.current) - Number(a.current)),
  );
  const added = devices.filter(({ id }) => !rows.some((row) => row.id === id));
  if (added.length > 0) setRows([...rows, ...added]);
  return (
    <VStack>
      {rows.map((row) => {
        const standing = devices.find(({ id }) => id === row.id);
        return (
          <DeviceCard
            key={row.id}
            device={standing ?? row}
            signedOut={!standing}
          />
        );
      })}
      <AppText kind="small">{t("devices.advice")}</AppText>
      {devices.length > 2 && (
        <Button
          needsServer
          look="outline"
          label={t("devices.others")}
          onPress={confirmSignOutOthers}
        />
      )}
    </VStack>
  );
}

export function Devices(): ReactElement {
  return (
    <Page label={t("access.yourAccount")} title={t("devices.title")}>
      <Loaded query={useServer(api.devices, {}, { gcTime: 0 })}>
        {({ items }) => <DeviceList devices={items} />}
      </Loaded>
    </Page>
  );
}
