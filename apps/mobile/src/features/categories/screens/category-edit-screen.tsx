import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { FormLoader } from "@/components/form";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { CategoryForm } from "../components/category-form";

export function CategoryEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id, type = "expense" }] = useParams("CategoryEdit");
  return (
    <FormLoader title={t("common.category")} route={routes.categories.get} id={id}>
      {(category) => <CategoryForm category={category} startType={category?.type ?? type} />}
    </FormLoader>
  );
}
