import { useErrorText } from "@/hooks";
import { toast } from "./toast";

/** For a write that has no form: a toast tells that it worked, or why not. */
export function useOutcomeToast(): (work: Promise<unknown>, done: string) => Promise<void> {
  const errorText = useErrorText();
  return (work, done) =>
    work.then(
      () => toast.success(done),
      (error: unknown) => toast.error(errorText(error)),
    );
}
