import { categoryName, type Category, type EntryType } from "@waytally/shared";
import { useField } from "@/components/form";
import { useCategoryName } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useCan } from "@/store/session-store";
import { categoriesToOffer, isFuel, letterKeys } from "../choices";
import { noFuelDetails, setValues, type EntryForm, type EntryValues } from "../entry-values";
import { useChangeEntry } from "./use-change-entry";

export type CategoryChoice = {
  /** Each with the letter that picks it at the desk. */
  offered: { category: Category; name: string; letter?: string }[];
  chosenId: string | null;
  error: string | undefined;
  choose: (id: string | null) => void;
  chooseType: (type: EntryType) => void;
};

export function useCategoryChoice(form: EntryForm, type: EntryType, isNew: boolean): CategoryChoice {
  const nameOf = useCategoryName();
  const { categories, categoryById } = useLookups();
  const office = useCan()("books.write");
  const change = useChangeEntry(form, isNew);
  const { value: chosenId, error } = useField<string | null, EntryValues>(form, "categoryId");

  // An old entry may be in a category that has been hidden since.
  const chosen = categoryById.get(chosenId ?? "");
  const list = [...new Set([...categoriesToOffer(categories, type, office), ...(chosen ? [chosen] : [])])];
  const letters = letterKeys(list.map((category) => nameOf(category) + categoryName(category, "en")));

  const choose = (categoryId: string | null): void =>
    setValues(form, { categoryId, ...(!isFuel(categoryById.get(categoryId ?? "")) && noFuelDetails) });

  function chooseType(next: EntryType): void {
    if (next === type) return;
    change({ type: next });
    choose(categoriesToOffer(categories, next, office)[0]?.id ?? null);
  }

  const offered = list.map((category, at) => ({ category, name: nameOf(category), letter: letters[at] }));
  return { offered, chosenId, error, choose, chooseType };
}
