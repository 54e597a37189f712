import type { RouteInput, RouteSpec } from "@gym/contract";
import { exchange, type AnyInput } from "../../../api/call";
import { files } from "../../../device/files";
import { useWrite, type Write } from "../../../hooks/useWrite";

/** Saves or shares what a CSV route answers. */
export function useCsvExport<R extends RouteSpec & { produces: "text/csv" }>(
  fileName: string,
  route: R,
  input: RouteInput<R>,
): Write<void> {
  return useWrite(async () => {
    const text = String(await exchange(route, input as AnyInput));
    // Decoding a reply can drop its byte order mark, without which Excel misreads accents.
    await files.save(fileName, "text/csv", text.replace(/^\ufeff?/, "\ufeff"));
  });
}
