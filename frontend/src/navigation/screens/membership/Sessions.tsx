import { api } from "@gym/contract";
import { type ReactElement } from "react";
import { Figures } from "../../../components/Figures";
import { Page } from "../../../components/Page";
import { Loaded } from "../../../components/States";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { MakeUps } from "../recovery/MakeUps";
import { Recoveries } from "../recovery/Recoveries";
import { sayMembership } from "./phrases";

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
