import { api } from "@gym/contract";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { personalValue } from "../../../device/storage";
import { useServer } from "../../../hooks/useServer";

const lastRead = personalValue<string>("lastReadNotice");
const LAST_READ = ["last-read-notice"];

/** Whether an alert has come since this device last showed the list. */
export function useUnreadAlerts(enabled = true): {
  unread: boolean;
  markRead: () => void;
} {
  const cache = useQueryClient();
  const newest = useServer(api.notices, { query: { limit: 1 } }, { enabled })
    .data?.items[0]?.id;
  const read = useQuery({
    queryKey: LAST_READ,
    queryFn: lastRead.read,
    networkMode: "always",
    enabled,
  }).data;
  const markRead = useCallback(() => {
    if (!newest) return;
    void lastRead
      .write(newest)
      .then(() => cache.setQueryData(LAST_READ, newest));
  }, [cache, newest]);
  return {
    unread: !!newest && read !== undefined && newest !== read,
    markRead,
  };
}
