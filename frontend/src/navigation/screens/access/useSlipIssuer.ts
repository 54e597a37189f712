import { installedApp } from "../../../device/installedApp";
import type { Issuer } from "./slips";
import { useGymName } from "../../../hooks/useGymName";

export function useSlipIssuer(): Issuer {
  return { gymName: useGymName(), address: installedApp.webAddress };
}
