import type { ReactNode } from "react";
import { useDisclosure } from "@/hooks";
import { useTranslation } from "@/i18n";
import { PillButton } from "./button";
import { PickerSheet, type PickerChoices } from "./picker-sheet";

type Props<Value extends string> = PickerChoices<Value> & {
  label: string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

/** A chip that names a filter, or what it is set to, and opens its picker. */
export function FilterChip<Value extends string>({ label, value, onChange, ...choices }: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const chosen = choices.options.find((option) => option.value === value);
  return (
    <>
      <PillButton
        label={chosen?.label ?? label}
        aria-label={chosen ? `${label}: ${chosen.label}` : label}
        variant={value ? "primary" : "neutral"}
        trailingIcon="chevron-down"
        onPress={picker.open}
      />
      <PickerSheet
        title={label}
        visible={picker.visible}
        onClose={picker.close}
        value={value}
        noneLabel={t("common.all")}
        onPick={(picked) => onChange(picked ?? undefined)}
        {...choices}
      />
    </>
  );
}
