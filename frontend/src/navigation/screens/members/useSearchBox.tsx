import { t } from "@gym/contract";
import { useDeferredValue, useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { Field, VERBATIM } from "../../../components/Field";

const MAX_SEARCH_LENGTH = 100;

interface SearchBox {
  /** What to ask the server for. */
  search: string | undefined;
  /** `onEnter` gets all that is typed, which `search` can lag behind. */
  drawBox: (onEnter?: (search: string) => void) => ReactElement;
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
        blurOnSubmit={Platform.OS !== "web"}
        onSubmitEditing={() => wanted && onEnter?.(wanted)}
        value={typed}
        onChange={(text) => {
          setTyped(text);
          onChange?.(text);
        }}
      />
    ),
  };
}
