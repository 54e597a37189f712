import { installedApp } from "../device/installedApp";
import type { Issuer } from "../utils/slips";
import { useGymName } from "./useGymName";

export function useSlipIssuer(): Issuer {
  return { gymName: useGymName(), address: installedApp.webAddress };
}
