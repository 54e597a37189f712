import { t } from "@gym/contract";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement } from "react";
import { Row } from "../../../components/Rows";
import { useRelease } from "../../../hooks/useRelease";
import { openUpdateCard, startUpdate } from "./updating";
import { useUpdateOffer } from "./useUpdateOffer";

export function UpdateCheckRow(): ReactElement {
  const { release, check } = useRelease();
  const offer = useUpdateOffer();
  const checking = useMutation({ mutationFn: check });
  if (offer) {
    return (
      <Row
        label={t("update.check")}
        detail={offer.text}
        onPress={() =>
          offer.newer ? openUpdateCard(offer.newer) : startUpdate(release)
        }
      />
    );
  }
  const answer = t(checking.data ? "update.upToDate" : "update.checkFailed");
  const detail = checking.isPending
    ? t("update.checking")
    : checking.isSuccess
      ? answer
      : undefined;
  return (
    <Row
      label={t("update.check")}
      detail={detail}
      onPress={() => checking.mutate()}
    />
  );
}
