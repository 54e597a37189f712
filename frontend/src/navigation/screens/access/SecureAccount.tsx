import { t, type Member } from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Splash } from "../../../components/Splash";
import { signOut } from "../../../context/account";
import { useMe } from "../../../hooks/useMe";
import { PasswordFields, usePasswordForm } from "./PasswordForm";
import { setUpSecondFactor } from "./SecondFactorSheets";

function whyPassword({ temporaryExpired, temporaryUntil }: Member): string {
  if (temporaryExpired) return t("password.whyExpired");
  return t(temporaryUntil ? "password.whyTemporary" : "password.whyShort");
}

function ChoosePassword(): ReactElement {
  const form = usePasswordForm();
  return (
    <>
      <PasswordFields form={form} />
      <Callout text={form.failure?.message} />
      <Button
        label={t("password.save")}
        pending={form.submitting}
        onPress={form.submit}
      />
    </>
  );
}

/** The only screen of an account that lacks a password of its own, or a second factor that the gym requires. */
export function SecureAccount(): ReactElement {
  const me = useMe();
  const needsFactor = me.firstStep === "second_factor";
  return (
    <Splash
      testID="SecureAccount"
      icon={needsFactor ? "shield-checkmark" : "key"}
      title={t(needsFactor ? "factor.title" : "password.choose")}
      subtitle={needsFactor ? t("factor.whyRequired") : whyPassword(me)}
    >
      {needsFactor ? (
        <Button
          needsServer
          label={t("factor.setUp")}
          onPress={setUpSecondFactor}
        />
      ) : (
        <ChoosePassword />
      )}
      <Button
        look="quiet"
        label={t("access.signOut")}
        onPress={() => void signOut()}
      />
    </Splash>
  );
}
