import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { QueryScreen } from "@/components/ui";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { CategoryForm } from "../components/category-form";

export function CategoryEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id, type = "expense" }] = useParams("CategoryEdit");
  const query = useApiQuery(routes.categories.get, id ? { id } : null);
  if (!id) return <CategoryForm startType={type} />;
  return (
    <QueryScreen query={query} title={t("categories.edit")} leading="close" width="form">
      {(category) => <CategoryForm category={category} startType={category.type} />}
    </QueryScreen>
  );
}
