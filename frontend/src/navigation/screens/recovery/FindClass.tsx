import { api, sayRange } from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Callout } from "../../../components/Callout";
import { ClassesByDay } from "../../../components/ClassesByDay";
import { Page } from "../../../components/Page";
import { EmptyState, Loaded } from "../../../components/States";
import { useGoBack } from "../../../hooks/useGoBack";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { BookableCard } from "../schedule/BookableCard";
import { sayCreditOrigin, sayUseBy } from "./phrases";

const SPENT = {
  used: "This make-up is booked. You will find it in My Bookings.",
  expired: "This make-up has expired.",
  revoked: "The gym took this make-up back.",
};

export function FindClass({
  route,
}: StaticScreenProps<{ creditId: string }>): ReactElement {
  const { creditId } = route.params;
  const goBack = useGoBack();
  const { nowMs } = useGymClock();
  const balance = useServer(api.balance, {}).data;
  const credit = balance?.credits.find(({ id }) => id === creditId);
  const classes = useServer(api.creditClasses, { params: { id: creditId } });
  return (
    <Page
      label={
        credit
          ? sayRange({ fromDate: credit.validFrom, toDate: credit.expiresOn })
          : "Make-up"
      }
      title="Find a class"
    >
      {credit && credit.status !== "available" ? (
        <EmptyState text={SPENT[credit.status]} />
      ) : (
        <Loaded query={classes}>
          {({ items, awaitsPublishing }) => (
            <>
              {credit && (
                <AppText color="secondary">
                  {sayCreditOrigin(credit)}. It costs no session.{" "}
                  {sayUseBy(credit.expiresOn, balance?.membership)}.
                </AppText>
              )}
              <ClassesByDay withMonth classes={items}>
                {(gymClass) => (
                  <BookableCard
                    gymClass={gymClass}
                    nowMs={nowMs}
                    creditId={creditId}
                    onTaken={goBack}
                  />
                )}
              </ClassesByDay>
              {items.length > 0 ? (
                <Callout
                  tone="neutral"
                  text={
                    awaitsPublishing &&
                    "More classes will show here as the gym publishes later weeks."
                  }
                />
              ) : (
                <EmptyState
                  text={
                    awaitsPublishing
                      ? "The classes for these dates are not published yet. You will be told when they are."
                      : "No classes are left in these dates."
                  }
                />
              )}
            </>
          )}
        </Loaded>
      )}
    </Page>
  );
}
