import { routes, type Entry } from "@waytally/shared";
import { callApi, hasErrorCode } from "@/services/api";
import { showDelivery } from "@/services/cache";
import { changedFields, pickFields, type EntryDraft, type NewEntry } from "@/services/outbox";
import { outbox, verdictOn } from "@/store/outbox-store";
import type { EntryValues, Source } from "./entry-values";

/** Sends only what differs from `before`, so that a change of photos alone needs no network. */
export async function changeSentEntry(
  { id, version }: Pick<Entry, "id" | "version">,
  before: EntryDraft,
  draft: EntryDraft,
): Promise<Entry | null> {
  const fields = changedFields(before, draft);
  if (fields.length === 0) return null;
  const entry = await callApi(routes.entries.update, { id, version, ...pickFields(draft, fields) }).catch(
    async (error: unknown) => {
      if (!hasErrorCode(error, "stale_version")) throw error;
      // The newer version may be this very change, from a try whose reply was lost.
      const current = await callApi(routes.entries.get, { id });
      if (fields.every((field) => current[field] === draft[field])) return current;
      await showDelivery({ entry: current });
      throw error;
    },
  );
  await showDelivery({ entry });
  return entry;
}

export async function changeUnsentEntry(entry: NewEntry, before: EntryDraft): ReturnType<typeof verdictOn> {
  await outbox().editEntry(entry, before);
  return verdictOn(entry.id);
}

export async function removePhotos(id: string, photos: EntryValues["removedPhotos"]): Promise<void> {
  for (const photo of photos) {
    try {
      if (!photo.path) await outbox().removePhoto(id, photo.id);
      else await showDelivery({ entry: await callApi(routes.photos.removeFromEntry, { id, photoId: photo.id }) });
    } catch (error) {
      // An earlier try of this save has removed it.
      if (!hasErrorCode(error, "not_found")) throw error;
    }
  }
}

export async function deleteEntry({ unsent, entry }: Source): Promise<void> {
  if (unsent) return outbox().deleteEntry(unsent);
  await callApi(routes.entries.remove, { id: entry.id });
  await showDelivery({ deletedEntryId: entry.id });
}

export async function restoreEntry(id: string): Promise<void> {
  await showDelivery({ entry: await callApi(routes.entries.restore, { id }) });
}
