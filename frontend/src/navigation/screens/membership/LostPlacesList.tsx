import { sayWhen, t, type LostPlaces } from "@gym/contract";
import type { ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { joined } from "../../../utils/phrases";

function sayRefund({ sessionsBack, creditsBack }: LostPlaces): string {
  const back = [
    sessionsBack > 0 && t("common.sessions", { count: sessionsBack }),
    creditsBack > 0 && t("common.makeUps", { count: creditsBack }),
  ].filter((part) => part !== false);
  return back.length > 0 ? t("lost.refunded", { back }) : "";
}

/** One line, for a sheet whose list of lost places may be out of view. Nothing where no booking is lost. */
export function sayLost(lost: LostPlaces): string | undefined {
  const count = lost.bookings.length;
  return count > 0
    ? joined(t("lost.cancels", { count }), sayRefund(lost))
    : undefined;
}

/** What a pause or a suspension will cancel and refund. */
export function LostPlacesList({ lost }: { lost: LostPlaces }): ReactElement {
  const rows = [
    ...lost.bookings.map((gymClass) => ({ gymClass, waiting: false })),
    ...lost.waits.map((gymClass) => ({ gymClass, waiting: true })),
  ];
  if (rows.length === 0)
    return <AppText kind="small">{t("lost.nothing")}</AppText>;
  return (
    <Section label={t("lost.title")} aside={sayRefund(lost)}>
      <RowGroup>
        {rows.map(({ gymClass, waiting }, index) => (
          <Row
            key={index}
            label={gymClass.name}
            detail={joined(sayWhen(gymClass), waiting && t("lost.waitlist"))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
