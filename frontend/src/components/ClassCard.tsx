import { sayDay, sayTime, t, type GymClass } from "@gym/contract";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useBreakpoints } from "../hooks/useBreakpoints";
import { joined, sayPlaces } from "../utils/phrases";
import { ItemCard } from "./ItemCard";
import { VStack } from "./Stacks";
import { AppText } from "./AppText";

type Props = Omit<
  ComponentProps<typeof ItemCard>,
  "title" | "leading" | "struck"
> & {
  gymClass: GymClass;
  /** Shows the day under the time, for a list that has no day headings. */
  dated?: boolean;
  /** Added to the usual detail. */
  remark?: string | false;
};

export function ClassCard({
  gymClass,
  dated,
  detail,
  remark,
  ...props
}: Props): ReactElement {
  const {
    name,
    localTime,
    localDate,
    durationMin,
    instructor,
    status,
    changeNote,
  } = gymClass;
  const { cramped } = useBreakpoints();
  const cancelled = status === "cancelled";
  const usual = joined(
    instructor,
    sayPlaces(gymClass),
    status === "changed" && t("booking.tag.changed"),
    remark,
  );
  return (
    <ItemCard
      testID={`${name} ${localDate} ${localTime}`}
      title={name}
      struck={cancelled}
      detail={cancelled ? (changeNote ?? instructor) : (detail ?? usual)}
      leading={
        <VStack
          gap={cramped ? 6 : 1}
          style={cramped ? styles.line : dated ? styles.dated : styles.time}
        >
          <AppText kind="time">{sayTime(localTime)}</AppText>
          <AppText kind="small">
            {dated
              ? sayDay(localDate, "short")
              : t("common.min", { minutes: durationMin })}
          </AppText>
        </VStack>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 50 },
  dated: { minWidth: 72 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
  },
});
