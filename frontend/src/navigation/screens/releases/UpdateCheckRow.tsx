import { useMutation } from "@tanstack/react-query";
import { type ReactElement } from "react";
import { Row } from "../../../components/Rows";
import { useRelease } from "../../../hooks/useRelease";
import { updateHeadline } from "./UpdateNotice";
import { openUpdateCard } from "./updating";

export function UpdateCheckRow(): ReactElement {
  const { release, status, check } = useRelease();
  const checking = useMutation({ mutationFn: check });
  if (status === "behind" && release) {
    return (
      <Row
        label="Check for updates"
        detail={updateHeadline(release.latest)}
        onPress={() => openUpdateCard(release)}
      />
    );
  }
  const answer = checking.data
    ? "You have the latest version"
    : "Could not check. Try again later";
  const detail = checking.isPending
    ? "Checking…"
    : checking.isSuccess
      ? answer
      : undefined;
  return (
    <Row
      label="Check for updates"
      detail={detail}
      onPress={() => checking.mutate()}
    />
  );
}
