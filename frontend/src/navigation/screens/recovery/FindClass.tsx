import {
  api,
  creditRange,
  creditStatusOn,
  sayRange,
  t,
  type Credit,
  type Membership,
  type ReplyOf,
} from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { ClassesByDay } from "../../../components/ClassesByDay";
import { Page } from "../../../components/Page";
import { EmptyState, Loaded } from "../../../components/States";
import { openSheet } from "../../../context/sheets";
import { useGoBack } from "../../../hooks/useGoBack";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { BookableCard } from "../schedule/BookableCard";
import { useProspect } from "../schedule/useProspect";
import { sayCreditOrigin, sayUseBy } from "./phrases";
import { RecoverySheet } from "./RecoverySheet";
import { isCuredByRenewal, RenewalOffer } from "./RenewalOffer";

type Found = ReplyOf<typeof api.creditClasses>;

function AskAgain(): ReactElement {
  return (
    <Button
      compact
      needsServer
      look="outline"
      label={t("recovery.ask")}
      onPress={() => openSheet(<RecoverySheet />)}
    />
  );
}

/** Why there is no class to book, and what to do about it. */
function NoClasses({ obstacle, awaitsPublishing }: Found): ReactElement {
  if (obstacle) {
    return (
      <EmptyState text={obstacle.message}>
        {isCuredByRenewal(obstacle.code) ? (
          <RenewalOffer />
        ) : (
          <AppText kind="detail" centered>
            {t("findClass.askAtDesk")}
          </AppText>
        )}
      </EmptyState>
    );
  }
  if (awaitsPublishing) return <EmptyState text={t("findClass.unpublished")} />;
  return (
    <EmptyState text={t("findClass.noneLeft")}>
      <AskAgain />
    </EmptyState>
  );
}

function Classes({
  found,
  creditId,
}: {
  found: Found;
  creditId: string;
}): ReactElement {
  const goBack = useGoBack();
  const prospectOf = useProspect();
  if (found.items.length === 0) return <NoClasses {...found} />;
  return (
    <>
      <ClassesByDay withMonth classes={found.items}>
        {(gymClass) => (
          <BookableCard
            gymClass={gymClass}
            prospect={prospectOf(gymClass)}
            creditId={creditId}
            onTaken={goBack}
          />
        )}
      </ClassesByDay>
      <Callout
        tone="neutral"
        text={found.awaitsPublishing && t("findClass.moreToCome")}
      />
    </>
  );
}

function sayTerms(
  credit: Credit,
  membership: Membership | null | undefined,
): string {
  return t("findClass.terms", {
    origin: sayCreditOrigin(credit),
    useBy: sayUseBy(credit.expiresOn, membership),
  });
}

export function FindClass({
  route,
}: StaticScreenProps<{ creditId: string }>): ReactElement {
  const { creditId } = route.params;
  const { today } = useGymClock();
  const balance = useServer(api.balance, {}).data;
  const credit = balance?.credits.find(({ id }) => id === creditId);
  const status = credit ? creditStatusOn(credit, today) : "available";
  const classes = useServer(api.creditClasses, { params: { id: creditId } });
  return (
    <Page
      label={credit ? sayRange(creditRange(credit)) : t("makeUp.title")}
      title={t("findClass.title")}
    >
      {status === "available" ? (
        <Loaded query={classes}>
          {(found) => (
            <>
              {credit && (
                <AppText color="secondary">
                  {sayTerms(credit, balance?.membership)}
                </AppText>
              )}
              <Classes found={found} creditId={creditId} />
            </>
          )}
        </Loaded>
      ) : (
        <EmptyState text={t(`findClass.${status}`)}>
          {status === "expired" && <AskAgain />}
        </EmptyState>
      )}
    </Page>
  );
}
