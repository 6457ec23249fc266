import { categoryName, type Category } from "@waytally/shared";
import { useCallback } from "react";
import { useLanguage } from "@/i18n";
import { NO_VALUE } from "@/lib/format";

export function useCategoryName(): (category: Pick<Category, "key" | "name"> | undefined) => string {
  const language = useLanguage();
  return useCallback((category) => (category ? categoryName(category, language) : NO_VALUE), [language]);
}
