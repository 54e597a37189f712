import { api, type AccessState, type ReplyOf, type Role } from "@gym/contract";
import { useDeferredValue, useState, type ReactElement } from "react";
import { Field, VERBATIM } from "../../../../components/Field";
import { useServerPages, type Pages } from "../../../../hooks/useServer";

type Filter = { access?: AccessState; role?: Role; limit?: number };

/** A search box and its results. The last results stay while the next ones load. */
export function useMemberSearch(filter: Filter): {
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
  const box = (
    <Field
      unlabelled
      label="Search members"
      placeholder="Name or e-mail"
      {...VERBATIM}
      maxLength={100}
      returnKeyType="search"
      value={typed}
      onChange={setTyped}
    />
  );
  return { box, members };
}
