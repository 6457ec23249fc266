import type { InputOf } from "@waytally/shared";
import { toast } from "@/components/ui";
import { useDownload } from "@/hooks/api";
import type { FileRoute } from "@/services/api";

type FileDownload<R extends FileRoute> = { start: (input: InputOf<R>, name: string) => void; busy: boolean };

/** A download that says so when it fails. */
export function useFileDownload<R extends FileRoute>(route: R): FileDownload<R> {
  const download = useDownload(route);
  return {
    start: (input, name) => void download.mutateAsync({ input, name }).catch(toast.failure),
    busy: download.isPending,
  };
}
