import { importFields, type ImportKind, type ImportOptions } from "@waytally/shared";
import type { FleetContext } from "../core/context";
import { Findings } from "./findings";
import { matchColumns, missingField } from "./reading/columns";
import { findTable } from "./reading/find-table";
import { readTable, type Table } from "./reading/read-table";
import { recallChoices } from "./remembered-choices";

export type OpenFile = {
  table: Table;
  sheets: string[];
  shape: string | null;
  options: ImportOptions;
  /** The columns that a user chose. The others are matched anew for each file, whose rows may fill other ones. */
  chosenColumns: ImportOptions["columns"];
  remembered: boolean;
  findings: Findings;
  /** False while its text is garbled or a column that every row needs is not matched. */
  readable: boolean;
};

/** Names in the ledger's own export were right in the fleet that they came from, so they need no question. */
const FOR_OWN_EXPORT: ImportOptions["otherNames"] = {
  ...{ account: "create", expenseCategory: "create", incomeCategory: "create" },
  ...{ vehicle: "create", driver: "create", order: "none" },
};

/** Takes a file from its bytes to its rows of cells, with the options that are in force for it. */
export async function openFile(
  ctx: FleetContext,
  kind: ImportKind,
  bytes: Buffer,
  sent: ImportOptions,
): Promise<OpenFile> {
  const found = await findTable(kind, bytes, sent);
  const remembered = await recallChoices(ctx, found.shape);
  const given = { ...remembered, ...sent };
  const matching = matchColumns(kind, found.header, found.sample, given.columns);
  const table = await readTable(found, matching, given);

  const findings = new Findings(given.leaveOutProblems);
  const missing = missingField(kind, matching);
  const isText = found.sheets.length === 0;
  if (isText && table.garbled !== null && (!given.encoding || missing)) findings.ask("encoding", table.garbled);
  else if (found.sheetInDoubt) findings.ask("sheet", found.sheets.join(", "));
  else if (missing) findings.ask("columns", missing);

  const isOwnExport = matching.costGroup !== undefined && matching.toAccount !== undefined;
  const options = {
    ...given,
    ...(!isText && { sheet: found.sheet.name }),
    headerLine: found.headerLine,
    columns: Object.fromEntries(importFields[kind].map((field) => [field, matching[field] ?? null])),
    otherNames: { ...(isOwnExport && FOR_OWN_EXPORT), ...given.otherNames },
  };
  const readable = !missing && findings.questions[0]?.key !== "encoding";
  return {
    table,
    options,
    findings,
    readable,
    chosenColumns: given.columns,
    sheets: found.sheets,
    shape: found.shape,
    remembered: Boolean(remembered),
  };
}
