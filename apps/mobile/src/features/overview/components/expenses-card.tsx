import { sumOf, type DayRange, type LedgerFilter, type Overview } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { DonutChart } from "@/components/charts";
import { Card, ShowAll, Stack, Text } from "@/components/ui";
import { useCategoryName } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { BandTotal } from "./band-total";

type Props = { categories: Overview["categories"]; range: DayRange };

const LARGEST = 4;

export function ExpensesCard({ categories, range }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { categoryById } = useLookups();
  const categoryName = useCategoryName();
  const [all, setAll] = useState(false);
  // The button takes the room of one more category.
  const folds = categories.length > LARGEST + 1;
  const open = (filter: LedgerFilter) => () => navigate("LedgerDrill", { ...range, ...filter });
  const title = t("overview.byCategory");
  const total = (
    <BandTotal
      label={title}
      cents={sumOf(categories, ({ amountCents }) => amountCents)}
      onPress={open({ type: "expense", outsideTrading: false })}
    />
  );

  return (
    <Card title={title} aside={categories.length > 0 && total}>
      {categories.length === 0 ? (
        <Text color="muted">{t("overview.noExpenses")}</Text>
      ) : (
        <Stack gap="none">
          <DonutChart
            listed={folds && !all ? LARGEST : undefined}
            highlight={categories.find(({ amountCents }) => amountCents > 0)?.categoryId}
            slices={categories.map(({ categoryId, amountCents }) => ({
              key: categoryId,
              label: categoryName(categoryById.get(categoryId)),
              cents: amountCents,
              onPress: open({ categoryId }),
            }))}
          />
          {folds && <ShowAll count={categories.length} value={all} onChange={setAll} />}
        </Stack>
      )}
    </Card>
  );
}
