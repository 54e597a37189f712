import { createContext, useContext } from "react";

/** False inside a screen that another covers, or a tab that is not the chosen one. */
export const InViewContext = createContext(true);

export const useInView = (): boolean => useContext(InViewContext);
