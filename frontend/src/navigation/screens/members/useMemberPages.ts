// The list is read by position, and each drawn row reads its own page. So a change refetches only the first page and
// those near the screen, however far the list has been scrolled.
import { api, MINUTE_MS, type MemberEntry, type ReplyOf } from "@gym/contract";
import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { readAhead } from "../../../api/caches";
import { call } from "../../../api/call";
import { useServer, type Loadable } from "../../../hooks/useServer";
import type { MemberFilter } from "./views";

const PAGE_SIZE = 50;

/** Each letter of a search makes a new query, and those are not worth keeping on the device. */
const keeping = ({ search }: MemberFilter): { gcTime?: number } =>
  search ? { gcTime: MINUTE_MS } : {};

export type MemberPage = ReplyOf<typeof api.members>;

const firstPage = (filter: MemberFilter): { query: MemberFilter } => ({
  query: { limit: PAGE_SIZE, ...filter },
});

export const readFirstPage = (filter: MemberFilter): Promise<void> =>
  readAhead(api.members, firstPage(filter));

/** Not through the cache, where a live change can cancel a read. Offline, nobody is found. */
export const findOnlyMatch = (
  filter: MemberFilter,
): Promise<MemberEntry | undefined> =>
  call(api.members, { query: { ...filter, limit: 1 } }).then(
    ({ total, items }) => (total === 1 ? items[0] : undefined),
    () => undefined,
  );

/** The last results stay while the next ones load. */
export function useFirstPage(filter: MemberFilter): UseQueryResult<MemberPage> {
  return useServer(api.members, firstPage(filter), {
    placeholderData: keepPreviousData,
    ...keeping(filter),
  });
}

export function useMemberAt(
  position: number,
  filter: MemberFilter,
  first: MemberPage,
): Loadable<MemberEntry> {
  const offset = position - (position % PAGE_SIZE);
  const later = useServer(
    api.members,
    { query: { ...filter, limit: PAGE_SIZE, offset } },
    { enabled: offset > 0, ...keeping(filter) },
  );
  const page = offset > 0 ? later.data : first;
  return {
    data: page?.items[position - offset],
    error: later.error,
    refetch: later.refetch,
  };
}
