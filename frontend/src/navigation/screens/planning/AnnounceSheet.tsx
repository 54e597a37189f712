import { api, plusDays, t, type Announcement } from "@gym/contract";
import type { ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { confirm } from "../../../components/Confirmation";
import { DayField } from "../../../components/DayPickers";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { HStack } from "../../../components/Stacks";
import { useCloseSheet } from "../../../context/sheets";
import { useFacts } from "../../../hooks/useFacts";
import { useForm } from "../../../hooks/useForm";
import { useGymClock } from "../../../hooks/useGymClock";
import { sayConsequences } from "./consequences";

const USUAL_DAYS = 7;

export function Withdrawal({ id, text, until }: Announcement): ReactElement {
  const ask = (): void =>
    confirm({
      title: t("planning.announce.withdrawTitle"),
      intro: t("planning.announce.withdrawIntro", { text }),
      choices: [
        {
          label: t("planning.announce.withdraw"),
          look: "danger",
          run: (send) =>
            send(api.withdrawAnnouncement, { params: { id } }).then(() =>
              t("planning.announce.withdrawn"),
            ),
        },
      ],
    });
  return (
    <HStack wrap>
      <AppText kind="small" color="news">
        {t("planning.announce.shownUntil", { until })}
      </AppText>
      <Button
        compact
        needsServer
        look="outline"
        label={t("planning.announce.withdraw")}
        onPress={ask}
      />
    </HStack>
  );
}

export function AnnounceSheet(): ReactElement {
  const close = useCloseSheet();
  const { today } = useGymClock();
  const until = plusDays(today, USUAL_DAYS);
  // Who is alerted does not depend on what is typed.
  const facts = useFacts(api.announce, { body: { text: "-", until } });
  const form = useForm({
    initial: { text: "", until },
    schema: api.announce.body,
    submit: async (body, send) => {
      await facts.confirm(send, { body });
      close();
      return t("planning.announce.done");
    },
  });
  return (
    <FormSheet
      form={form}
      title={t("planning.announce.title")}
      action={t("planning.announce.action")}
      blocked={!facts.ready}
      warning={sayConsequences(facts, ({ alerted }) => [
        t("planning.alerted", { count: alerted }),
      ])}
    >
      <Field
        label={t("planning.announce.text")}
        hint={t("planning.announce.textHint")}
        multiline
        {...form.field("text")}
      />
      <DayField
        label={t("planning.announce.until")}
        earliest={today}
        {...form.field("until")}
      />
    </FormSheet>
  );
}
