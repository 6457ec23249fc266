import { entryTypes, routes, type Category, type EntryType } from "@waytally/shared";
import type { ReactNode } from "react";
import { Badge, Card, categoryGlyphs, Columns, ListRow, PillButton, QueryState, Screen } from "@/components/ui";
import { useCategoryName } from "@/hooks";
import { useApiList } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";

function CategoryCard({ type, categories }: { type: EntryType; categories: readonly Category[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categoryName = useCategoryName();
  const own = categories
    .filter((category) => category.type === type)
    .sort((a, b) => Number(a.hidden) - Number(b.hidden));
  const countsAs = ({ outsideTrading, costColumn }: Category) => {
    if (outsideTrading) return t("categories.outside");
    return type === "expense" ? t("categories.inColumn", { name: t(`common.costColumn.${costColumn}`) }) : undefined;
  };
  return (
    <Card
      flush
      title={t(`common.${type}`)}
      aside={
        <PillButton
          icon="add"
          label={t("common.add")}
          aria-label={t(`categories.add.${type}`)}
          onPress={() => navigation.navigate("CategoryEdit", { type })}
        />
      }
    >
      {own.map((category) => (
        <ListRow
          chevron
          key={category.id}
          icon={categoryGlyphs[category.icon]}
          title={categoryName(category)}
          titleColor={category.hidden ? "muted" : undefined}
          tags={category.hidden && <Badge icon="eye-off-outline" label={t("common.hidden")} />}
          subtitle={countsAs(category)}
          onPress={() => navigation.navigate("CategoryEdit", { id: category.id })}
        />
      ))}
    </Card>
  );
}

export function CategoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiList(routes.categories.list, {}, { essential: true });
  return (
    <Screen title={t("categories.title")} width="full" onRefresh={query.refetch}>
      <QueryState query={query}>
        {(categories) => (
          <Columns>
            {entryTypes.map((type) => (
              <CategoryCard key={type} type={type} categories={categories} />
            ))}
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}
