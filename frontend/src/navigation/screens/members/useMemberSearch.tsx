import { t, type MemberEntry } from "@gym/contract";
import type { UseQueryResult } from "@tanstack/react-query";
import { useDeferredValue, useState, type ReactElement } from "react";
import { Field, VERBATIM } from "../../../components/Field";
import { useFirstPage, type MemberPage } from "./useMemberPages";
import type { MemberFilter } from "./views";

const MAX_SEARCH_LENGTH = 100;

interface Options {
  /** Enter takes the only match. */
  onOnlyMatch?: (member: MemberEntry) => void;
  /** For a search that is also kept elsewhere, such as in the address. */
  kept?: string;
  onChange?: (typed: string) => void;
}

interface MemberSearch {
  box: ReactElement;
  /** The filter, with what was typed. */
  query: MemberFilter;
  members: UseQueryResult<MemberPage>;
}

/** A search box and the first page of its results. */
export function useMemberSearch(
  filter: MemberFilter,
  { onOnlyMatch, kept = "", onChange }: Options = {},
): MemberSearch {
  const [typed, setTyped] = useState(kept);
  const [lastKept, setLastKept] = useState(kept);
  if (kept !== lastKept) {
    setLastKept(kept);
    setTyped(kept);
  }
  const wanted = typed.replace(/\s+/g, " ").trim().slice(0, MAX_SEARCH_LENGTH);
  const search = useDeferredValue(wanted);
  const query = { ...filter, search: search || undefined };
  const members = useFirstPage(query);
  const isCurrent = search === wanted && !members.isPlaceholderData;
  const only = isCurrent && members.data?.total === 1 && members.data.items[0];
  const box = (
    <Field
      unlabelled
      label={t("members.search")}
      placeholder={t("members.searchHint")}
      {...VERBATIM}
      maxLength={MAX_SEARCH_LENGTH}
      returnKeyType="search"
      blurOnSubmit={!!only}
      onSubmitEditing={() => only && onOnlyMatch?.(only)}
      value={typed}
      onChange={(text) => {
        setTyped(text);
        onChange?.(text);
      }}
    />
  );
  return { box, query, members };
}
