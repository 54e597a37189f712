import {
  api,
  IMPORT_TOO_LARGE,
  MAX_IMPORT_BYTES,
  type ImportJob,
  type ImportRow,
  type RouteInput,
} from "@gym/contract";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { call } from "../../../api/call";
import { CallFailure, failureOf } from "../../../api/failure";
import { files, type PickedFile } from "../../../device/files";
import { showToast } from "../../../context/toasts";
import { useServer } from "../../../hooks/useServer";

const PROGRESS_EVERY_MS = 700;

type Options = Pick<
  RouteInput<typeof api.importMembers>["query"],
  "dateOrder" | "reissue"
>;

export interface MemberImport {
  fileName: string | undefined;
  options: Options;
  rows: ImportRow[] | undefined;
  /** Set once staff have confirmed. */
  job: ImportJob | undefined;
  failure: CallFailure | undefined;
  busy: boolean;
  pickFile: () => void;
  setOptions: (options: Options) => void;
  confirm: () => void;
}

/** A file is tried first, then sent again for real. The passwords in the answer live only here, never in a cache. */
export function useMemberImport(): MemberImport {
  const [file, setFile] = useState<PickedFile>();
  const [options, setOptions] = useState<Options>({});
  const [rows, setRows] = useState<ImportRow[]>();
  const send = useMutation({
    gcTime: 0,
    mutationFn: async ([{ bytes }, query]: [
      PickedFile,
      RouteInput<typeof api.importMembers>["query"],
    ]) => {
      if (bytes.length > MAX_IMPORT_BYTES)
        throw new CallFailure(
          { code: "TOO_LARGE", message: IMPORT_TOO_LARGE },
          413,
        );
      return call(api.importMembers, { body: bytes, query });
    },
    onSuccess: (answer) => setRows(answer.rows),
  });
  const started = send.data?.job ?? undefined;
  const progress = useServer(
    api.importJob,
    { params: { id: started?.id ?? "" } },
    {
      enabled: started?.status === "running",
      refetchInterval: ({ state }) =>
        (!state.data || state.data.status === "running") && PROGRESS_EVERY_MS,
    },
  );

  const preview = (picked: PickedFile, chosen: Options): void => {
    setFile(picked);
    setOptions(chosen);
    setRows(undefined);
    send.mutate([picked, { ...chosen, dryRun: "true" }]);
  };
  return {
    fileName: file?.name,
    options,
    rows,
    job: started?.status === "running" ? (progress.data ?? started) : started,
    failure: send.error ? failureOf(send.error) : undefined,
    busy: send.isPending,
    pickFile: () =>
      void files.pick().then(
        (picked) => picked && preview(picked, {}),
        () =>
          showToast({ title: "That file could not be read", tone: "danger" }),
      ),
    setOptions: (changes) => file && preview(file, { ...options, ...changes }),
    confirm: () => file && send.mutate([file, options]),
  };
}
