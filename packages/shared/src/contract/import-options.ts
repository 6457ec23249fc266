import * as z from "zod";
import { field } from "./fields";

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORT_UNPACKED_BYTES = 250 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 200_000;
export const MAX_IMPORT_COLUMNS = 200;
/** How many rows, problems or names each list of a preview holds. */
export const PREVIEW_ROWS = 200;

export const importKinds = ["entries", "orders", "vehicles"] as const;
export type ImportKind = (typeof importKinds)[number];

/** What a column of a file can mean, for each kind of import. */
export const importFields = {
  entries: [
    ...(["date", "time", "type", "amount", "moneyOut", "moneyIn", "refund", "currency"] as const),
    ...(["category", "costGroup", "account", "toAccount", "vehicle", "driver", "order"] as const),
    ...(["payee", "description", "note", "reference", "volume", "odometer", "fullTank"] as const),
  ],
  orders: ["orderNo", "date", "customer", "vehicle", "driver", "from", "to", "route", "freight", "status", "note"],
  vehicles: ["vehicle", "model", "odometer", "capacity", "intervalDistance", "intervalDays", "note"],
} as const satisfies Record<ImportKind, readonly string[]>;
export type ImportField = (typeof importFields)[ImportKind][number];
export const importFieldSchema = z.enum([...new Set(Object.values(importFields).flat())]);

/** The lists in which a file's words are looked up. */
export const nameLists = [
  "type",
  "status",
  "account",
  "toAccount",
  "expenseCategory",
  "incomeCategory",
  "customer",
  "vehicle",
  "driver",
  "order",
] as const;
export type NameList = (typeof nameLists)[number];

/** The lists to which an import can add. */
export const creatableLists: readonly NameList[] = [
  "account",
  "expenseCategory",
  "incomeCategory",
  "customer",
  "vehicle",
  "driver",
];

/** What a word in a type column can mean. "neither" leaves its rows out. */
export const importedTypes = ["expense", "income", "refund", "transfer", "neither"] as const;
export type ImportedType = (typeof importedTypes)[number];

export const dateOrders = ["dmy", "mdy", "ymd"] as const;
export type DateOrder = (typeof dateOrders)[number];

/**
 * What the sign means on a row whose type is known: a minus marks a refund, or a minus is money out (so a positive
 * expense is a refund), or nothing.
 */
export const signMeanings = ["refund", "cash", "ignore"] as const;
export type SignMeaning = (typeof signMeanings)[number];

const decisionSchema = z.discriminatedUnion("as", [
  /** "read" books a row that would be skipped. */
  z.strictObject({ as: z.enum(["left_out", "read"]) }),
  z.strictObject({ as: z.enum(["entry", "refund"]), categoryId: field.id }),
  z.strictObject({ as: z.enum(["transfer_to", "transfer_from"]), accountId: field.id }),
]);
export type RowDecision = z.infer<typeof decisionSchema>;

const column = z.int().min(0).max(MAX_IMPORT_COLUMNS);
const word = field.text(1000);

export const importOptionsSchema = z
  .strictObject({
    /** A WHATWG label, such as "gbk". A byte-order mark comes before it. */
    encoding: field.text(40),
    sheet: z.string().max(200),
    /** 0 for a file with no header. */
    headerLine: z.int().min(0),
    /** Columns count from 0. A field that is not named here is matched by its header; null matches none. */
    columns: z.partialRecord(importFieldSchema, column.nullable()),
    dateOrder: z.enum(dateOrders),
    decimalSign: z.enum([".", ","]),
    signs: z.enum(signMeanings),
    /** What a positive amount is on a row that has neither a type nor a known category. */
    positive: z.enum(["expense", "income"]),
    /** A name or id for the rows that have none. */
    defaults: z.partialRecord(z.enum(nameLists), field.text(120)),
    /** For a word that the fleet does not know: an id from its list, "create" or "none". */
    names: z.array(z.strictObject({ list: z.enum(nameLists), value: word, choice: field.text(40) })).max(2000),
    /** The same, for every unknown word that `names` leaves open. */
    otherNames: z.partialRecord(z.enum(nameLists), field.text(40)),
    rules: z.array(z.strictObject({ column, value: word, decision: decisionSchema })).max(200),
    /** A row's own decision comes before any rule, and books it even if an earlier import did. */
    lines: z.array(z.strictObject({ line: z.int().min(1), decision: decisionSchema })).max(5000),
    leaveOutLookAlikes: z.boolean(),
    leaveOutProblems: z.boolean(),
  })
  .partial();
export type ImportOptions = z.infer<typeof importOptionsSchema>;
