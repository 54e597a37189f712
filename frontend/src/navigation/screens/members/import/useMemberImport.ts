import {
  api,
  importLayoutSchema,
  MAX_IMPORT_BYTES,
  t,
  type ImportChoices,
  type ImportLayout,
  type ImportReport,
  type RouteInput,
} from "@gym/contract";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { call } from "../../../../api/call";
import { CallFailure, failureOf } from "../../../../api/failure";
import { showToast } from "../../../../context/toasts";
import { files, type PickedFile } from "../../../../device/files";
import { useIntent } from "../../../../hooks/useIntent";
import { makeChange } from "../../../../hooks/useWrite";

/** What staff have said about the file. */
export interface Answers extends ImportChoices {
  dateOrder?: "dmy" | "mdy";
  encoding?: string;
  update?: boolean;
  reissue?: boolean;
}

/** The server's reading of the file. With a failure there is no report, but there may be a layout to correct. */
export interface Preview {
  report?: ImportReport;
  layout?: ImportLayout;
  failure?: CallFailure;
}

export interface MemberImport extends Preview {
  fileName: string | undefined;
  answers: Answers;
  /** True while the preview does not yet show the latest answers. */
  reading: boolean;
  importing: boolean;
  /** Why the last try to import failed. */
  importFailure: CallFailure | undefined;
  /** The import may have happened, so the same call must be sent again and nothing about it may change. */
  locked: boolean;
  result: ImportReport | undefined;
  pickFile: () => void;
  answer: (changes: Answers) => void;
  confirm: () => void;
}

function inputOf(
  { bytes }: PickedFile,
  { dateOrder, encoding, update, reissue, ...choices }: Answers,
): RouteInput<typeof api.importMembers> {
  return {
    body: bytes,
    query: {
      dateOrder,
      encoding,
      update: update ? "true" : undefined,
      reissue: reissue ? "true" : undefined,
      choices: JSON.stringify(choices),
    },
  };
}

async function previewOf(file: PickedFile, answers: Answers): Promise<Preview> {
  if (file.bytes.length > MAX_IMPORT_BYTES) {
    const message = t("members.import.tooLarge");
    return { failure: new CallFailure({ code: "TOO_LARGE", message }, 413) };
  }
  const { body, query } = inputOf(file, answers);
  try {
    const report = await call(api.importMembers, {
      body,
      query: { ...query, dryRun: "true" },
    });
    return { report, layout: report };
  } catch (error) {
    const failure = failureOf(error);
    const layout = importLayoutSchema.safeParse(failure.refusal.facts).data;
    return { failure, layout };
  }
}

/** A file is tried first, then sent again for real. The passwords in the answer live only here, never in a cache. */
export function useMemberImport(): MemberImport {
  const [file, setFile] = useState<PickedFile>();
  const [answers, setAnswers] = useState<Answers>({});
  const [preview, setPreview] = useState<Preview>({});
  const [result, setResult] = useState<ImportReport>();
  const send = useIntent();
  // Set at once, unlike the pending state, so that a double tap sends one call.
  const underWay = useRef(false);

  const reading = useMutation({
    gcTime: 0,
    mutationFn: (input: [PickedFile, Answers]) => previewOf(...input),
  });
  const read = (picked: PickedFile, given: Answers): void => {
    setFile(picked);
    setAnswers(given);
    // A callback given here runs for the latest call only, so a slow earlier preview cannot replace it.
    reading.mutate([picked, given], { onSuccess: setPreview });
  };

  const importing = useMutation({
    gcTime: 0,
    mutationFn: ([picked, { facts }]: [PickedFile, ImportReport]) =>
      makeChange(async () => {
        const input = { ...inputOf(picked, answers), shown: facts };
        setResult(await send(api.importMembers, input));
      }),
    onError: (error, [picked]) => {
      underWay.current = false;
      if (failureOf(error).is("FACTS_CHANGED")) read(picked, answers);
    },
  });
  const importFailure = importing.error
    ? failureOf(importing.error)
    : undefined;
  const locked =
    importing.isPending ||
    !!importFailure?.unanswered ||
    importFailure?.status === 429;

  return {
    ...preview,
    fileName: file?.name,
    answers,
    reading: reading.isPending,
    importing: importing.isPending,
    importFailure,
    locked,
    result,
    pickFile: () =>
      void files.pick().then(
        (picked) => {
          if (!picked) return;
          importing.reset();
          setPreview({});
          read(picked, {});
        },
        () =>
          showToast({ title: t("members.import.unreadable"), tone: "danger" }),
      ),
    answer: (changes) => {
      if (!file || locked) return;
      importing.reset();
      read(file, { ...answers, ...changes });
    },
    confirm: () => {
      if (!file || !preview.report || underWay.current) return;
      underWay.current = true;
      importing.mutate([file, preview.report]);
    },
  };
}
