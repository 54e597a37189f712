import { groupedBy, t, type Balance } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { ItemCard } from "../../../components/ItemCard";
import { Section } from "../../../components/Section";
import { sayCreditOrigin, sayUseBy } from "./phrases";

export function MakeUps({
  credits,
  membership,
}: Pick<Balance, "credits" | "membership">): ReactElement[] {
  const navigation = useNavigation();
  return [...groupedBy(credits, ({ periodLabel }) => periodLabel)].map(
    ([period, ofPeriod]) => (
      <Section key={period} label={t("makeUp.ofPeriod", { period })}>
        {ofPeriod.map((credit) => (
          <ItemCard
            key={credit.id}
            title={sayCreditOrigin(credit)}
            detail={sayUseBy(credit.expiresOn, membership)}
            trailing={
              <Button
                compact
                look="outline"
                label={t("makeUp.use")}
                spoken={t("makeUp.useThis", {
                  origin: sayCreditOrigin(credit),
                })}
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
