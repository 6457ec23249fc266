import type { EntryType, SignMeaning } from "@waytally/shared";
import { categoryLists } from "../fleet-names";
import type { Job } from "../job";
import { paced } from "../paced";
import { valueOf } from "../reading/cells";
import type { EntryCells } from "./read-entry";

/** What a row is, and whether it brings money into its account. An expense that does is a refund. */
export type Direction = { type: EntryType | "transfer"; incoming: boolean };

const amountText = ({ row: { cells } }: EntryCells): string =>
  valueOf(cells.amount) || valueOf(cells.moneyOut) || valueOf(cells.moneyIn);

/** The row's own word for its type, or else the type of its category, if the fleet has that under one type only. */
function typeOf({ stated, row }: EntryCells, { names }: Job): EntryCells["stated"] {
  const category = valueOf(row.cells.category);
  if (stated ?? !category) return stated;
  const [expense, income] = [categoryLists.expense, categoryLists.income].map(
    (list) => names.find(list, category).known,
  );
  return expense === income ? null : expense ? "expense" : "income";
}

/** Learns from the whole file what its signs mean, and asks where two readings are left. */
export async function directionReader(job: Job, entries: EntryCells[]): Promise<(entry: EntryCells) => Direction> {
  const { options, findings } = job;
  const first: Partial<Record<`${"+" | "-"}${EntryType}`, EntryCells>> = {};
  let anyNegative = false;
  await paced(entries, (entry) => {
    const type = typeOf(entry, job);
    anyNegative ||= entry.negative && !entry.refund;
    if (!entry.refund && (type === "expense" || type === "income"))
      first[`${entry.negative ? "-" : "+"}${type}`] ??= entry;
  });

  const odd = first["-income"] ?? (first["+expense"] && first["-expense"]);
  if (odd && !options.signs) findings.ask("signs", amountText(odd));
  const signs: SignMeaning = options.signs ?? (odd ? "refund" : first["-expense"] ? "cash" : "ignore");
  const positive = options.positive ?? (signs === "cash" ? "income" : undefined);

  function bySign(entry: EntryCells): boolean {
    const decided = entry.row.decision && entry.row.decision.as !== "read";
    if (!positive && !decided) findings.ask("positive", amountText(entry));
    return ((positive ?? (anyNegative ? "income" : "expense")) === "income") !== entry.negative;
  }

  return (entry) => {
    const type = typeOf(entry, job);
    if (type === "transfer") {
      // With both accounts named, the money goes from the one to the other. A statement says by its sign.
      const named = valueOf(entry.row.cells.toAccount) !== "";
      return { type, incoming: !named && (entry.side ? entry.side === "income" : bySign(entry)) };
    }
    if (type === "refund" || entry.refund) {
      const ofIncome = (type === "refund" ? typeOf({ ...entry, stated: null }, job) : type) === "income";
      return ofIncome || (type === "refund" && entry.side === "expense")
        ? { type: "income", incoming: false }
        : { type: "expense", incoming: true };
    }
    if (!type) return bySign(entry) ? { type: "income", incoming: true } : { type: "expense", incoming: false };
    if (signs === "cash") return { type, incoming: !entry.negative };
    return { type, incoming: (type === "income") !== (signs === "refund" && entry.negative) };
  };
}
