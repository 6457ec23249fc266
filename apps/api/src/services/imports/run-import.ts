import { monthOf, routes, type ImportResult, type ImportTotals, type ParsedOf, type Routes } from "@waytally/shared";
import type { ImportRun } from "../../repositories/import-queries";
import { digest } from "../../utils/digest";
import { Refusal } from "../../utils/refusal";
import { todayOf, writing, type FleetContext, type UploadedFile, type WriteContext } from "../core/context";
import { recordChange } from "../core/history";
import { newId } from "../core/records";
import { addNames, namesToAdd } from "./added-names";
import { CellReader } from "./cell-reader";
import { RowFault } from "./findings";
import { importResult, totalsOf } from "./import-result";
import { Job, type Draft, type Importer } from "./job";
import { NameBook } from "./name-book";
import { openFile, type OpenFile } from "./open-file";
import { inSlices, paced } from "./paced";
import { cleanText, shorten } from "./reading/cells";
import type { TableRow } from "./reading/read-table";
import { choicesToRemember } from "./remembered-choices";

type Request = ParsedOf<Routes["imports"]["run"]> & { upload: UploadedFile };

/** An import as the history shows it. */
export const summaryOf = ({ id, kind, fileName, totals }: ImportRun): { id: string } & Record<string, unknown> => ({
  ...{ id, kind, fileName },
  ...totals,
});

function readRows<Read extends { row: TableRow }>(
  job: Job,
  file: OpenFile,
  importer: Importer<Read, Draft>,
): Promise<Read[]> {
  const rows = file.readable ? file.table.rows.map((row) => ({ row })) : [];
  return job.each(rows, ({ row }) => {
    const aside =
      row.decision?.as === "left_out" ? "chosen" : row.summary !== null && !row.decidedAlone ? "summary" : null;
    if (row.fault === "open_quote" && row.decision?.as !== "read") throw new RowFault(row.fault);
    if (!aside && row.fault && (row.fault === "garbled" || !row.decidedAlone)) throw new RowFault(row.fault);
    const read = aside ? null : importer.read(row, job);
    if (!read) job.findings.leaveOut(row, aside ?? "neither");
    return read;
  });
}

/** Holds the drafts against the closed months, and asks about the names that those to be booked need. */
async function settle<Item extends Draft>(
  { repos }: FleetContext,
  job: Job,
  planned: Item[],
  namesOf: Importer<Item, Item>["namesOf"],
): Promise<Item[]> {
  const closed = new Set(job.cells.has("date") ? await repos.closedMonths.ids({}) : []);
  const drafts = await job.each(planned, (draft) => {
    if (draft.status === "duplicate") {
      // It is a duplicate only on the account that it was given, so that choice stays on show.
      for (const name of namesOf(draft)) if (name?.filledBy?.known) job.names.use(name, draft.row);
      return draft;
    }
    if (draft.status === "look_alike" && job.options.leaveOutLookAlikes) {
      job.findings.leaveOut(draft.row, "look_alike");
      return null;
    }
    if (closed.has(monthOf(draft.mark.day))) throw new RowFault("month_closed", "date");
    for (const name of namesOf(draft)) if (name) job.names.use(name, draft.row);
    return draft;
  });
  for (const { list, value, choice, firstRow } of job.names.unknown) {
    const what = `${list}${value && ` "${value}"`} (line ${firstRow?.line})`;
    if (!choice) job.findings.ask(value ? "names" : "defaults", what);
  }
  return drafts;
}

async function book<Item extends Draft>(
  ctx: WriteContext,
  job: Job,
  run: ImportRun,
  drafts: Item[],
  importer: Pick<Importer<Item, Item>, "book">,
): Promise<void> {
  await paced(drafts, (draft) => (draft.id = newId()));
  await importer.book(ctx, drafts, job);
  await inSlices(drafts, (some) =>
    ctx.repos.imports.rows.insert(some.map(({ id, mark }) => ({ id, importId: run.id, ...mark }))),
  );
  await ctx.repos.imports.runs.insert(run);
  await recordChange(ctx, "import", { before: null, after: summaryOf(run) });
  for (const topic of routes.imports.run.topics) ctx.touch(topic);
}

/**
 * Previews a file, or books it. The file is read first; the fleet's lock is held only from the look-ups on, so that
 * what they find still holds at the commit.
 */
export async function runImport<Read extends { row: TableRow }, Item extends Draft>(
  ctx: FleetContext,
  importer: Importer<Read, Item>,
  { id = newId(), kind, commit, options: sent = {}, offset, upload }: Request,
): Promise<ImportResult> {
  const file = await openFile(ctx, kind, upload.bytes, sent);
  const { options, findings } = file;
  const cells = await CellReader.survey(file, todayOf(ctx));
  const job = new Job(ctx.fleet, options, cells, new NameBook(options, importer.optionalLists), findings);
  const rows = await readRows(job, file, importer);

  async function plan(within: FleetContext): Promise<{ drafts: Item[]; fresh: Item[]; totals: ImportTotals }> {
    const drafts = await settle(within, job, await importer.plan(within, job, rows), importer.namesOf);
    const fresh = drafts.filter(({ status }) => status !== "duplicate");
    return { drafts, fresh, totals: await totalsOf(fresh, importer.show) };
  }

  if (commit !== "true") {
    const planned = await plan(ctx);
    return importResult({ file, ...planned, names: job.names.unknown, importId: null }, importer.show, offset);
  }
  const fingerprint = digest(JSON.stringify([kind, sent, digest(upload.bytes)]));
  const outcome = await writing(ctx, [], async (tx) => {
    const { drafts, fresh, totals } = await plan(tx);
    const repeated = await tx.repos.imports.runs.get(id);
    if (repeated && repeated.fingerprint !== fingerprint) throw new Refusal("id_reused", "id");
    if (repeated) return { drafts, totals: repeated.totals, importId: id };
    if (findings.blocked || fresh.length === 0) return { drafts, totals, importId: null };

    const added = namesToAdd(job.names.unknown);
    await addNames(tx, added);
    const run = {
      ...{ id, kind, fingerprint, totals, createdAt: tx.now, createdBy: tx.member.id, undoneAt: null },
      fileName: shorten(cleanText(upload.name), 200),
      added: added.map((name) => ({ list: name.list, id: name.id })),
      shape: file.shape,
      choices: choicesToRemember({ ...options, columns: file.chosenColumns }),
    };
    await book(tx, job, run, fresh, importer);
    return { drafts, totals, importId: id };
  });
  return importResult({ file, ...outcome, names: job.names.unknown }, importer.show, offset);
}
