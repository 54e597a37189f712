import { t } from "@gym/contract";
import { useDeferredValue, useState, type ReactElement } from "react";
import { Field, VERBATIM } from "../../../components/Field";

const MAX_SEARCH_LENGTH = 100;

interface SearchBox {
  /** What to ask the server for. */
  search: string | undefined;
  /** `onEnter` is ignored while `search` lags behind the typing. */
  drawBox: (onEnter?: () => void) => ReactElement;
}

/** `kept` and `onChange` are for a search that is also kept elsewhere, such as in the address. */
export function useSearchBox(
  kept = "",
  onChange?: (typed: string) => void,
): SearchBox {
  const [typed, setTyped] = useState(kept);
  const [lastKept, setLastKept] = useState(kept);
  if (kept !== lastKept) {
    setLastKept(kept);
    setTyped(kept);
  }
  const wanted = typed.replace(/\s+/g, " ").trim().slice(0, MAX_SEARCH_LENGTH);
  const search = useDeferredValue(wanted);
  return {
    search: search || undefined,
    drawBox: (onEnter) => (
      <Field
        unlabelled
        label={t("members.search")}
        placeholder={t("members.searchHint")}
        {...VERBATIM}
        maxLength={MAX_SEARCH_LENGTH}
        returnKeyType="search"
        blurOnSubmit={search === wanted && !!onEnter}
        onSubmitEditing={() => search === wanted && onEnter?.()}
        value={typed}
        onChange={(text) => {
          setTyped(text);
          onChange?.(text);
        }}
      />
    ),
  };
}
