import type { Entry, ParsedOf, Routes } from "@waytally/shared";
import type { ApiForm } from "@/components/form";
import type { Photo } from "@/features/photos";
import { draftOf, type EntryDraft, type EntryItem } from "@/services/outbox";

/** What the form holds: a draft that may have gaps, and the changes to its photos. */
export type EntryValues = Omit<EntryDraft, "amountCents" | "categoryId" | "accountId"> & {
  amountCents: number | null;
  categoryId: string | null;
  accountId: string | null;
  orderNo: string | null;
  addedPhotoIds: string[];
  removedPhotos: Photo[];
};

export type EntryForm = ApiForm<EntryValues>;

/** An entry that the form was opened on. */
export type Source = { unsent: EntryItem; entry?: undefined } | { entry: Entry; unsent?: undefined };

export const noFuelDetails = { volumeMl: null, odometerKm: null, fullTank: false };

/** What belongs to one receipt. The type, category, date, account and links carry over to the next. */
export const blankReceipt = {
  ...noFuelDetails,
  amountCents: null,
  refund: false,
  note: null,
  addedPhotoIds: [],
  removedPhotos: [],
} satisfies Partial<EntryValues>;

export function isFilledIn({ amountCents, note, addedPhotoIds, volumeMl, odometerKm }: EntryValues): boolean {
  return Boolean(amountCents || note?.trim() || addedPhotoIds.length || volumeMl || odometerKm);
}

export const draftOfSource = (source: Source): EntryDraft =>
  source.unsent ? source.unsent.draft : draftOf(source.entry);

export function valuesOf(source: Source): EntryValues {
  return { ...blankReceipt, ...draftOfSource(source), orderNo: (source.unsent ?? source.entry).orderNo };
}

/** The form gives every field, so the checked input has none missing. */
export const draftOfInput = (input: ParsedOf<Routes["entries"]["create"]>): EntryDraft => draftOf(input as EntryDraft);

export function setValues(form: EntryForm, changes: Partial<EntryValues>): void {
  for (const [name, value] of Object.entries(changes) as [keyof EntryValues, EntryValues[keyof EntryValues]][]) {
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(name);
  }
}
