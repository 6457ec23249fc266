import { defaultNames, type Day, type DistanceUnit, type ImportKind, type Language } from "@waytally/shared";
import { sheetOf, type Column } from "../exports/columns";
import { wordIn, type Word } from "../exports/words";
import type { ColumnKind, OutgoingSheet, SheetValue } from "../exports/writing/sheet";

const examples = {
  en: { plate: "TX 10-4477", customer: "Northgate Steel", driver: "Sam Reed", from: "Dallas", to: "Memphis" },
  zh: { plate: "沪A12345", customer: "北门钢材", driver: "张伟", from: "上海", to: "合肥" },
  es: { plate: "4821 KLM", customer: "Aceros del Norte", driver: "Luis Vega", from: "Madrid", to: "Valencia" },
};

/** A file to fill in: the usual columns of a kind of import, and one row that shows how. */
export function templateSheet(kind: ImportKind, language: Language, unit: DistanceUnit, today: Day): OutgoingSheet {
  const { plate, customer, driver, from, to } = examples[language];
  const columns: Record<ImportKind, [Word, ColumnKind, SheetValue][]> = {
    entries: [
      ["date", "day", today],
      ["type", "text", wordIn(language, "expense")],
      ["amount", "money", 41_250],
      ["category", "text", defaultNames.fuel[language]],
      ["account", "text", defaultNames.cash[language]],
      ["vehicle", "text", null],
      ["note", "text", null],
      ["driver", "text", null],
      ["order", "text", null],
      [`volume_${unit}`, "number", null],
      [`odometer_${unit}`, "number", null],
    ],
    orders: [
      ["order", "text", null],
      ["date", "day", today],
      ["customer", "text", customer],
      ["vehicle", "text", plate],
      ["driver", "text", driver],
      ["from", "text", from],
      ["to", "text", to],
      ["freight", "money", 500_000],
      ["status", "text", wordIn(language, "completed")],
      ["note", "text", null],
    ],
    vehicles: [
      ["plate", "text", plate],
      ["model", "text", "Volvo FH"],
      [`odometer_${unit}`, "number", 182_400],
      ["capacity", "number", 24],
      [`interval_${unit}`, "number", 20_000],
      ["intervalDays", "number", 180],
      ["note", "text", null],
    ],
  };
  const filled = columns[kind].map(([word, type, value]): Column<null> => [word, type, () => value]);
  return sheetOf(kind, language, filled, [[null]]);
}
