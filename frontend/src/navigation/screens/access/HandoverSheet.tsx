import { sayDay, type Credentials } from "@gym/contract";
import { setStringAsync } from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { confirm } from "../../../components/Confirmation";
import { CopyBox } from "../../../components/CopyBox";
import { Sheet } from "../../../components/Sheet";
import { useCloseSheet } from "../../../context/sheets";
import { files } from "../../../device/files";
import { useSlipIssuer } from "./useSlipIssuer";
import { useSheetGuard } from "../../../hooks/useSheetGuard";
import { firstName } from "../../../utils/phrases";
import { slipText } from "./slips";

/** The only time that a temporary password is shown. */
export function HandoverSheet({
  member,
  temporaryPassword,
}: Credentials): ReactElement {
  const close = useCloseSheet();
  const issuer = useSlipIssuer();
  const [copied, setCopied] = useState(false);
  useSheetGuard(true, () =>
    confirm({
      title: "Close for good?",
      intro: "The password cannot be shown again.",
      keep: "Go back",
      choices: [{ label: "Close", run: close }],
    }),
  );

  const name = firstName(member.fullName);
  const text = slipText(issuer, { ...member, temporaryPassword });
  const until =
    member.temporaryUntil && sayDay(member.temporaryUntil.localDate);
  const { shareText } = files;
  // Backing out of the system's share sheet rejects, and is no failure.
  const handOver = shareText ? (
    <Button
      label="Share"
      onPress={() => void shareText(text).catch(() => {})}
    />
  ) : (
    <Button
      label={copied ? "Copied" : "Copy as a message"}
      onPress={() => void setStringAsync(text).then(setCopied)}
    />
  );
  return (
    <Sheet
      title={`Access for ${name}`}
      intro={
        temporaryPassword
          ? `The password is shown only now. It works until ${until}; ${name} then needs one of their own.`
          : undefined
      }
      footer={
        <>
          {!!temporaryPassword && handOver}
          <Button look="quiet" label="Done" onPress={close} />
        </>
      }
    >
      <CopyBox label="E-mail" text={member.email ?? ""} />
      {temporaryPassword ? (
        <CopyBox
          label="Temporary password"
          kind="code"
          hint="To be typed exactly as shown, with any hyphens."
          text={temporaryPassword}
        />
      ) : (
        <Callout tone="neutral" text={`${name} has already signed in.`} />
      )}
    </Sheet>
  );
}
