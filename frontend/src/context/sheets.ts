// The sheets that are open, as one stack. iOS cannot show two modals side by side, so one modal shows the top sheet.
import { createContext, useContext, type ReactElement } from "react";
import { create } from "zustand";

export interface OpenSheet {
  id: number;
  content: ReactElement;
  /** A card in the middle of the screen. */
  popup?: boolean;
  /** Runs in place of closing, when the sheet is swiped, tapped or escaped away. */
  guard?: () => void;
}

export const useSheets = create<{ stack: OpenSheet[] }>(() => ({ stack: [] }));

let lastId = 0;

const change = (edit: (stack: OpenSheet[]) => OpenSheet[]): void =>
  useSheets.setState(({ stack }) => ({ stack: edit(stack) }));

export function openSheet(
  content: ReactElement,
  options?: Pick<OpenSheet, "popup">,
): void {
  change((stack) => [...stack, { id: ++lastId, content, ...options }]);
}

export const closeSheet = (id: number): void =>
  change((stack) => stack.filter((sheet) => sheet.id !== id));

/** For a swipe, a tap outside or Escape. A sheet that would lose something asks first. */
export function dismissSheet(id: number): void {
  const guard = useSheets
    .getState()
    .stack.find((sheet) => sheet.id === id)?.guard;
  if (guard) guard();
  else closeSheet(id);
}

export const closeAllSheets = (): void => change(() => []);

/** For when the screen under them has gone. One that would lose something asks first, unless it is about to close itself. */
export function leaveSheets(): void {
  change((stack) => stack.filter(({ guard }) => guard));
  const top = useSheets.getState().stack.at(-1);
  setTimeout(() => useSheets.getState().stack.at(-1) === top && top?.guard?.());
}

export function guardSheet(id: number, guard: OpenSheet["guard"]): void {
  change((stack) =>
    stack.map((sheet) => (sheet.id === id ? { ...sheet, guard } : sheet)),
  );
}

export const SheetIdContext = createContext(0);

/** Closes the sheet that the calling component is in. */
export function useCloseSheet(): () => void {
  const id = useContext(SheetIdContext);
  return () => closeSheet(id);
}
