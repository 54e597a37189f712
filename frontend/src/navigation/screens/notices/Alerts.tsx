import { api, t, type Notice } from "@gym/contract";
import { useEffect, useState, type ReactElement } from "react";
import { markSeen, NEWEST_NOTICES } from "../../../api/alerts";
import { Page } from "../../../components/Page";
import { VStack } from "../../../components/Stacks";
import { EmptyState, Loaded, ShowMore } from "../../../components/States";
import { useCan } from "../../../hooks/useCan";
import { useInView } from "../../../hooks/useInView";
import { useOnline, useServer } from "../../../hooks/useServer";
import { AlertCard } from "./AlertCard";

/** Tells the server that these have been seen, and returns those that are new or were when this visit began. */
function useNewIds(notices: Notice[] = []): string[] {
  // The server says which, because a list kept on this device may predate a visit on another.
  const [firstSeenHere, setFirstSeenHere] = useState<string[]>([]);
  const unseen = notices.filter(({ seen }) => !seen).map(({ id }) => id);
  const [inView, online, toMark] = [useInView(), useOnline(), unseen.join()];
  useEffect(() => {
    if (!toMark || !inView || !online) return;
    void markSeen(toMark.split(",")).then((ids) =>
      setFirstSeenHere((earlier) => [...earlier, ...ids]),
    );
  }, [toMark, inView, online]);
  return [...unseen, ...firstSeenHere];
}

/** One page of alerts, and after it the next, once that is asked for. */
function AlertsFrom({ cursor }: { cursor?: string }): ReactElement {
  const page = useServer(api.notices, {
    query: { ...NEWEST_NOTICES.query, cursor },
  });
  const [showsOlder, setShowsOlder] = useState(false);
  const newIds = useNewIds(page.data?.items);
  const empty = useCan("holdPlaces")
    ? "notices.emptyForMember"
    : "notices.emptyForDesk";
  return (
    <Loaded query={page}>
      {({ items, nextCursor }) => (
        <>
          {items.length === 0 && !cursor && <EmptyState text={t(empty)} />}
          {items.map((notice) => (
            <AlertCard
              key={notice.id}
              notice={notice}
              isNew={newIds.includes(notice.id)}
            />
          ))}
          {!!nextCursor &&
            (showsOlder ? (
              <AlertsFrom cursor={nextCursor} />
            ) : (
              <ShowMore
                pages={{
                  loadMore: () => setShowsOlder(true),
                  loadingMore: false,
                }}
              />
            ))}
        </>
      )}
    </Loaded>
  );
}

export function Alerts(): ReactElement {
  return (
    <Page label={t("notices.kept")} title={t("notices.title")}>
      <VStack>
        <AlertsFrom />
      </VStack>
    </Page>
  );
}
