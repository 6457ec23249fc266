import type { ReactNode } from "react";
import { Chip, ChipRow, ErrorLine, PickerSheet, PillButton, useCategoryOption } from "@/components/ui";
import { useDisclosure } from "@/hooks";
import { useTranslation } from "@/i18n";
import { useWide } from "@/theme";
import type { CategoryChoice } from "../hooks/use-category-choice";

type Props = {
  choice: CategoryChoice;
  /** One line that scrolls, for a short screen. */
  compact: boolean;
};

/** About three lines on a phone. More would push the account and the order out of sight. */
const MOST_CHIPS = 8;

export function CategoryChips({ choice: { offered, chosenId, error, choose }, compact }: Props): ReactNode {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const options = offered.map(({ category }) => category).map(useCategoryOption());
  const cut = !useWide() && options.length > MOST_CHIPS;
  const shown = options.filter(({ value }, at) => !cut || at < MOST_CHIPS - 2 || value === chosenId);
  return (
    <>
      <ChipRow role="radiogroup" label={t("common.category")} wrap={!compact}>
        {shown.map(({ value, label, icon }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            icon={icon}
            selected={value === chosenId}
            onPress={() => choose(value)}
          />
        ))}
        {cut && <PillButton label={t("entries.moreCategories")} trailingIcon="chevron-down" onPress={picker.open} />}
      </ChipRow>
      <ErrorLine text={options.length === 0 ? t("entries.noCategory") : error} />
      <PickerSheet
        title={t("common.category")}
        visible={picker.visible}
        onClose={picker.close}
        options={options}
        value={chosenId}
        onPick={choose}
      />
    </>
  );
}
