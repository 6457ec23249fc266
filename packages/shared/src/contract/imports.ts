import * as z from "zod";
import { entryTypes } from "./categories";
import { field, idInput, languages, pageOf, shape } from "./fields";
import { importFieldSchema, importKinds, importOptionsSchema, MAX_IMPORT_BYTES, nameLists } from "./import-options";
import { defineRoutes } from "./route";

export const tableFormats = ["csv", "xlsx"] as const;
export type TableFormat = (typeof tableFormats)[number];

export const importProblemCodes = [
  "missing",
  "not_a_date",
  "not_a_time",
  "not_a_number",
  "third_decimal",
  "zero_amount",
  "out_of_range",
  "both_amounts",
  "other_currency",
  "unknown_word",
  "too_long",
  "garbled",
  "open_quote",
  "extra_cells",
  "same_account",
  "month_closed",
  "repeated",
  "taken",
] as const;
export type ImportProblemCode = (typeof importProblemCodes)[number];

const problemSchema = z.object({
  line: z.number(),
  message: z.string(),
  code: z.enum(importProblemCodes),
  field: importFieldSchema.nullable(),
  value: z.string(),
});
export type ImportProblem = z.infer<typeof problemSchema>;

/** Each key names the option that answers it. */
export const questionKeys = [
  ...(["encoding", "sheet", "columns", "dateOrder", "decimalSign", "signs", "positive"] as const),
  ...(["defaults", "names"] as const),
] as const;
export type QuestionKey = (typeof questionKeys)[number];

const questionSchema = z.object({
  key: z.enum(questionKeys),
  message: z.string(),
  /** The text in the file that raised it. For "columns", the field that lacks one. */
  example: z.string(),
});
export type ImportQuestion = z.infer<typeof questionSchema>;

const rowShape = {
  line: z.number(),
  status: z.enum(["new", "look_alike", "duplicate"]),
  plate: z.string().nullable(),
  note: z.string().nullable(),
};

const importRowSchema = z.discriminatedUnion("type", [
  z.object({
    ...rowShape,
    type: z.enum([...entryTypes, "transfer"]),
    day: z.string(),
    time: z.string().nullable(),
    amountCents: z.number(),
    refund: z.boolean(),
    category: z.string().nullable(),
    account: z.string().nullable(),
    toAccount: z.string().nullable(),
    volumeMl: z.number().nullable(),
    odometerKm: z.number().nullable(),
    /** What the books already hold for the same day and amount. */
    resembles: z.object({ note: z.string().nullable(), createdBy: z.string() }).nullable(),
  }),
  z.object({
    ...rowShape,
    type: z.literal("order"),
    day: z.string(),
    orderNo: z.string().nullable(),
    customer: z.string().nullable(),
    route: z.string(),
    amountCents: z.number().nullable(),
  }),
  z.object({ ...rowShape, type: z.literal("vehicle"), model: z.string(), odometerKm: z.number() }),
]);
export type ImportRow = z.infer<typeof importRowSchema>;

const leftOutRowSchema = z.object({
  line: z.number(),
  reason: z.enum(["summary", "neither", "chosen", "look_alike", "problem"]),
  text: z.string(),
});
export type LeftOutRow = z.infer<typeof leftOutRowSchema>;

const fileColumnSchema = z.object({
  name: z.string(),
  samples: z.array(z.string()),
  /** Every value, where there are few. `failed` marks words such as "declined". */
  values: z.array(z.object({ value: z.string(), count: z.number(), failed: z.boolean() })),
});
export type FileColumn = z.infer<typeof fileColumnSchema>;

const fileNameSchema = z.object({
  list: z.enum(nameLists),
  /** Empty for the rows that lack a value, which `defaults` gives them. */
  value: z.string(),
  count: z.number(),
  /** Null while it is open. */
  choice: z.string().nullable(),
});
export type FileName = z.infer<typeof fileNameSchema>;

const importTotalsSchema = z.object({
  count: z.number(),
  incomeCount: z.number(),
  incomeCents: z.number(),
  expenseCount: z.number(),
  expenseCents: z.number(),
  transferCount: z.number(),
  transferCents: z.number(),
  freightCents: z.number(),
});
export type ImportTotals = z.infer<typeof importTotalsSchema>;

const importResultSchema = z.object({
  /** Null unless the rows were booked. */
  importId: z.string().nullable(),
  /** The rows under the header that are not empty: `totals.count` + `duplicates` + `leftOut` + `problemCount`. */
  rowCount: z.number(),
  /** Of the rows that are booked, or would be. */
  totals: importTotalsSchema,
  duplicates: z.number(),
  lookAlikes: z.number(),
  leftOut: z.number(),
  problemCount: z.number(),
  rows: z.array(importRowSchema),
  duplicateRows: z.array(importRowSchema),
  lookAlikeRows: z.array(importRowSchema),
  leftOutRows: z.array(leftOutRowSchema),
  problems: z.array(problemSchema),
  questions: z.array(questionSchema),
  /** The words that the fleet does not know, and the values that rows lack. */
  names: z.array(fileNameSchema),
  sheets: z.array(z.string()),
  columns: z.array(fileColumnSchema),
  /** The options in force: those sent, over those remembered, with the sheet, header and columns that were found. */
  options: importOptionsSchema,
  remembered: z.boolean(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

const importSchema = z.object({
  id: z.string(),
  kind: z.enum(importKinds),
  fileName: z.string(),
  totals: importTotalsSchema,
  createdAt: z.string(),
  createdBy: z.string(),
  undoneAt: z.string().nullable(),
});
export type Import = z.infer<typeof importSchema>;

const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text || "{}");
  } catch {
    context.issues.push({ code: "custom", message: "This is not JSON.", input: text });
    return z.NEVER;
  }
});

const booking = { access: "books.write", topics: ["books", "vehicles", "categories", "fleet"] } as const;

export const importRoutes = defineRoutes({
  run: {
    ...booking,
    method: "POST",
    path: "/imports/:kind",
    summary: "Preview a CSV or XLSX file of entries, orders or vehicles, or with commit=true book all of it or nothing",
    input: z.object({
      ...shape.create,
      kind: z.enum(importKinds),
      commit: field.text(20).optional(),
      options: jsonText.pipe(importOptionsSchema).optional(),
      /** How many rows each list of the preview passes over. */
      offset: z.coerce.number<number>().int().min(0).default(0),
    }),
    upload: { field: "file", maxFiles: 1, maxBytes: MAX_IMPORT_BYTES },
    output: importResultSchema,
  },
  list: {
    method: "GET",
    path: "/imports",
    summary: "List the imports, newest first",
    access: "books.read",
    topics: ["books"],
    input: z.object(shape.page),
    output: pageOf(importSchema),
  },
  undo: {
    ...booking,
    method: "POST",
    path: "/imports/:id/undo",
    summary: "Remove everything that an import booked",
    input: idInput,
    output: importSchema,
  },
  template: {
    method: "GET",
    path: "/import-templates/:kind.:format",
    summary: "Fetch a file to fill in",
    access: "books.read",
    topics: [],
    input: z.object({
      kind: z.enum(importKinds),
      format: z.enum(tableFormats),
      language: z.enum(languages).default("en"),
    }),
    output: "file",
  },
});
