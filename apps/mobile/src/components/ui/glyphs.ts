import type { AccountKind, CategoryIcon } from "@waytally/shared";
import type { IconName } from "./icon";

export const categoryGlyphs: Record<CategoryIcon, IconName> = {
  fuel: "water-outline",
  tolls: "trail-sign-outline",
  loan: "card-outline",
  maintenance: "construct-outline",
  insurance: "shield-checkmark-outline",
  meals: "restaurant-outline",
  other: "ellipsis-horizontal",
  freight: "cash-outline",
  wages: "people-outline",
  parking: "car-outline",
  tyres: "disc-outline",
  lodging: "bed-outline",
  fine: "warning-outline",
  tax: "calculator-outline",
  phone: "call-outline",
  office: "briefcase-outline",
  washing: "sparkles-outline",
  sale: "pricetag-outline",
};

/** For a category that was looked up, and may not have loaded yet. */
export const categoryGlyph = (category: { icon: CategoryIcon } | undefined): IconName =>
  categoryGlyphs[category?.icon ?? "other"];

export const accountGlyphs: Record<AccountKind, IconName> = {
  cash: "cash-outline",
  bank: "business-outline",
  petty_cash: "wallet-outline",
  other: "card-outline",
};
