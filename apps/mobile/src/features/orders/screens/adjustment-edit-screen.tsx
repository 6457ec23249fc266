import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function AdjustmentEditScreen(): ReactNode {
  return <Screen title="AdjustmentEdit" />;
}
