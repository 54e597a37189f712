import { t, type MemberRequest } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { IconButton } from "../../../components/IconButton";
import { Page } from "../../../components/Page";
import { useGymClock } from "../../../hooks/useGymClock";
import { joined } from "../../../utils/phrases";
import { sayAsked } from "./phrases";

/** The frame of a request as staff see it. */
export function RequestPage({
  request,
  footer,
  children,
}: {
  request: MemberRequest;
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const { today } = useGymClock();
  return (
    <Page
      label={joined(
        t(`decision.${request.kind}Request`),
        sayAsked(request, today),
      )}
      title={request.memberName}
      actions={
        <IconButton
          icon="person-outline"
          label={t("decision.openMember")}
          onPress={() =>
            navigation.navigate("MemberPage", { id: request.memberId })
          }
        />
      }
      footer={footer}
    >
      {children}
    </Page>
  );
}
