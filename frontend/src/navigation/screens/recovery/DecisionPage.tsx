import { api, t, type BodyOf, type MemberRequest } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { HStack } from "../../../components/Stacks";
import { Page } from "../../../components/Page";
import { IconButton } from "../../../components/IconButton";
import { openSheet } from "../../../context/sheets";
import { useGymClock } from "../../../hooks/useGymClock";
import { useWrite } from "../../../hooks/useWrite";
import { joined } from "../../../utils/phrases";
import { sayAsked } from "./phrases";
import { ReasonField } from "./ReasonField";
import { RejectSheet } from "./RefusalSheets";
import { useLeaveGuard } from "../../useLeaveGuard";

type Verdict = BodyOf<typeof api.decide>;

export function RequestPage({
  request,
  footer,
  children,
}: {
  request: MemberRequest;
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const { today } = useGymClock();
  return (
    <Page
      label={joined(
        t(`decision.${request.kind}Request`),
        sayAsked(request, today),
      )}
      title={request.memberName}
      actions={
        <IconButton
          icon="person-outline"
          label={t("decision.openMember")}
          onPress={() =>
            navigation.navigate("MemberPage", { id: request.memberId })
          }
        />
      }
      footer={footer}
    >
      {children}
    </Page>
  );
}

type PendingProps = {
  request: MemberRequest;
  terms?: Partial<Verdict>;
  possible: boolean;
  summary: ReactNode;
  children: ReactNode;
};

export function PendingPage({
  request,
  terms,
  possible,
  summary,
  children,
}: PendingProps): ReactElement {
  const [reason, setReason] = useState("");
  const leave = useLeaveGuard(reason !== "");
  const send = async (body: Verdict): Promise<string> => {
    await call(api.decide, { params: { id: request.id }, body });
    leave();
    return `${body.decision === "approve" ? "Approved" : "Rejected"}. ${request.memberName} has been told`;
  };
  const approve = useWrite(() =>
    send({ ...terms, decision: "approve", reason }),
  );
  const reject = (): void =>
    openSheet(
      <RejectSheet
        reason={reason}
        reject={(why) => send({ decision: "reject", reason: why })}
      />,
    );
  const footer = (
    <>
      {summary}
      <HStack>
        <Button
          grow
          needsServer
          look="outline"
          label="Reject"
          disabled={approve.pending}
          onPress={reject}
        />
        <Button
          grow
          needsServer
          label="Approve"
          disabled={!possible}
          pending={approve.pending}
          onPress={() => approve.run()}
        />
      </HStack>
    </>
  );
  return (
    <RequestPage request={request} footer={footer}>
      {children}
      <ReasonField value={reason} onChange={setReason} />
    </RequestPage>
  );
}
