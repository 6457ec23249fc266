import { pipeline } from "node:stream/promises";
import { MAX_PHOTOS, type Routes } from "@waytally/shared";
import { cleanPhoto } from "../adapters/images";
import type { FleetRepos } from "../repositories/store";
import { digest } from "../utils/digest";
import { Refusal } from "../utils/refusal";
import { demandOpen } from "./core/closed-months";
import { writing, type FileReply, type FleetContext, type Services, type WriteContext } from "./core/context";
import { recordChange } from "./core/history";
import { photoKey, type PhotoOwner } from "./core/photo-keys";
import { existing } from "./core/records";
import { entryService } from "./ledger/entries.service";
import { demandOwnEntry } from "./ledger/entry-checks";
import { orderService } from "./orders/orders.service";

const sizes = ["full", "thumb"] as const;

type WithPhotos = { id: string; photoIds: string[] };

const recordOf = (repos: FleetRepos, { resource, id }: PhotoOwner): Promise<WithPhotos> =>
  existing<WithPhotos>(repos[resource], id);

/** The record keeps its version, so that a receipt that arrives late never turns someone's open form stale. */
async function setPhotos(
  ctx: WriteContext,
  { resource, id }: PhotoOwner,
  before: WithPhotos,
  photoIds: string[],
): Promise<void> {
  await ctx.repos[resource].update({ id }, { photoIds });
  const after: WithPhotos = { ...before, photoIds };
  await recordChange(ctx, resource === "entries" ? "entry" : "order", { before, after });
}

async function addPhotos(ctx: FleetContext, owner: PhotoOwner): Promise<void> {
  // A photo is named by its bytes, so an upload that is repeated is stored once.
  const photos = new Map<string, Awaited<ReturnType<typeof cleanPhoto>>>();
  for (const { bytes } of ctx.files) photos.set(digest(bytes).slice(0, 32), await cleanPhoto(bytes));
  await writing(ctx, ["books"], async (tx) => {
    const record = await recordOf(tx.repos, owner);
    const added = [...photos].filter(([photoId]) => !record.photoIds.includes(photoId));
    if (added.length === 0) return;
    if (record.photoIds.length + added.length > MAX_PHOTOS) throw new Refusal("too_many_photos", "photos");
    for (const [photoId, photo] of added) {
      await Promise.all(sizes.map((size) => tx.media.put(photoKey(tx.fleet.id, owner, photoId, size), photo[size])));
    }
    await setPhotos(tx, owner, record, [...record.photoIds, ...added.map(([photoId]) => photoId)]);
  });
}

async function readPhoto(
  ctx: FleetContext,
  owner: PhotoOwner,
  photoId: string,
  size: (typeof sizes)[number],
): Promise<FileReply> {
  const { photoIds } = await recordOf(ctx.repos, owner);
  const file = photoIds.includes(photoId) && (await ctx.media.open(photoKey(ctx.fleet.id, owner, photoId, size)));
  if (!file) throw new Refusal("not_found");
  return { contentType: "image/jpeg", write: (to) => pipeline(file, to) };
}

async function removePhoto(ctx: WriteContext, owner: PhotoOwner, photoId: string): Promise<void> {
  const record = await recordOf(ctx.repos, owner);
  if (!record.photoIds.includes(photoId)) return;
  await setPhotos(
    ctx,
    owner,
    record,
    record.photoIds.filter((id) => id !== photoId),
  );
  // Under the lock again, since the same photo may have been added back in between.
  ctx.afterCommit(() =>
    ctx.store.write({ ...ctx.scope, driver: null }, async (repos) => {
      if ((await repos[owner.resource].get(owner.id))?.photoIds.includes(photoId)) return;
      await Promise.all(sizes.map((size) => ctx.media.remove(photoKey(ctx.fleet.id, owner, photoId, size))));
    }),
  );
}

export const photoService: Services<Routes["photos"]> = {
  async addToEntry(ctx, { id }) {
    demandOwnEntry(ctx, await existing(ctx.repos.entries, id));
    await addPhotos(ctx, { resource: "entries", id });
    return entryService.get(ctx, { id });
  },

  ofEntry: (ctx, { id, photoId, size }) => readPhoto(ctx, { resource: "entries", id }, photoId, size),

  async removeFromEntry(ctx, { id, photoId }) {
    const entry = await existing(ctx.repos.entries, id);
    demandOwnEntry(ctx, entry);
    await demandOpen(ctx, [entry.day]);
    await removePhoto(ctx, { resource: "entries", id }, photoId);
    return entryService.get(ctx, { id });
  },

  async addToOrder(ctx, { id }) {
    await existing(ctx.repos.orders, id);
    await addPhotos(ctx, { resource: "orders", id });
    return orderService.get(ctx, { id });
  },

  ofOrder: (ctx, { id, photoId, size }) => readPhoto(ctx, { resource: "orders", id }, photoId, size),

  async removeFromOrder(ctx, { id, photoId }) {
    await removePhoto(ctx, { resource: "orders", id }, photoId);
    return orderService.get(ctx, { id });
  },
};
