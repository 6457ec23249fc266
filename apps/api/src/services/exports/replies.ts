import { pipeline } from "node:stream/promises";
import type { TableFormat } from "@waytally/shared";
import type { FileReply, FleetContext } from "../core/context";
import { csvChunks } from "./writing/csv-writer";
import type { OutgoingSheet } from "./writing/sheet";
import { XLSX_TYPE } from "./writing/xlsx-parts";
import { xlsxChunks } from "./writing/xlsx-writer";
import type { Chunks } from "./writing/zip-writer";

/** A download that takes nothing for this long is cut off, since its snapshot holds a connection. */
const STALLED_MS = 120_000;

/** A file that is written as it is read, from the books as they stood when the download began. */
export function streamedReply(
  ctx: FleetContext,
  file: Omit<FileReply, "write">,
  content: (snapshot: FleetContext) => Promise<Chunks> | Chunks,
): FileReply {
  const write: FileReply["write"] = (to) =>
    ctx.store.longSnapshot(ctx.scope, async (repos) => {
      const chunks = await content({ ...ctx, repos });
      const stalled = setTimeout(() => to.destroy(), STALLED_MS);
      async function* watched(): AsyncGenerator<string | Buffer> {
        for await (const chunk of chunks) {
          yield chunk;
          stalled.refresh();
        }
      }
      await pipeline(watched, to).finally(() => clearTimeout(stalled));
    });
  return { ...file, write };
}

export function sheetReply(
  ctx: FleetContext,
  name: string,
  format: TableFormat,
  sheet: (snapshot: FleetContext) => Promise<OutgoingSheet> | OutgoingSheet,
): FileReply {
  const [contentType, chunks] = format === "csv" ? ["text/csv; charset=utf-8", csvChunks] : [XLSX_TYPE, xlsxChunks];
  return streamedReply(ctx, { name: `${name}.${format}`, contentType }, async (snapshot) =>
    chunks(await sheet(snapshot)),
  );
}
