import { signInInput, t } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from "react";
import type { TextInput } from "react-native";
import { failureOf } from "../../../api/failure";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Field, PasswordField, VERBATIM } from "../../../components/Field";
import { Splash } from "../../../components/Splash";
import { HStack } from "../../../components/Stacks";
import { signIn, useAccount } from "../../../context/account";
import { useDeviceMemory } from "../../../device/deviceMemory";
import { useForm, type Form } from "../../../hooks/useForm";
import { useGymName } from "../../../hooks/useGymName";
import { CodeField } from "./CodeField";
import { dropOpenedLink, useOpenedLink } from "./signInLink";
import { watchSignInLinks } from "./watchSignInLinks";

// As the app's code loads, so that a slip's password leaves the address bar before anything is drawn.
watchSignInLinks();

type Values = { email: string; password: string; code: string };

/** A scanned slip fills the form in and sends it, so a failure shows as it does for typed credentials. */
function useScannedSlip(form: Form<Values>): void {
  const link = useOpenedLink((state) => state.link);
  const filledIn =
    !!link &&
    form.values.password === link.password &&
    form.values.email === link.email;
  const advance = useEffectEvent(() => {
    if (!link) return;
    if (!filledIn) return form.set(link);
    dropOpenedLink();
    form.submit();
  });
  useEffect(() => advance(), [link, filledIn]);
}

export function SignIn(): ReactElement {
  const navigation = useNavigation();
  const gymName = useGymName(" ");
  const farewell = useAccount((account) => account.farewell);
  const password = useRef<TextInput>(null);
  const [codeAskedOf, setCodeAskedOf] = useState<string>();
  const form = useForm({
    initial: {
      email: useDeviceMemory((memory) => memory.lastEmail),
      password: "",
      code: "",
    },
    schema: signInInput,
    submit: async (credentials) => {
      try {
        await signIn(credentials);
      } catch (error) {
        const firstAsk = codeAskedOf !== credentials.email;
        if (!firstAsk || !failureOf(error).is("SECOND_FACTOR_REQUIRED"))
          throw error;
        setCodeAskedOf(credentials.email);
      }
    },
  });
  useScannedSlip(form);

  const needsCode = codeAskedOf === form.values.email.trim().toLowerCase();
  const { failure } = form;
  const accessEnded = failure
    ? failure.is("ACCOUNT_INACTIVE")
    : farewell?.accessEnded;
  return (
    <Splash
      testID="SignIn"
      display
      icon="barbell"
      title={gymName}
      subtitle={t("signIn.subtitle")}
    >
      <Callout
        tone="neutral"
        text={!failure && !accessEnded && !needsCode && farewell?.text}
      />
      <Field
        label={t("access.email")}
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
        label={t("access.password")}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.field("password")}
      />
      {needsCode && (
        <CodeField
          orRecoveryCode
          autoFocus
          onSubmitEditing={form.submit}
          {...form.field("code")}
        />
      )}
      <Callout
        text={accessEnded ? t("signIn.accessEnded") : failure?.message}
      />
      <Button
        label={t("signIn.action")}
        pending={form.submitting}
        onPress={form.submit}
      />
      {!accessEnded && (
        <AppText kind="detail" color="secondary" centered>
          {t("refusal.ACCOUNT_INACTIVE")}
        </AppText>
      )}
      <HStack>
        {navigation.canGoBack() && (
          <Button
            grow
            look="quiet"
            label={t("common.back")}
            onPress={() => navigation.goBack()}
          />
        )}
        <Button
          grow
          look="quiet"
          label={t("privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </HStack>
    </Splash>
  );
}
