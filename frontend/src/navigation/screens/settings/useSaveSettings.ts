import { api, type BodyOf } from "@gym/contract";
import { publicCache } from "../../../api/caches";
import { call } from "../../../api/call";
import { useCloseSheet } from "../../../context/sheets";

export function useSave(): (
  body: BodyOf<typeof api.changeSettings>,
) => Promise<string> {
  const close = useCloseSheet();
  return async (body) => {
    await call(api.changeSettings, { body });
    void publicCache.invalidateQueries();
    close();
    return "Settings saved";
  };
}
