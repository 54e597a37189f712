// What goes with a temporary password: as a message, on paper, and as a row for a mail merge.
import { t, TEMPORARY_PASSWORD_DAYS } from "@gym/contract";
import { escape } from "html-escaper";
import { files } from "../../../device/files";
import type { QrDrawing } from "./qrDrawing";
import { signInLink } from "./signInLink";

export interface Slip {
  fullName: string;
  email: string | null;
  temporaryPassword?: string | null;
}

export interface Issuer {
  gymName: string;
  address: string;
}

/** Whether its address leads nowhere from a phone. */
export const isLocalOnly = ({ address }: Issuer): boolean =>
  /\/\/(localhost|127\.[\d.]+|\[::1\])(:|$)/.test(address);

export function slipLink({ address }: Issuer, slip: Slip): string {
  return signInLink(address, {
    email: slip.email ?? "",
    password: slip.temporaryPassword ?? "",
  });
}

function slipLines({ gymName, address }: Issuer, slip: Slip): string[] {
  return [
    t("slip.heading", { gym: gymName, name: slip.fullName }),
    t("slip.where", { address }),
    t("slip.email", { email: slip.email ?? "" }),
    t("slip.password", { password: slip.temporaryPassword ?? "" }),
    t("slip.deadline", { count: TEMPORARY_PASSWORD_DAYS }),
  ];
}

export function slipText(issuer: Issuer, slip: Slip): string {
  const link = t("slip.link", { link: slipLink(issuer, slip) });
  return [...slipLines(issuer, slip), link].join("\n");
}

const PAPER_STYLE = `<style>
.slip { display: flex; gap: 16pt; align-items: center; padding: 14pt 0; border-bottom: 1px dashed; break-inside: avoid; font: 11pt/1.5 system-ui, sans-serif }
.slip svg { flex: none; width: 36mm; height: 36mm }
.slip p { margin: 0; overflow-wrap: anywhere }
.slip p:first-child { font-size: 13pt; font-weight: 700 }
.slip .typed { font: 12pt/1.6 monospace; white-space: pre-wrap }
</style>`;

function slipHtml(
  issuer: Issuer,
  slip: Slip,
  { size, path }: QrDrawing,
): string {
  const [heading, where, email, password, deadline] = slipLines(
    issuer,
    slip,
  ).map(escape);
  return `<div class="slip">
<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}"/></svg>
<div><p>${heading}</p><p>${escape(t("slip.scan"))}</p><p>${where}</p><p class="typed">${email}</p><p class="typed">${password}</p><p>${deadline}</p></div>
</div>`;
}

async function slipsHtml(issuer: Issuer, slips: Slip[]): Promise<string> {
  const { qrDrawing } = await import("./qrDrawing");
  const drawn = slips.map((slip) =>
    slipHtml(issuer, slip, qrDrawing(slipLink(issuer, slip))),
  );
  return PAPER_STYLE + drawn.join("");
}

export async function printSlips(issuer: Issuer, slips: Slip[]): Promise<void> {
  const html = await slipsHtml(issuer, slips);
  // Backing out of the system's print dialog rejects, and is no failure.
  await files.print(html).catch(() => {});
}
