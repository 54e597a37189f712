import { can, t } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Card } from "../../../components/Card";
import { Splash } from "../../../components/Splash";
import { HStack } from "../../../components/Stacks";
import { signOut, useAccount } from "../../../context/account";
import { installedApp } from "../../../device/installedApp";
import { useRelease } from "../../../hooks/useRelease";
import { NewThings } from "./UpdateNotice";
import { startUpdate } from "./updating";

export function UpdateRequired(): ReactElement {
  const navigation = useNavigation();
  const role = useAccount(({ member }) => member?.role);
  const { release, check } = useRelease();
  const checking = useMutation({ mutationFn: check });
  const stillOpen = [
    [!role, t("update.blocked.signIn"), "SignIn"],
    [can(role, "holdPlaces"), t("update.blocked.bookings"), "BookingsOnly"],
    [can(role, "manageReleases"), t("versions.title"), "Versions"],
  ] as const;
  return (
    <Splash
      testID="UpdateRequired"
      icon="arrow-up"
      title={t("update.blocked.title")}
      subtitle={t("update.blocked.why", {
        version: installedApp.version ?? "",
      })}
    >
      <Button
        look="news"
        label={t("update.action")}
        onPress={() => startUpdate(release)}
      />
      {stillOpen.map(
        ([open, label, screen]) =>
          open && (
            <Button
              key={screen}
              look="outline"
              label={label}
              onPress={() => navigation.navigate(screen)}
            />
          ),
      )}
      <Callout
        tone="neutral"
        text={
          checking.isSuccess &&
          t(checking.data ? "update.blocked.still" : "update.checkFailed")
        }
      />
      <HStack>
        <Button
          grow
          look="quiet"
          label={t("update.blocked.checkAgain")}
          pending={checking.isPending}
          onPress={() => checking.mutate()}
        />
        {role && (
          <Button
            grow
            look="quiet"
            label={t("update.blocked.signOut")}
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
