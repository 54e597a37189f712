// The words that go with a temporary password, for sharing and for printing.
import { TEMPORARY_PASSWORD_DAYS } from "@gym/contract";
import { escape } from "html-escaper";

export interface Slip {
  fullName: string;
  email: string;
  temporaryPassword?: string | null;
}

export function slipText(
  gymName: string,
  { fullName, email, temporaryPassword }: Slip,
): string {
  return [
    `${gymName}: access for ${fullName}`,
    `E-mail: ${email}`,
    `Temporary password: ${temporaryPassword}`,
    `Sign in within ${TEMPORARY_PASSWORD_DAYS} days and choose your own password.`,
  ].join("\n");
}

export function slipsHtml(gymName: string, slips: Slip[]): string {
  const style =
    "font: 13pt/1.6 monospace; white-space: pre-wrap; break-inside: avoid; margin: 0; padding: 16pt 0; border-bottom: 1px dashed";
  return slips
    .map(
      (slip) =>
        `<pre style="${style}">${escape(slipText(gymName, slip))}</pre>`,
    )
    .join("");
}
