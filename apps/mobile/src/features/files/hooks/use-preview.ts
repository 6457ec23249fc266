import { useMutation } from "@tanstack/react-query";
import { routes, type ImportKind, type ImportOptions, type ImportResult } from "@waytally/shared";
import { useCallback, useEffect, useState } from "react";
import type { PickedDocument } from "@/platform";
import { callApi, type ApiError } from "@/services/api";

export type Source = { kind: ImportKind; file: PickedDocument; sheet?: string };

type Request = { sent: ImportOptions; offset: number };

export type PreviewState = Request & {
  /** The last answer, which stays on screen while the next is fetched. */
  result: ImportResult | undefined;
  /** The offset that `result` was asked with. */
  shownOffset: number;
  /** Whether `result` is behind the user's last change. */
  stale: boolean;
  error: ApiError | null;
  /** How much of the file has been sent, from 0 to 1. */
  progress: number;
  change: (options: ImportOptions) => void;
  turnTo: (offset: number) => void;
  retry: () => void;
};

/** A preview that has its first answer. `options` are those in force, with the user's latest changes over them. */
export type Preview = PreviewState & { kind: ImportKind; result: ImportResult; options: ImportOptions };

/** Sends the file again with each change of the options, since the server keeps nothing of a preview. */
export function usePreview({ kind, file, sheet }: Source): PreviewState {
  const [request, setRequest] = useState<Request>({ sent: { sheet }, offset: 0 });
  const [answer, setAnswer] = useState<{ request: Request; result: ImportResult }>();
  const [progress, setProgress] = useState(0);
  const { mutate, error } = useMutation<ImportResult, ApiError, Request & { signal: AbortSignal }>({
    mutationFn: ({ sent, offset, signal }) =>
      callApi(
        routes.imports.run,
        { kind, offset, options: JSON.stringify(sent) },
        { files: [file.part], signal, onProgress: setProgress },
      ),
  });

  useEffect(() => {
    const superseded = new AbortController();
    mutate({ ...request, signal: superseded.signal }, { onSuccess: (result) => setAnswer({ request, result }) });
    return () => superseded.abort();
  }, [mutate, request]);

  const turnTo = useCallback(
    (offset: number) => setRequest((last) => (last.offset === offset ? last : { ...last, offset })),
    [],
  );

  return {
    ...request,
    result: answer?.result,
    shownOffset: answer?.request.offset ?? 0,
    stale: answer?.request !== request,
    error,
    progress,
    change: (options) => setRequest((last) => ({ ...last, sent: { ...last.sent, ...options } })),
    turnTo,
    retry: () => setRequest((last) => ({ ...last })),
  };
}
