import { useContext, useEffect, useEffectEvent } from "react";
import { guardSheet, SheetIdContext } from "../context/sheets";
import { appEvents } from "../device/appEvents";

/** While `active`, swiping or tapping this sheet away runs `instead`. */
export function useSheetGuard(active: boolean, instead: () => void): void {
  const id = useContext(SheetIdContext);
  const guard = useEffectEvent(instead);
  useEffect(() => {
    guardSheet(id, active ? () => guard() : undefined);
    return active ? appEvents.askBeforeUnload?.() : undefined;
  }, [id, active]);
}
