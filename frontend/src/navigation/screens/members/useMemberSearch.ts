import { api } from "@gym/contract";
import type { ReactElement } from "react";
import { useServerPages, type Pages } from "../../../hooks/useServer";
import type { MemberPage } from "./useMemberPages";
import { useSearchBox } from "./useSearchBox";
import type { MemberFilter } from "./views";

/** A search box and its results, for a sheet that picks a member. The last results stay while the next ones load. */
export function useMemberSearch(filter: MemberFilter): {
  box: ReactElement;
  members: Pages<MemberPage>;
} {
  const { search, drawBox } = useSearchBox();
  const members = useServerPages(
    api.members,
    { query: { ...filter, search } },
    { keepPrevious: true },
  );
  return { box: drawBox(), members };
}
