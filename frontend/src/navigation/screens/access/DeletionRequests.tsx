import { api, t } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { useServer } from "../../../hooks/useServer";

/** Leads to whoever has waited longest to be erased. Nothing while nobody is waiting. */
export function DeletionRequests(): ReactElement | null {
  const navigation = useNavigation();
  const waiting = useServer(api.deletionRequests, {}).data?.items ?? [];
  const [first] = waiting;
  if (!first) return null;
  return (
    <Callout
      tone="news"
      text={t("deletion.waiting", { count: waiting.length })}
    >
      <Button
        compact
        look="outline"
        label={t("deletion.open", { name: first.fullName })}
        onPress={() =>
          navigation.navigate("MemberPage", { id: first.memberId })
        }
      />
    </Callout>
  );
}
