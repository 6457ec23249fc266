import type { InputOf } from "@waytally/shared";
import { toast } from "@/components/ui";
import { useErrorText } from "@/hooks";
import { useDownload } from "@/hooks/api";
import type { FileRoute } from "@/services/api";

type FileDownload<R extends FileRoute> = { start: (input: InputOf<R>, name: string) => void; busy: boolean };

/** A download that says so when it fails. */
export function useFileDownload<R extends FileRoute>(route: R): FileDownload<R> {
  const errorText = useErrorText();
  const download = useDownload(route);
  return {
    start: (input, name) => void download.mutateAsync({ input, name }).catch((error) => toast.error(errorText(error))),
    busy: download.isPending,
  };
}
