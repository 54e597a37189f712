import { api, t, type Credentials } from "@gym/contract";
import { setStringAsync } from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { CopyBox } from "../../../components/CopyBox";
import { Sheet } from "../../../components/Sheet";
import { HStack, VStack } from "../../../components/Stacks";
import { useCloseSheet } from "../../../context/sheets";
import { files } from "../../../device/files";
import { useBreakpoints } from "../../../hooks/useBreakpoints";
import { useServer } from "../../../hooks/useServer";
import { useWrite } from "../../../hooks/useWrite";
import { QrCode } from "./QrCode";
import {
  isLocalOnly,
  printSlips,
  slipLink,
  slipText,
  type Issuer,
  type Slip,
} from "./slips";
import { useShownOnce } from "./useShownOnce";
import { useSlipIssuer } from "./useSlipIssuer";

type SlipProps = { issuer: Issuer; slip: Slip };

function SendButtons({ issuer, slip }: SlipProps): ReactElement {
  const [copied, setCopied] = useState(false);
  const text = slipText(issuer, slip);
  const print = useWrite(() => printSlips(issuer, [slip]));
  const { shareText } = files;
  const { stacked } = useBreakpoints();
  const Stack = stacked ? VStack : HStack;
  return (
    <Stack>
      <Button
        grow={!stacked}
        compact
        look="outline"
        label={t("handover.print")}
        onPress={() => print.run()}
      />
      {shareText ? (
        <Button
          grow={!stacked}
          compact
          look="outline"
          label={t("handover.share")}
          // Backing out of the system's share sheet rejects, and is no failure.
          onPress={() => void shareText(text).catch(() => {})}
        />
      ) : (
        <Button
          grow={!stacked}
          compact
          look="outline"
          label={t(copied ? "handover.copied" : "handover.copy")}
          onPress={() => void setStringAsync(text).then(setCopied)}
        />
      )}
    </Stack>
  );
}

function Credential({ issuer, slip }: SlipProps): ReactElement {
  return (
    <>
      <VStack gap={6}>
        <QrCode text={slipLink(issuer, slip)} label={t("handover.qr")} />
        <AppText kind="small" centered>
          {isLocalOnly(issuer)
            ? t("handover.localAddress", { address: issuer.address })
            : t("handover.scan")}
        </AppText>
      </VStack>
      <CopyBox label={t("access.email")} text={slip.email ?? ""} />
      <CopyBox
        label={t("access.temporaryPassword")}
        kind="code"
        text={slip.temporaryPassword ?? ""}
      />
    </>
  );
}

/** The only time that a temporary password is shown. It says so when the person has signed in with it. */
export function HandoverSheet({
  member,
  temporaryPassword,
}: Credentials): ReactElement {
  const close = useCloseSheet();
  const issuer = useSlipIssuer();
  const now = useServer(api.member, { params: { id: member.id } }).data;
  const lastSignIn = now?.lastSignIn?.at ?? "";
  const signedIn = lastSignIn > (member.lastSignIn?.at ?? "");
  const handing = !!temporaryPassword && !signedIn;
  useShownOnce(handing, t("handover.closeIntro"), close);

  const name = member.fullName;
  const slip = { ...member, temporaryPassword };
  return (
    <Sheet
      title={t("handover.title", { name })}
      intro={
        temporaryPassword && member.temporaryUntil
          ? t("handover.intro", { day: member.temporaryUntil.localDate })
          : t("handover.notShown")
      }
      footer={
        <>
          <Callout
            tone="good"
            text={signedIn && t("handover.signedIn", { name })}
          />
          {handing && <SendButtons issuer={issuer} slip={slip} />}
          <Button label={t("common.done")} onPress={close} />
        </>
      }
    >
      {!!temporaryPassword && <Credential issuer={issuer} slip={slip} />}
    </Sheet>
  );
}
