import { createContext, useContext } from "react";

export const OpenItemContext = createContext<string | undefined>(undefined);

/** For a list in a wide window: the id of the item that is open beside it. */
export const useOpenItemId = (): string | undefined =>
  useContext(OpenItemContext);
