import { t, type RecoveryRequest } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { RequestCard } from "./RequestCard";
import { openSheet } from "../../../context/sheets";
import { stageOf } from "./requestStory";
import { RecoverySheet } from "./RecoverySheet";
import { WithdrawButton } from "./WithdrawButton";

/** A request, with whatever the member can do about it next. */
export function RecoveryCard({
  request,
  ...card
}: {
  request: RecoveryRequest;
  fresh?: boolean;
  onPress?: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const stage = stageOf(request);
  const { credit, place } = request;
  return (
    <RequestCard request={request} {...card}>
      <WithdrawButton request={request} />
      {credit?.status === "available" && (
        <Button
          compact
          label={t("findClass.title")}
          onPress={() =>
            navigation.navigate("FindClass", { creditId: credit.id })
          }
        />
      )}
      {place && (
        <Button
          compact
          look="outline"
          label={t("recovery.viewClass")}
          onPress={() =>
            navigation.navigate("ClassDetail", { id: place.session.id })
          }
        />
      )}
      {["rejected", "expired", "lapsed"].includes(stage) && (
        <Button
          compact
          needsServer
          look="outline"
          label={t("recovery.askAgain")}
          onPress={() =>
            openSheet(<RecoverySheet range={request} note={request.note} />)
          }
        />
      )}
    </RequestCard>
  );
}
