import { t } from "@gym/contract";
import { csvFile } from "@gym/contract/csv";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { VStack } from "../../../components/Stacks";
import { files } from "../../../device/files";
import { useWrite } from "../../../hooks/useWrite";
import {
  printSlips,
  slipLink,
  slipText,
  type Issuer,
  type Slip,
} from "./slips";
import { useSlipIssuer } from "./useSlipIssuer";

function slipsCsv(issuer: Issuer, slips: Slip[]): string {
  return csvFile(
    [
      t("access.fullName"),
      t("access.email"),
      t("access.temporaryPassword"),
      t("slip.linkHeading"),
    ],
    slips.map((slip) => [
      slip.fullName,
      slip.email,
      slip.temporaryPassword ?? null,
      slipLink(issuer, slip),
    ]),
  );
}

type Props = { slips: Slip[] };

/** The ways to hand many passwords over. People who got no password are left out. */
export function SlipActions({ slips }: Props): ReactElement | null {
  const issuer = useSlipIssuer();
  const issued = slips.filter((slip) => slip.temporaryPassword);
  const saveText = useWrite(() =>
    files.save(
      "slips.txt",
      "text/plain",
      issued.map((slip) => slipText(issuer, slip)).join("\n\n"),
    ),
  );
  const saveCsv = useWrite(() =>
    files.save("slips.csv", "text/csv", slipsCsv(issuer, issued)),
  );
  const print = useWrite(() => printSlips(issuer, issued));
  if (issued.length === 0) return null;
  return (
    <VStack>
      <Button
        label={t("slip.printAll")}
        pending={print.pending}
        onPress={() => print.run()}
      />
      <Button
        look="outline"
        label={t("slip.saveText")}
        onPress={() => saveText.run()}
      />
      <Button
        look="outline"
        label={t("slip.saveCsv")}
        onPress={() => saveCsv.run()}
      />
    </VStack>
  );
}
