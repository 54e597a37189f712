import { isUnlimited, stillUsable, t, type Balance } from "@gym/contract";
import type { ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Figures } from "../../../components/Figures";
import { VStack } from "../../../components/Stacks";
import { useGymClock } from "../../../hooks/useGymClock";
import { joined } from "../../../utils/phrases";
import { hasEnded, remainingFigure, sayWeekUse } from "./phrases";

type Props = {
  balance: Balance;
  /** The figure between Remaining and Make-ups. The line underneath gives the other. */
  middle: "attended" | "booked";
};

export function BalanceFigures({ balance, middle }: Props): ReactElement {
  const { today } = useGymClock();
  const { membership, remaining, credits } = balance;
  const unlimited = isUnlimited(membership);
  const other = middle === "attended" ? "booked" : "attended";
  const more = joined(
    sayWeekUse(balance, today) ??
      (unlimited && !hasEnded(membership, today) && t("membership.unlimited")),
    balance[other] > 0 && t(`balance.${other}Count`, { count: balance[other] }),
    unlimited && remaining > 0 && t("membership.kept", { count: remaining }),
  );
  return (
    <VStack gap={6}>
      <Figures
        figures={{
          [t("balance.remaining")]: remainingFigure(membership, today),
          [t(`balance.${middle}`)]: balance[middle],
          [t("balance.makeUps")]: stillUsable(credits, today).length,
        }}
      />
      {!!more && <AppText kind="small">{more}</AppText>}
    </VStack>
  );
}
