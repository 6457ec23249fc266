import type { Routes } from "@waytally/shared";
import { Refusal } from "../../utils/refusal";
import type { Services } from "../core/context";
import { pageOfTable } from "../core/paging";
import { existing } from "../core/records";
import { deletedEntryService } from "./deleted-entries.service";
import { changeEntry, deleteEntry, newEntryDraft, presentEntry, saveEntry } from "./entry-writes";
import { entriesWhere } from "./line-filters";
import { newestLinesFirst } from "./lines";

export const entryService: Services<Routes["entries"]> = {
  ...deletedEntryService,

  list: async ({ repos }, input) =>
    pageOfTable(
      repos.entries,
      { where: await entriesWhere(repos, input), sort: newestLinesFirst, page: input },
      presentEntry,
    ),

  get: async ({ repos }, { id }) => presentEntry(await existing(repos.entries, id)),

  create: async (ctx, input) => presentEntry(await saveEntry(ctx, null, newEntryDraft(ctx, input))),

  update: async (ctx, input) =>
    presentEntry(await changeEntry(ctx, await existing(ctx.repos.entries, input.id), input)),

  async updateMany(ctx, { ids, ...changes }) {
    const entries = await ctx.repos.entries.find({ id: { in: ids } });
    if (entries.length < new Set(ids).size) throw new Refusal("not_found", "ids");
    for (const entry of entries) await changeEntry(ctx, entry, changes);
    return { count: entries.length };
  },

  remove: async (ctx, { id }) => deleteEntry(ctx, await existing(ctx.repos.entries, id)),
};
