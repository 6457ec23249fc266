import { routes } from "@waytally/shared";
import { useRef, useState } from "react";
import { useApiForm } from "@/components/form";
import { toast } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useGoBack } from "@/navigation";
import { getPlatform } from "@/platform/current";
import { ApiError } from "@/services/api";
import type { NewEntry } from "@/services/outbox";
import { outbox, verdictOn } from "@/store/outbox-store";
import { useMember } from "@/store/session-store";
import { blankReceipt, draftOfInput, setValues, type EntryForm, type EntryValues } from "../entry-values";
import { rememberAccount } from "../last-account";
import { useDraftChecks } from "./use-draft-checks";

type NewEntryForm = {
  form: EntryForm;
  saveAndAddAnother: () => Promise<void>;
  /** What has been saved without leaving the form, the latest first. */
  batch: NewEntry[];
};

/** A new entry always goes through the outbox, with a signal or without. */
export function useNewEntry(start: EntryValues): NewEntryForm {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const check = useDraftChecks();
  const memberId = useMember().id;
  const staying = useRef(false);
  const [batch, setBatch] = useState<NewEntry[]>([]);

  async function storeAndWait(entry: NewEntry): Promise<"sent" | "waiting"> {
    await outbox().addEntry(entry);
    const verdict = await verdictOn(entry.id);
    if (!(verdict instanceof ApiError)) return verdict;
    // The entry lives either in the form or in the outbox. In both, it could be booked twice.
    if (await outbox().withdraw(entry.id)) throw verdict;
    return "waiting";
  }

  /** The form is cleared before the disk has answered, since the next amount is already being typed. */
  function storeAndClear(entry: NewEntry, values: EntryValues): "cleared" {
    setValues(form, blankReceipt);
    outbox()
      .addEntry(entry)
      .then(
        () => setBatch((saved) => [entry, ...saved]),
        (error: unknown) => {
          setValues(form, values);
          toast.failure(error);
        },
      );
    return "cleared";
  }

  const form: EntryForm = useApiForm({
    check: routes.entries.create,
    defaultValues: start,
    async submit(input, values) {
      const draft = draftOfInput(input);
      await check(draft);
      rememberAccount(memberId, draft.type, draft.accountId);
      const entry = { id: getPlatform().newId(), draft, orderNo: values.orderNo, photoIds: values.addedPhotoIds };
      return staying.current ? storeAndClear(entry, values) : storeAndWait(entry);
    },
    onSaved(outcome) {
      if (outcome === "cleared") return;
      toast.success(t(`entries.saved.${outcome}`));
      goBack();
    },
  });

  async function saveAndAddAnother(): Promise<void> {
    staying.current = true;
    await form.save();
    staying.current = false;
  }

  // After a save the form compares itself with that receipt, and the next may well be for the same amount.
  const dirty = form.dirty || batch.length > 0;
  return { form: { ...form, dirty }, saveAndAddAnother, batch };
}
