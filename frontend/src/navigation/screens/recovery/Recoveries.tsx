import { api, daysApart, sayCount, type RecoveryRequest } from "@gym/contract";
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

const CLOSED_SHOWN_DAYS = 7;

export function Recoveries({ today }: { today: string }): ReactElement {
  const requests = useServerPages(api.myRecoveries, { query: {} });
  const [unfolded, setUnfolded] = useState(false);
  // The newest stays out for a week after it closes, so that its answer is seen.
  const isCurrent = (request: RecoveryRequest, index: number): boolean =>
    isLive(request) ||
    (index === 0 &&
      daysApart(request.timeline.at(-1)?.localDate ?? today, today) <=
        CLOSED_SHOWN_DAYS);
  const all = requests.data?.items ?? [];
  const current = all.filter(isCurrent);
  const old = all.filter((request) => !current.includes(request));
  return (
    <Section label="Recovery">
      <AppText kind="small">
        A recovery session is one extra class that the gym can grant you, free,
        when you have missed training.
      </AppText>
      <Button
        needsServer
        look="outline"
        label="Request recovery session"
        onPress={() => openSheet(<RecoverySheet />)}
      />
      <Loaded query={requests}>
        {() =>
          current.map((request) => (
            <RecoveryCard key={request.id} request={request} />
          ))
        }
      </Loaded>
      {old.length > 0 && (
        <Button
          look="quiet"
          label={
            unfolded
              ? "Hide earlier requests"
              : `Show ${sayCount(old.length, "earlier request")}`
          }
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {unfolded &&
        old.map((request) => (
          <RecoveryCard key={request.id} request={request} />
        ))}
      {unfolded && <ShowMore pages={requests} />}
    </Section>
  );
}
