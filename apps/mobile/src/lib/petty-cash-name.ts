import type { TFunction } from "i18next";

/** Leaves room for the words that an account's name adds, even where each letter takes two code units. */
const MOST_LETTERS = 50;

/** The name that a driver's new petty-cash account is given. */
export function pettyCashName(t: TFunction, driverName: string): string {
  return t("members.pettyCashName", { name: [...driverName].slice(0, MOST_LETTERS).join("") });
}
