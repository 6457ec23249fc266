import type { PhotoFiles } from "../../platform/types";
import { ApiError } from "../api/api-error";
import {
  changedFields,
  photoIdsOf,
  pickFields,
  type EntryDraft,
  type EntryItem,
  type OutboxItem,
  type PhotoTarget,
  type StatusItem,
} from "./items";
import type { Change, Shelf } from "./shelf";

export type NewEntry = Pick<EntryItem, "id" | "draft" | "orderNo" | "photoIds">;

/** Each is on disk when it resolves, and throws `storage_failed` if the device could not store it. */
export type Commands = {
  addEntry(entry: NewEntry): Promise<void>;
  /** Applies what differs from `before`, and adds `photoIds`. The entry may have been sent since its form opened. */
  editEntry(entry: NewEntry, before: EntryDraft): Promise<void>;
  deleteEntry(entry: Omit<NewEntry, "photoIds">): Promise<void>;
  changeStatus(change: Pick<StatusItem, "id" | "orderId" | "orderNo" | "from" | "to">): Promise<void>;
  addPhotos(target: PhotoTarget, photoIds: readonly string[]): Promise<void>;
  removePhoto(recordId: string, photoId: string): Promise<void>;
  /** Puts a refused item back in its place in the queue. */
  retry(id: string): Promise<void>;
  /** Forgets an item with its photos. Whatever the server has of it stays there. */
  discard(id: string): Promise<void>;
  /** Hands a refused entry back to the form that is still open on it, which keeps its photos. False if it stays here. */
  withdraw(id: string): Promise<boolean>;
};

type Parts = { shelf: Shelf; photos: Pick<PhotoFiles, "remove">; now(): number; onStored(): void };

export function createCommands({ shelf, photos, now, onStored }: Parts): Commands {
  async function store(work: (change: Change) => Promise<void>): Promise<void> {
    await shelf.change(work).catch(() => {
      throw new ApiError(0, "storage_failed");
    });
    onStored();
  }

  /** After the last item, even if the device's clock has been set back. */
  const nextInLine = (): Pick<OutboxItem, "queuedAt" | "revision" | "refusal"> => ({
    queuedAt: Math.max(now(), (shelf.items().at(-1)?.queuedAt ?? 0) + 1),
    revision: 0,
    refusal: null,
  });

  const newItem = ({ id, draft, orderNo, photoIds }: NewEntry, inDoubt: boolean): EntryItem => ({
    ...nextInLine(),
    kind: "entry",
    id,
    draft,
    orderNo,
    photoIds,
    inDoubt,
    edited: [],
    deleted: false,
  });

  async function storedEntry({ get }: Change, id: string): Promise<EntryItem | null> {
    const item = await get(id);
    return item?.kind === "entry" ? item : null;
  }

  const revised = <Item extends OutboxItem>(item: Item, changes: Partial<Item>): Item => ({
    ...item,
    revision: item.revision + 1,
    refusal: null,
    ...changes,
  });

  function edited(item: EntryItem, { draft, orderNo, photoIds }: NewEntry, before: EntryDraft): EntryItem {
    const fields = changedFields(before, draft);
    return revised(item, {
      draft: { ...item.draft, ...pickFields(draft, fields) },
      edited: item.inDoubt ? [...new Set([...item.edited, ...fields])] : [],
      photoIds: [...new Set([...item.photoIds, ...photoIds])],
      orderNo,
    });
  }

  // A file that cannot be removed now is swept up at a later start.
  const removeFiles = (ids: readonly string[]): Promise<unknown> =>
    Promise.allSettled(ids.map((id) => photos.remove(id)));

  return {
    addEntry: (entry) =>
      store(async (change) => {
        const item = await storedEntry(change, entry.id);
        await change.put(item ? edited(item, entry, item.draft) : newItem(entry, false));
      }),

    editEntry: (entry, before) =>
      store(async (change) => {
        const item = (await storedEntry(change, entry.id)) ?? newItem(entry, true);
        await change.put(edited(item, entry, before));
      }),

    deleteEntry: (entry) =>
      store(async (change) => {
        const item = (await storedEntry(change, entry.id)) ?? newItem({ ...entry, photoIds: [] }, true);
        await (item.inDoubt ? change.put(revised(item, { deleted: true, photoIds: [] })) : change.remove(item.id));
        const queued = shelf.items().filter((other) => other.kind === "photo" && other.recordId === item.id);
        for (const { id } of queued) await change.remove(id);
        await removeFiles([item, ...queued].flatMap(photoIdsOf));
      }),

    changeStatus: (status) =>
      store(({ put }) => put({ ...nextInLine(), ...status, kind: "status", at: new Date(now()).toISOString() })),

    addPhotos: (target, photoIds) =>
      store(async ({ put }) => {
        for (const id of photoIds) await put({ ...nextInLine(), ...target, kind: "photo", id });
      }),

    removePhoto: (recordId, photoId) =>
      store(async (change) => {
        const item = await storedEntry(change, recordId);
        if (item) {
          const photoIds = item.photoIds.filter((id) => id !== photoId);
          await change.put(revised(item, { photoIds, refusal: item.refusal }));
        }
        await change.remove(photoId);
        await removeFiles([photoId]);
      }),

    retry: (id) =>
      store(async ({ get, put }) => {
        const item = await get(id);
        if (item?.refusal) await put(revised(item, {}));
      }),

    discard: (id) =>
      store(async ({ get, remove }) => {
        const item = await get(id);
        await remove(id);
        if (item) await removeFiles(photoIdsOf(item));
      }),

    withdraw: (id) =>
      shelf
        .change(async (change) => {
          const item = await storedEntry(change, id);
          if (!item?.refusal || item.inDoubt) return false;
          await change.remove(id);
          return true;
        })
        .catch(() => false),
  };
}
