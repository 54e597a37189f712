import { VERBATIM } from "../../../components/Field";

// Someone else's details, so the device must not offer its owner's.
export const NAME_FIELD = {
  label: "Full name",
  autoCapitalize: "words",
  autoComplete: "off",
} as const;
export const EMAIL_FIELD = {
  label: "E-mail",
  ...VERBATIM,
  inputMode: "email",
  autoComplete: "off",
} as const;
