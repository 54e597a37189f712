// The words that go with a temporary password, for sharing and for printing.
import { TEMPORARY_PASSWORD_DAYS } from "@gym/contract";
import { escape } from "html-escaper";

export interface Slip {
  fullName: string;
  email: string;
  temporaryPassword?: string | null;
}

export interface Issuer {
  gymName: string;
  address: string;
}

export function slipText(
  { gymName, address }: Issuer,
  { fullName, email, temporaryPassword }: Slip,
): string {
  return [
    `${gymName}: access for ${fullName}`,
    `Use the gym's app, or open ${address}`,
    `E-mail: ${email}`,
    `Temporary password: ${temporaryPassword}`,
    `Sign in within ${TEMPORARY_PASSWORD_DAYS} days and choose your own password.`,
  ].join("\n");
}

export function slipsHtml(issuer: Issuer, slips: Slip[]): string {
  const style =
    "font: 13pt/1.6 monospace; white-space: pre-wrap; break-inside: avoid; margin: 0; padding: 16pt 0; border-bottom: 1px dashed";
  return slips
    .map(
      (slip) => `<pre style="${style}">${escape(slipText(issuer, slip))}</pre>`,
    )
    .join("");
}
