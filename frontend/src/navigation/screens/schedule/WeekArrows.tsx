import { t } from "@gym/contract";
import type { ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";
import type { WeekChoice } from "./useWeekChoice";

export function WeekArrows({
  earlier,
  later,
}: Pick<WeekChoice, "earlier" | "later">): ReactElement {
  return (
    <>
      <IconButton
        icon="chevron-back"
        label={t("booking.earlierWeek")}
        onPress={earlier}
      />
      <IconButton
        icon="chevron-forward"
        label={t("booking.laterWeek")}
        onPress={later}
      />
    </>
  );
}
