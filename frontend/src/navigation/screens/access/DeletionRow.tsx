import { api, t } from "@gym/contract";
import type { ReactElement } from "react";
import { confirm } from "../../../components/Confirmation";
import { Row } from "../../../components/Rows";
import { useMe } from "../../../hooks/useMe";

function ask(): void {
  confirm({
    title: t("deletion.askTitle"),
    intro: t("deletion.askIntro"),
    choices: [
      {
        label: t("deletion.send"),
        look: "danger",
        run: (send) => send(api.askForDeletion).then(() => t("deletion.sent")),
      },
    ],
  });
}

function withdraw(): void {
  confirm({
    title: t("deletion.withdrawTitle"),
    intro: t("deletion.withdrawIntro"),
    choices: [
      {
        label: t("deletion.withdraw"),
        run: (send) =>
          send(api.withdrawDeletionRequest).then(() => t("deletion.withdrawn")),
      },
    ],
  });
}

export function DeletionRow(): ReactElement {
  const { deletionAsked } = useMe();
  return deletionAsked ? (
    <Row
      label={t("deletion.pending")}
      detail={t("deletion.askedOn", { day: deletionAsked.localDate })}
      onPress={withdraw}
    />
  ) : (
    <Row label={t("deletion.ask")} onPress={ask} />
  );
}
