import { api, sayWhen } from "@gym/contract";
import { useFocusEffect } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ItemCard } from "../../../components/ItemCard";
import { VStack } from "../../../components/Stacks";
import { Page } from "../../../components/Page";
import { EmptyState, Loaded, ShowMore } from "../../../components/States";
import { useOpenNotice } from "./useOpenNotice";
import { useServerPages } from "../../../hooks/useServer";
import { useUnreadAlerts } from "./useUnreadAlerts";

export function Alerts(): ReactElement {
  const notices = useServerPages(api.notices, { query: { limit: 30 } });
  const open = useOpenNotice();
  useFocusEffect(useUnreadAlerts().markRead);
  return (
    <Page label="The last 90 days" title="Alerts">
      <VStack>
        <Loaded query={notices}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState text="Changes to your classes and answers to your requests will show here" />
            ) : (
              items.map((notice) => (
                <ItemCard
                  key={notice.id}
                  title={notice.title}
                  detail={`${notice.body}\nSent ${sayWhen(notice)}`}
                  onPress={() => open(notice)}
                />
              ))
            )
          }
        </Loaded>
        <ShowMore pages={notices} />
      </VStack>
    </Page>
  );
}
