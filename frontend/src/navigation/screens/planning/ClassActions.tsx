import { api, t, type ClassRoster } from "@gym/contract";
import type { ReactElement } from "react";
import { confirm } from "../../../components/Confirmation";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { Row, RowGroup } from "../../../components/Rows";
import { Loaded } from "../../../components/States";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { useCan } from "../../../hooks/useCan";
import { useFacts } from "../../../hooks/useFacts";
import { useForm } from "../../../hooks/useForm";
import { useGoBack } from "../../../hooks/useGoBack";
import { useGymClock } from "../../../hooks/useGymClock";
import { joined } from "../../../utils/phrases";
import { EditClassSheet, sayAudience } from "./ClassSheet";
import { sentences } from "./consequences";

function CancelClassSheet({ id }: { id: string }): ReactElement {
  const close = useCloseSheet();
  const params = { id };
  const facts = useFacts(api.cancelClass, { params, body: {} });
  const form = useForm({
    initial: { changeNote: "" },
    schema: api.cancelClass.body,
    submit: async (body, send) => {
      await facts.confirm(send, { params, body });
      close();
      return t("notice.class_cancelled");
    },
  });
  return (
    <FormSheet
      form={form}
      title={t("planning.class.cancelTitle")}
      intro={
        facts.data &&
        sentences(sayAudience(facts.data), t("planning.class.cancelIntro"))
      }
      action={t("planning.class.cancel")}
      look="danger"
      cancel={t("planning.class.keep")}
      blocked={!facts.ready}
      warning={facts.warning}
    >
      <Loaded query={facts}>{() => null}</Loaded>
      <Field
        label={t("planning.class.reason")}
        hint={t("planning.membersSeeThis")}
        {...form.field("changeNote")}
      />
    </FormSheet>
  );
}

type Props = Pick<ClassRoster, "session" | "published">;

/** What staff can do to a class itself. One that is over can only be removed, and only if nobody was in it. */
export function ClassActions({
  session,
  published,
}: Props): ReactElement | null {
  const goBack = useGoBack();
  const { nowMs } = useGymClock();
  const { id, name, instructor, room, durationMin } = session;
  const over = published && Date.parse(session.endsAt) <= nowMs;
  const empty = session.freePlaces === session.capacity;
  if (!useCan("planClasses") || (over && !empty)) return null;
  const drop = (): void =>
    confirm({
      title: t(
        over ? "planning.class.removeTitle" : "planning.class.dropTitle",
        {
          name,
        },
      ),
      choices: [
        {
          label: t("planning.class.drop"),
          look: "danger",
          run: async (send) => {
            await send(api.dropClass, { params: { id } });
            goBack();
            return t("planning.class.dropped");
          },
        },
      ],
    });
  return (
    <RowGroup>
      {!over && (
        <Row
          label={t("planning.class.edit")}
          detail={joined(
            instructor,
            room,
            t("common.min", { minutes: durationMin }),
          )}
          onPress={() => openSheet(<EditClassSheet opened={session} />)}
        />
      )}
      {published && !over ? (
        <Row
          danger
          label={t("planning.class.cancelThis")}
          onPress={() => openSheet(<CancelClassSheet id={id} />)}
        />
      ) : (
        <Row
          danger
          label={t(over ? "planning.class.remove" : "planning.class.dropDraft")}
          onPress={drop}
        />
      )}
    </RowGroup>
  );
}
