import { api } from "@gym/contract";
import { NEWEST_NOTICES } from "../../../api/alerts";
import { useServer } from "../../../hooks/useServer";

/** Whether there is an alert that its reader has not seen, on any device. */
export function useUnreadAlerts(enabled = true): { unread: boolean } {
  const { data } = useServer(api.notices, NEWEST_NOTICES, { enabled });
  return { unread: enabled && !!data?.items.some(({ seen }) => !seen) };
}
