import { api, t } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ClassCard } from "../../../components/ClassCard";
import { Page } from "../../../components/Page";
import { IconButton } from "../../../components/IconButton";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded, ShowMore } from "../../../components/States";
import { Tag } from "../../../components/Tag";
import { useServerPages } from "../../../hooks/useServer";
import { useUnreadAlerts } from "../notices/useUnreadAlerts";
import { bookingTag } from "../schedule/placeTags";
import { type Open, UpcomingBookings } from "./UpcomingBookings";

export function MyBookings(): ReactElement {
  const navigation = useNavigation();
  const { unread } = useUnreadAlerts();
  const past = useServerPages(api.myBookings, {
    query: { when: "past", limit: 20 },
  });
  const open: Open =
    ({ id }) =>
    () =>
      navigation.navigate("ClassDetail", { id });
  return (
    <Page
      tab
      label={t("booking.yourClasses")}
      title={t("booking.myBookings")}
      actions={
        <IconButton
          icon="notifications-outline"
          label={t(unread ? "booking.newAlerts" : "booking.alerts")}
          marked={unread}
          onPress={() => navigation.navigate("Alerts")}
        />
      }
    >
      <UpcomingBookings open={open} />
      <Section label={t("booking.past")}>
        <Loaded query={past}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState text={t("booking.nonePast")} />
            ) : (
              items.map(({ id, status, session }) => (
                <ClassCard
                  key={id}
                  dated
                  gymClass={session}
                  detail={session.instructor}
                  trailing={<Tag {...bookingTag(status)} />}
                  onPress={open(session)}
                />
              ))
            )
          }
        </Loaded>
        <ShowMore pages={past} />
      </Section>
    </Page>
  );
}
