import { api, sayRange, type MemberRequest } from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { confirm } from "../../../components/Confirmation";

function confirmWithdrawal(request: MemberRequest): void {
  const [route, subject] =
    request.kind === "recovery"
      ? [api.withdrawRecovery, sayRange(request)]
      : [api.withdrawRenewal, "this renewal"];
  const run = () =>
    call(route, { params: { id: request.id } }).then(() => "Request withdrawn");
  confirm({
    title: "Withdraw this request?",
    intro: `The gym will no longer consider ${subject}. You can ask again.`,
    keep: "Keep it",
    choices: [{ label: "Withdraw request", look: "danger", run }],
  });
}

/** Nothing, unless the request is pending. */
export function WithdrawButton({
  request,
}: {
  request: MemberRequest;
}): ReactElement | null {
  if (request.status !== "pending") return null;
  return (
    <Button
      compact
      needsServer
      look="outline"
      label="Withdraw"
      onPress={() => confirmWithdrawal(request)}
    />
  );
}
