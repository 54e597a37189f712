import { api, daysApart, t, type RecoveryRequest } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Section } from "../../../components/Section";
import { Loaded, ShowMore } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useServerPages } from "../../../hooks/useServer";
import { RecoveryCard } from "./RecoveryCard";
import { RecoverySheet } from "./RecoverySheet";
import { isLive } from "./requestStory";
import { useFreshAnswers } from "./useFreshAnswers";

/** How long the newest request stays in view after it has closed. */
const CLOSED_SHOWN_DAYS = 7;

export function Recoveries({ today }: { today: string }): ReactElement {
  const navigation = useNavigation();
  const requests = useServerPages(api.myRecoveries, { query: {} });
  const all = requests.data?.items ?? [];
  const fresh = useFreshAnswers(all);
  const [unfolded, setUnfolded] = useState(false);

  const isCurrent = (request: RecoveryRequest, index: number): boolean =>
    isLive(request) ||
    fresh.includes(request.id) ||
    (index === 0 &&
      daysApart(request.timeline.at(-1)?.localDate ?? today, today) <=
        CLOSED_SHOWN_DAYS);
  const current = all.filter(isCurrent);
  const old = all.filter((request) => !current.includes(request));
  const card = (request: RecoveryRequest): ReactElement => (
    <RecoveryCard
      key={request.id}
      request={request}
      fresh={fresh.includes(request.id)}
      onPress={() => navigation.navigate("Recovery", { id: request.id })}
    />
  );
  return (
    <Section label={t("recovery.section")}>
      <AppText kind="small">{t("recovery.explained")}</AppText>
      <Button
        needsServer
        look="outline"
        label={t("recovery.ask")}
        onPress={() => openSheet(<RecoverySheet />)}
      />
      <Loaded query={requests}>{() => current.map(card)}</Loaded>
      {old.length > 0 && (
        <Button
          look="quiet"
          label={
            unfolded
              ? t("recovery.hideEarlier")
              : t("recovery.showEarlier", { count: old.length })
          }
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {unfolded && old.map(card)}
      {unfolded && <ShowMore pages={requests} />}
    </Section>
  );
}
