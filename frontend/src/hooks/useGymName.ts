import { api, t } from "@gym/contract";
import { useServer } from "./useServer";

/** `meanwhile` stands in until the server has been reached once. */
export function useGymName(meanwhile = t("common.appName")): string {
  return useServer(api.gym, {}).data?.name ?? meanwhile;
}
