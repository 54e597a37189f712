import { signInInput, t } from "@gym/contract";
import { useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Field, PasswordField, VERBATIM } from "../../../components/Field";
import { Splash } from "../../../components/Splash";
import { AppText } from "../../../components/AppText";
import { signIn, useAccount } from "../../../context/account";
import { useDeviceMemory } from "../../../device/deviceMemory";
import { useForm } from "../../../hooks/useForm";
import { useGymName } from "../../../hooks/useGymName";

export function SignIn(): ReactElement {
  const gymName = useGymName(" ");
  const farewell = useAccount((account) => account.farewell);
  const password = useRef<TextInput>(null);
  const form = useForm({
    initial: {
      email: useDeviceMemory((memory) => memory.lastEmail),
      password: "",
    },
    schema: signInInput,
    submit: signIn,
  });
  return (
    <Splash
      testID="SignIn"
      display
      icon="barbell"
      title={gymName}
      subtitle="Sign in to book your classes"
    >
      <Callout tone="neutral" text={!form.failure && farewell} />
      <Field
        label="E-mail"
        {...VERBATIM}
        inputMode="email"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
        {...form.field("email")}
      />
      <PasswordField
        ref={password}
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.field("password")}
      />
      <Callout text={form.failure?.message} />
      <Button label="Sign in" pending={form.submitting} onPress={form.submit} />
      <AppText kind="detail" color="secondary" centered>
        {t("refusal.ACCOUNT_INACTIVE")}
      </AppText>
    </Splash>
  );
}
