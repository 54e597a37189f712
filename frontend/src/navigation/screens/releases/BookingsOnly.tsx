import { t } from "@gym/contract";
import type { ReactElement } from "react";
import { Page } from "../../../components/Page";
import { UpcomingBookings } from "../bookings/UpcomingBookings";

/** What is left of My Bookings while the app is too old to use. */
export function BookingsOnly(): ReactElement {
  return (
    <Page
      label={t("update.blocked.label")}
      title={t("update.blocked.bookingsTitle")}
    >
      <UpcomingBookings open={undefined} />
    </Page>
  );
}
