import { api, t, type Member } from "@gym/contract";
import type { ReactElement } from "react";
import { FormSheet } from "../../../components/FormSheet";
import { Loaded } from "../../../components/States";
import { useCloseSheet } from "../../../context/sheets";
import { useFacts } from "../../../hooks/useFacts";
import { useForm } from "../../../hooks/useForm";
import {
  RenewalFields,
  RenewalResult,
  useRenewalChoice,
} from "./RenewalFields";

type Props = {
  member: Member;
  /** What the member's pending request asks for. The sheet opens on it. */
  askedMonths?: number;
};

/** A renewal at the desk. */
export function RenewSheet({ member, askedMonths }: Props): ReactElement {
  const close = useCloseSheet();
  const choice = useRenewalChoice(askedMonths);
  const facts = useFacts(
    api.renew,
    { params: { id: member.id }, body: choice.terms },
    { enabled: !choice.error },
  );
  const form = useForm({
    initial: {},
    schema: api.renew.body,
    toInput: () => choice.terms,
    submit: async (_terms, send) => {
      const { membership } = await facts.confirm(send);
      close();
      const suspended = membership?.status === "suspended";
      return t(suspended ? "renewal.doneSuspended" : "renewal.done");
    },
  });
  const asked = facts.data?.askedMonths;
  return (
    <FormSheet
      form={form}
      title={t("renewal.title", { name: member.fullName })}
      intro={asked ? t("renewal.closesRequest", { months: asked }) : undefined}
      action={t("renewal.action", { months: choice.terms.months })}
      warning={facts.warning}
      blocked={!facts.ready}
    >
      <RenewalFields choice={choice} membership={member.membership} />
      {!choice.error && (
        <Loaded query={facts}>
          {(shown) => <RenewalResult facts={shown} />}
        </Loaded>
      )}
    </FormSheet>
  );
}
