import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function CategoryEditScreen(): ReactNode {
  return <Screen title="CategoryEdit" />;
}
