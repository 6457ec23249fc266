import type { ImportKind } from "@waytally/shared";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";

/** Words a count, such as "1,200 entries". */
export function useCounted(): (count: number, of: ImportKind | "rows") => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (count, of) => t(`files.count.${of}`, { count, number: format.number(count) });
}
