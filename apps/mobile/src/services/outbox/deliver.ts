import { routes, type Entry, type OrderDetail } from "@waytally/shared";
import type { PhotoFiles } from "../../platform/types";
import { ApiError, hasErrorCode } from "../api/api-error";
import type { Call } from "../api/request";
import { changedFields, pickFields, type EntryItem, type OutboxItem, type PhotoItem } from "./items";

const PHOTO_TIMEOUT_MS = 120_000;

/** What the server holds once it has taken an item. */
export type Delivery = { entry: Entry } | { order: OrderDetail } | { deletedEntryId: string };

/** The server has read the request and will not take it. A 401 is about the session, not about the item. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && !error.retryable && error.status !== 401;

/**
 * The server books an id once, and answers `id_reused` if an earlier wording of the entry got there first. Either
 * way, what the user has edited since is then put right, and nothing else: the office may have changed the rest.
 */
async function bookEntry(call: Call, { id, draft, edited, inDoubt }: EntryItem): Promise<Entry> {
  const booked = await call(routes.entries.create, { id, ...draft }).catch((error: unknown) => {
    if (inDoubt && hasErrorCode(error, "id_reused")) return call(routes.entries.get, { id });
    throw error;
  });
  const wrong = changedFields(booked, draft).filter((field) => edited.includes(field));
  if (wrong.length === 0) return booked;
  return call(routes.entries.update, { id, version: booked.version, ...pickFields(draft, edited) });
}

/** An earlier try may still be on its way. Taking the id first means that it cannot book the entry afterwards. */
async function deleteEntry(call: Call, { id, draft }: EntryItem): Promise<void> {
  await call(routes.entries.create, { id, ...draft }).catch((error: unknown) => {
    if (!isRefusal(error)) throw error;
  });
  await call(routes.entries.remove, { id }).catch((error: unknown) => {
    if (!hasErrorCode(error, "not_found")) throw error;
  });
}

async function uploadPhoto(call: Call, photos: Pick<PhotoFiles, "part">, item: PhotoItem): Promise<Delivery> {
  const part = await photos.part(item.id);
  if (!part) throw new ApiError(0, "photo_missing");
  const options = { files: [part], timeoutMs: PHOTO_TIMEOUT_MS };
  return item.of === "entry"
    ? { entry: await call(routes.photos.addToEntry, { id: item.recordId }, options) }
    : { order: await call(routes.photos.addToOrder, { id: item.recordId }, options) };
}

/** Sends one item. It is safe to start again after any of its requests, whether or not that one arrived. */
export async function deliver(call: Call, photos: Pick<PhotoFiles, "part">, item: OutboxItem): Promise<Delivery> {
  if (item.kind === "photo") return uploadPhoto(call, photos, item);
  if (item.kind === "status") {
    const { orderId, from, to, at } = item;
    return { order: await call(routes.orders.setStatus, { id: orderId, from, to, at }) };
  }
  if (!item.deleted) return { entry: await bookEntry(call, item) };
  await deleteEntry(call, item);
  return { deletedEntryId: item.id };
}
