import { routes } from "@waytally/shared";
import { useEffect, useRef } from "react";
import { useApiForm } from "@/components/form";
import { confirm, toast } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useGoBack } from "@/navigation";
import { ApiError } from "@/services/api";
import type { EntryDraft } from "@/services/outbox";
import { outbox } from "@/store/outbox-store";
import { useCan } from "@/store/session-store";
import { changeSentEntry, changeUnsentEntry, deleteEntry, removePhotos, restoreEntry } from "../entry-changes";
import { draftOfInput, draftOfSource, valuesOf, type EntryForm, type EntryValues, type Source } from "../entry-values";
import { useDraftChecks } from "./use-draft-checks";

const baseOf = (source: Source) => ({ draft: draftOfSource(source), version: source.entry?.version });

/** `source` is the entry as it is now: it may be sent, or changed by someone else, while the form is open. */
export function useEditedEntry(source: Source): { form: EntryForm; remove: () => Promise<void> } {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const check = useDraftChecks();
  const mayRestore = useCan()("books.write");
  const { id } = source.unsent ?? source.entry;
  /** What the user's changes are changes to. */
  const base = useRef(baseOf(source));
  const shown = useRef(source);

  async function save(draft: EntryDraft, values: EntryValues): Promise<"sent" | "waiting"> {
    const { orderNo, addedPhotoIds: photoIds } = values;
    const before = base.current.draft;
    await check(draft, before);
    if (source.entry) {
      const entry = await changeSentEntry({ id, version: base.current.version ?? source.entry.version }, before, draft);
      if (entry) base.current = baseOf({ entry });
      await removePhotos(id, values.removedPhotos);
      await outbox().addPhotos({ of: "entry", recordId: id, orderNo }, photoIds);
      return "sent";
    }
    await removePhotos(id, values.removedPhotos);
    const verdict = await changeUnsentEntry({ id, draft, orderNo, photoIds }, before);
    base.current = { draft, version: undefined };
    if (verdict instanceof ApiError) throw verdict;
    return verdict;
  }

  const form = useApiForm({
    check: routes.entries.create,
    defaultValues: valuesOf(source),
    submit: (input, values) => save(draftOfInput(input), values),
    onSaved(outcome) {
      toast.success(t(`entries.saved.${outcome}`));
      goBack();
    },
  });

  // The form opens on a cached copy, and an unsent entry has no version by which to tell a fresher one.
  useEffect(() => {
    if (shown.current === source || form.isReleased() || !form.catchUp(valuesOf(source))) return;
    shown.current = source;
    base.current = baseOf(source);
  });

  async function remove(): Promise<void> {
    if (!(await confirm({ title: t("entries.deleteQuestion"), confirmLabel: t("common.delete"), danger: true })))
      return;
    await deleteEntry(source);
    const undo = { label: t("common.undo"), onPress: () => restoreEntry(id).catch(toast.failure) };
    toast.success(t("entries.deleted"), source.entry && mayRestore ? undo : undefined);
    form.release();
    goBack();
  }

  return { form, remove: () => remove().catch(toast.failure) };
}
