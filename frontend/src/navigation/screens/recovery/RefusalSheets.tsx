import { api, creditRange, sayClass, t, type FactsOf } from "@gym/contract";
import type { ReactElement } from "react";
import type { Send } from "../../../api/intent";
import { FormSheet } from "../../../components/FormSheet";
import { useCloseSheet } from "../../../context/sheets";
import { useFacts } from "../../../hooks/useFacts";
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
      title={t("reject.title")}
      intro={t("reject.intro")}
      action={t("reject.action")}
      look="danger"
    >
      <ReasonField {...form.field("reason")} />
    </FormSheet>
  );
}

function sayRevocation(facts: FactsOf<typeof api.revoke>): string {
  const range = creditRange(facts);
  const classes = facts.queuedFor.map(sayClass);
  return classes.length > 0
    ? t("revoke.introQueued", { range, classes })
    : t("revoke.intro", { range });
}

export function RevokeSheet({ id }: { id: string }): ReactElement {
  const close = useCloseSheet();
  const params = { id };
  // The route needs a reason, but what it does is the same for any.
  const facts = useFacts(api.revoke, { params, body: { reason: "-" } });
  const form = useForm({
    initial: { reason: "" },
    schema: api.revoke.body,
    submit: async (body, send) => {
      await facts.confirm(send, { params, body });
      close();
      return t("revoke.done");
    },
  });
  return (
    <FormSheet
      form={form}
      title={t("revoke.title")}
      intro={facts.data && sayRevocation(facts.data)}
      warning={facts.warning ?? facts.error?.message}
      blocked={!facts.ready}
      action={t("revoke.action")}
      look="danger"
      cancel={t("request.keep")}
    >
      <ReasonField required {...form.field("reason")} />
    </FormSheet>
  );
}
