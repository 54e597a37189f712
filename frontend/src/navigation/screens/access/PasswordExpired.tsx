import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Splash } from "../../../components/Splash";
import { signOut } from "../../../context/account";
import { NewPasswordField, usePasswordForm } from "./PasswordForm";

export function PasswordExpired(): ReactElement {
  const form = usePasswordForm();
  return (
    <Splash
      testID="PasswordExpired"
      icon="key"
      title="Choose your password"
      subtitle="Your temporary one has expired. If you sign out now, you will need a new one from the gym."
    >
      <NewPasswordField form={form} />
      <Callout text={form.failure?.message} />
      <Button
        label="Save password"
        pending={form.submitting}
        onPress={form.submit}
      />
      <Button look="quiet" label="Sign out" onPress={() => void signOut()} />
    </Splash>
  );
}
