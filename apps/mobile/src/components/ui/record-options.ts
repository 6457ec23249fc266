import type { Account, Category, Vehicle } from "@waytally/shared";
import { useCategoryName } from "@/hooks";
import { accountGlyphs, categoryGlyphs } from "./glyphs";
import type { Option } from "./option";

export const accountOption = ({ id, name, kind }: Account): Option => ({
  value: id,
  label: name,
  icon: accountGlyphs[kind],
});

export const vehicleOption = ({ id, plate, model }: Vehicle): Option => ({ value: id, label: plate, detail: model });

export function useCategoryOption(): (category: Category) => Option {
  const categoryName = useCategoryName();
  return (category) => ({ value: category.id, label: categoryName(category), icon: categoryGlyphs[category.icon] });
}
