import type { ImportKind, Routes } from "@waytally/shared";
import type { FleetRepos } from "../../repositories/store";
import { Refusal } from "../../utils/refusal";
import { todayOf, type Services } from "../core/context";
import { recordChange } from "../core/history";
import { asStored, pageOfTable } from "../core/paging";
import { existing } from "../core/records";
import { inBatches } from "../exports/batches";
import { sheetReply } from "../exports/replies";
import { removeAddedNames } from "./added-names";
import { entryImporter } from "./entries/entry-importer";
import type { Draft, Importer } from "./job";
import { orderImporter } from "./orders/order-importer";
import { runImport, summaryOf } from "./run-import";
import { templateSheet } from "./templates";
import { vehicleImporter } from "./vehicle-importer";

const importers: Record<ImportKind, Importer<Pick<Draft, "row">, Draft>> = {
  entries: entryImporter,
  orders: orderImporter,
  vehicles: vehicleImporter,
};

async function* recordIdsOf(repos: FleetRepos, importId: string): AsyncGenerator<string[]> {
  for await (const rows of inBatches(repos.imports.rows, { importId }, ["id"])) yield rows.map(({ id }) => id);
}

export const importService: Services<Routes["imports"]> = {
  run(ctx, input) {
    const [upload] = ctx.files;
    if (!upload?.bytes.length) throw new Refusal("file_empty", "file");
    return runImport(ctx, importers[input.kind], { ...input, upload });
  },

  list: ({ repos }, page) =>
    pageOfTable(repos.imports.runs, { where: {}, sort: { by: ["createdAt", "id"], descending: true }, page }, asStored),

  async undo(ctx, { id }) {
    const { runs, rows } = ctx.repos.imports;
    const run = await existing(runs, id);
    if (run.undoneAt) return run;
    await importers[run.kind].undo(ctx, recordIdsOf(ctx.repos, id));
    await rows.remove({ importId: id });
    await removeAddedNames(ctx, run);
    await runs.update({ id }, { undoneAt: ctx.now });
    await recordChange(ctx, "import", { before: summaryOf(run), after: null });
    return { ...run, undoneAt: ctx.now };
  },

  template: async (ctx, { kind, format, language }) =>
    sheetReply(ctx, `${kind}-template`, format, () =>
      templateSheet(kind, language, ctx.fleet.distanceUnit, todayOf(ctx)),
    ),
};
