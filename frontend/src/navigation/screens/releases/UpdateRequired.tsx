import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Card } from "../../../components/Card";
import { HStack } from "../../../components/Stacks";
import { Splash } from "../../../components/Splash";
import { NewThings } from "./UpdateNotice";
import { signOut, useAccount } from "../../../context/account";
import { installedApp } from "../../../device/installedApp";
import { useRelease } from "../../../hooks/useRelease";
import { startUpdate } from "./updating";

const WAYS_ON = {
  member: ["See or cancel my bookings", "BookingsOnly"],
  staff: ["App versions", "Versions"],
  nobody: ["Sign in to see your bookings", "SignIn"],
} as const;

export function UpdateRequired(): ReactElement {
  const navigation = useNavigation();
  const role = useAccount(({ member }) => member?.role);
  const { release, check } = useRelease();
  const checking = useMutation({ mutationFn: check });
  const [label, screen] =
    WAYS_ON[role === "coach" ? "nobody" : (role ?? "nobody")];
  return (
    <Splash
      testID="UpdateRequired"
      icon="arrow-up"
      title="Update to continue"
      subtitle={`Version ${installedApp.version} can no longer book classes. Your bookings and sessions are safe.`}
    >
      <Button look="news" label="Update" onPress={() => startUpdate(release)} />
      <Button
        look="outline"
        label={label}
        onPress={() => navigation.navigate(screen)}
      />
      <Callout
        tone="neutral"
        text={
          checking.isSuccess &&
          (checking.data
            ? "The update is still needed."
            : "Could not check. Try again later.")
        }
      />
      <HStack>
        <Button
          grow
          look="quiet"
          label="Check again"
          pending={checking.isPending}
          onPress={() => checking.mutate()}
        />
        {role && (
          <Button
            grow
            look="quiet"
            label="Sign out"
            onPress={() => void signOut()}
          />
        )}
      </HStack>
      {!!release?.notes.length && (
        <Card>
          <NewThings notes={release.notes} />
        </Card>
      )}
    </Splash>
  );
}
