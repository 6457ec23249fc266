import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function RecurringScreen(): ReactNode {
  return <Screen title="Recurring" />;
}
