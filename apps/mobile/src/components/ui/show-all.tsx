import type { ReactNode } from "react";
import { useTranslation } from "@/i18n";
import { Button } from "./button";

type Props = { count: number; value: boolean; onChange: (all: boolean) => void };

/** Unfolds a list that shows only its first few, and folds it again. */
export function ShowAll({ count, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      pill
      variant="text"
      label={value ? t("common.showFewer") : t("common.showAll", { number: count })}
      trailingIcon={value ? "chevron-up" : "chevron-down"}
      aria-expanded={value}
      onPress={() => onChange(!value)}
    />
  );
}
