import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function CategoriesScreen(): ReactNode {
  return <Screen title="Categories" />;
}
