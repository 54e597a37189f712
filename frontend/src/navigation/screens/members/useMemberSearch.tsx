import { api, type Member, type ReplyOf, type RouteInput } from "@gym/contract";
import { useDeferredValue, useState, type ReactElement } from "react";
import { Field, VERBATIM } from "../../../components/Field";
import { useServerPages, type Pages } from "../../../hooks/useServer";

export type MemberFilter = RouteInput<typeof api.members>["query"];

/** A search box and its results. The last results stay while the next ones load. Enter takes the only match. */
export function useMemberSearch(
  filter: MemberFilter,
  onOnlyMatch?: (member: Member) => void,
): {
  box: ReactElement;
  members: Pages<ReplyOf<typeof api.members>>;
} {
  const [typed, setTyped] = useState("");
  const search = useDeferredValue(typed.trim());
  const members = useServerPages(
    api.members,
    { query: { ...filter, search: search || undefined } },
    { keepPrevious: true },
  );
  const [first, second] = members.data?.items ?? [];
  const only = search === typed.trim() && !members.behind && !second && first;
  const box = (
    <Field
      unlabelled
      label="Search members"
      placeholder="Name or e-mail"
      {...VERBATIM}
      maxLength={100}
      returnKeyType="search"
      blurOnSubmit={!!only}
      onSubmitEditing={() => only && onOnlyMatch?.(only)}
      value={typed}
      onChange={setTyped}
    />
  );
  return { box, members };
}
