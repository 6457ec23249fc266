import type { CategoryKey } from "../contract/categories";
import type { Language } from "../contract/fields";

/** The names of the categories and the account that the server makes for a fleet. */
export const defaultNames: Record<CategoryKey | "cash" | "wages", Record<Language, string>> = {
  fuel: { en: "Fuel", zh: "油费", es: "Combustible" },
  tolls: { en: "Tolls", zh: "过路费", es: "Peajes" },
  loan: { en: "Vehicle loan", zh: "车贷", es: "Préstamo del vehículo" },
  maintenance: { en: "Maintenance", zh: "维修保养", es: "Mantenimiento" },
  insurance: { en: "Insurance", zh: "保险", es: "Seguro" },
  meals: { en: "Meals", zh: "餐费", es: "Comidas" },
  other: { en: "Other", zh: "其他", es: "Otros" },
  freight: { en: "Freight", zh: "运费", es: "Flete" },
  cash: { en: "Cash", zh: "现金", es: "Efectivo" },
  wages: { en: "Wages", zh: "工资", es: "Salarios" },
};

/** A built-in category, or the one for wages, reads in each user's own language until someone renames it. */
export function categoryName({ key, name }: { key: CategoryKey | null; name: string }, language: Language): string {
  const names = defaultNames[key ?? "wages"];
  return Object.values(names).includes(name) ? names[language] : name;
}
