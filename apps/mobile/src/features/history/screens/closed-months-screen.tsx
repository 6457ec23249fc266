import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function ClosedMonthsScreen(): ReactNode {
  return <Screen title="ClosedMonths" />;
}
