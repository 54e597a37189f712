import { api, t, type BodyOf, type MemberRequest } from "@gym/contract";
import { useState, type ReactElement, type ReactNode } from "react";
import { failureOf } from "../../../api/failure";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { HStack } from "../../../components/Stacks";
import { openSheet } from "../../../context/sheets";
import { useFacts, type Facts } from "../../../hooks/useFacts";
import { useWrite } from "../../../hooks/useWrite";
import { useLeaveGuard } from "../../useLeaveGuard";
import { RequestPage } from "./RequestPage";
import { ReasonField } from "./ReasonField";
import { RejectSheet } from "./RefusalSheets";

type Decision = BodyOf<typeof api.decide>;

export interface Approval extends Facts<typeof api.decide> {
  body: Decision;
}

/** What approving a request on these terms would do, from the server's preview. */
export function useApproval(
  requestId: string,
  terms: Omit<Decision, "decision" | "reason"> = {},
  options?: { enabled?: boolean },
): Approval {
  const body = { ...terms, decision: "approve" } as const;
  const input = { params: { id: requestId }, body };
  return { ...useFacts(api.decide, input, options), body };
}

type OutlookProps = {
  facts: Pick<Approval, "warning" | "error" | "refetch">;
  question: ReactNode;
  children: ReactNode;
};

/** Above the main button: a question to answer first, why the server would refuse, or else what the button will do. */
export function Outlook({
  facts,
  question,
  children,
}: OutlookProps): ReactNode {
  if (question) return question;
  if (facts.error) {
    return (
      <Callout text={facts.error.message}>
        {failureOf(facts.error).unanswered && (
          <Button
            compact
            look="caution"
            label={t("common.tryAgain")}
            onPress={facts.refetch}
          />
        )}
      </Callout>
    );
  }
  return (
    <>
      <Callout tone="news" text={facts.warning} />
      {children}
    </>
  );
}

type Props = {
  request: MemberRequest;
  approval: Approval;
  /** What Approve will do. It stays in view, above the buttons. */
  summary: ReactNode;
  /** Shown in place of the summary while staff must choose something first. */
  question?: ReactNode;
  children: ReactNode;
};

export function PendingPage({
  request,
  approval,
  summary,
  question,
  children,
}: Props): ReactElement {
  const [reason, setReason] = useState("");
  const leave = useLeaveGuard(reason !== "");
  const name = request.memberName;
  const params = { id: request.id };
  const approve = useWrite(async (_: void, send) => {
    await approval.confirm(send, {
      params,
      body: { ...approval.body, reason },
    });
    leave();
    return t("decision.approved", { name });
  });
  const reject = (): void =>
    openSheet(
      <RejectSheet
        reason={reason}
        reject={async (why, send) => {
          const body = { decision: "reject", reason: why } as const;
          const shown = { recovery: null, renewal: null };
          await send(api.decide, { params, body, shown });
          leave();
          return t("decision.rejected", { name });
        }}
      />,
    );
  const footer = (
    <>
      <Outlook facts={approval} question={question}>
        {summary}
      </Outlook>
      <HStack>
        <Button
          grow
          needsServer
          look="outline"
          label={t("decision.reject")}
          disabled={approve.pending}
          onPress={reject}
        />
        <Button
          grow
          needsServer
          label={t("decision.approve")}
          disabled={!approval.ready || !!approval.error}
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
