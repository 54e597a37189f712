import {
  api,
  daysApart,
  groupedBy,
  sayCount,
  type Balance,
  type RecoveryRequest,
} from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Figures } from "../../../components/Figures";
import { ItemCard } from "../../../components/ItemCard";
import { Page } from "../../../components/Page";
import { Section } from "../../../components/Section";
import { Loaded, ShowMore } from "../../../components/States";
import { Words } from "../../../components/AppText";
import { openSheet } from "../../../context/sheets";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer, useServerPages } from "../../../hooks/useServer";
import {
  sayCreditOrigin,
  sayMembership,
  sayUseBy,
} from "../../../utils/phrases";
import { isLive } from "../recovery/requestStory";
import { RecoveryCard } from "../recovery/RecoveryCard";
import { RecoverySheet } from "../recovery/RecoverySheet";

const CLOSED_SHOWN_DAYS = 7;

function Recoveries({ today }: { today: string }): ReactElement {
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
      <Words kind="small">
        A recovery session is one extra class that the gym can grant you, free,
        when you have missed training.
      </Words>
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

function MakeUps({
  credits,
  membership,
}: Pick<Balance, "credits" | "membership">): ReactElement[] {
  const navigation = useNavigation();
  return [...groupedBy(credits, ({ periodLabel }) => periodLabel)].map(
    ([period, ofPeriod]) => (
      <Section key={period} label={`Make-ups · ${period}`}>
        {ofPeriod.map((credit) => (
          <ItemCard
            key={credit.id}
            title={sayCreditOrigin(credit)}
            detail={sayUseBy(credit.expiresOn, membership)}
            trailing={
              <Button
                compact
                look="outline"
                label="Use"
                spoken={`Use make-up: ${sayCreditOrigin(credit)}`}
                onPress={() =>
                  navigation.navigate("FindClass", { creditId: credit.id })
                }
              />
            }
          />
        ))}
      </Section>
    ),
  );
}

export function Sessions(): ReactElement {
  const { today } = useGymClock();
  const balance = useServer(api.balance, {});
  return (
    <Page
      tab
      label={
        balance.data
          ? sayMembership(balance.data.membership, today)
          : "Your balance"
      }
      title="Sessions"
    >
      <Loaded query={balance}>
        {({ remaining, attended, membership, credits }) => {
          const usable = credits.filter(
            ({ status, expiresOn }) =>
              status === "available" && expiresOn >= today,
          );
          return (
            <>
              <Figures
                figures={{
                  Remaining: remaining,
                  Attended: attended,
                  "Make-ups": usable.length,
                }}
              />
              <Recoveries today={today} />
              <MakeUps credits={usable} membership={membership} />
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}
