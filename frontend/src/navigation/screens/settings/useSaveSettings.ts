import {
  api,
  t,
  type BodyOf,
  type FactsOf,
  type GymSettings,
} from "@gym/contract";
import type { Send } from "../../../api/intent";
import { useCloseSheet } from "../../../context/sheets";
import type { Edit } from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";

type Change = BodyOf<typeof api.changeSettings>;

/** The settings as they are now, for a sheet that was opened with `atFirst`. */
export function useSettings(atFirst: GymSettings): GymSettings {
  return useServer(api.settings, {}).data ?? atFirst;
}

/** A settings sheet's `submit`. It sends only the settings that were changed. */
export function useSaveSettings(): (
  input: Change,
  send: Send,
  edit: Edit<Change>,
) => Promise<string> {
  const close = useCloseSheet();
  return async (_input, send, { changes, shown }) => {
    await send(api.changeSettings, {
      body: changes,
      shown: shown as FactsOf<typeof api.changeSettings>,
    });
    close();
    return t("settings.saved");
  };
}
