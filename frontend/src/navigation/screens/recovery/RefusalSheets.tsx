import { api } from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import type { Send } from "../../../api/intent";
import { FormSheet } from "../../../components/FormSheet";
import { useCloseSheet } from "../../../context/sheets";
import { useForm } from "../../../hooks/useForm";
import { ReasonField } from "./ReasonField";

type Props = {
  reason: string;
  reject: (reason: string | undefined, send: Send) => Promise<string>;
};

/** A rejection is final, so it asks first, with the reason in view. */
export function RejectSheet({ reason, reject }: Props): ReactElement {
  const close = useCloseSheet();
  const form = useForm({
    initial: { reason },
    schema: api.decide.body.pick({ reason: true }),
    submit: async (body, send) => {
      const outcome = await reject(body.reason, send);
      close();
      return outcome;
    },
  });
  return (
    <FormSheet
      form={form}
      title="Reject this request?"
      intro="The member is told, and can ask again."
      action="Reject request"
      look="danger"
    >
      <ReasonField {...form.field("reason")} />
    </FormSheet>
  );
}

export function RevokeSheet({ id }: { id: string }): ReactElement {
  const close = useCloseSheet();
  const form = useForm({
    initial: { reason: "" },
    schema: api.revoke.body,
    submit: (body) =>
      call(api.revoke, { params: { id }, body })
        .then(close)
        .then(() => "Approval revoked"),
  });
  return (
    <FormSheet
      form={form}
      title="Revoke this approval?"
      intro="The member loses the extra session, and is told."
      action="Revoke"
      look="danger"
      cancel="Keep it"
    >
      <ReasonField required {...form.field("reason")} />
    </FormSheet>
  );
}
