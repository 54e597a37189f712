import { api, t, type MemberRequest } from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { confirm } from "../../../components/Confirmation";

function confirmWithdrawal(request: MemberRequest): void {
  const [route, intro] =
    request.kind === "recovery"
      ? [api.withdrawRecovery, t("withdraw.recovery", { range: request })]
      : [api.withdrawRenewal, t("withdraw.renewal")];
  confirm({
    title: t("withdraw.title"),
    intro,
    keep: t("request.keep"),
    choices: [
      {
        label: t("withdraw.action"),
        look: "danger",
        run: async (send) => {
          await send(route, { params: { id: request.id } });
          return t("withdraw.done");
        },
      },
    ],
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
      label={t("withdraw.open")}
      onPress={() => confirmWithdrawal(request)}
    />
  );
}
