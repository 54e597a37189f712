import { api, sayWhen, type SignedInDevice } from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { ItemCard } from "../../../components/ItemCard";
import { VStack } from "../../../components/Stacks";
import { Page } from "../../../components/Page";
import { Loaded } from "../../../components/States";
import { signOut } from "../../../context/account";
import { useServer } from "../../../hooks/useServer";
import { useWrite } from "../../../hooks/useWrite";

function DeviceCard({ device }: { device: SignedInDevice }): ReactElement {
  const name = device.name ?? "Unnamed device";
  const end = useWrite(async () => {
    if (device.current) return signOut();
    await call(api.signOutDevice, { params: { id: device.id } });
    return `${name} is signed out`;
  });
  return (
    <ItemCard
      title={name}
      detail={
        device.current ? "This device" : `Last used ${sayWhen(device.lastUsed)}`
      }
      trailing={
        <Button
          compact
          look="outline"
          label="Sign out"
          spoken={`Sign out ${device.current ? "this device" : name}`}
          needsServer={!device.current}
          pending={end.pending}
          onPress={() => end.run()}
        />
      }
    />
  );
}

export function Devices(): ReactElement {
  return (
    <Page label="Your account" title="Signed-in devices">
      <VStack>
        <Loaded query={useServer(api.devices, {})}>
          {({ items }) =>
            items.map((device) => (
              <DeviceCard key={device.id} device={device} />
            ))
          }
        </Loaded>
      </VStack>
    </Page>
  );
}
