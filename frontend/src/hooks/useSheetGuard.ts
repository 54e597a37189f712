import { useContext, useEffect, useEffectEvent } from "react";
import { guardSheet, SheetIdContext } from "../context/sheets";
import { useUnsavedWork } from "./useUnsavedWork";

/** While `active`, swiping or tapping this sheet away runs `instead`. */
export function useSheetGuard(active: boolean, instead: () => void): void {
  const id = useContext(SheetIdContext);
  const guard = useEffectEvent(instead);
  useUnsavedWork(active);
  useEffect(() => {
    guardSheet(id, active ? () => guard() : undefined);
  }, [id, active]);
}
