import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function LedgerDrillScreen(): ReactNode {
  return <Screen title="LedgerDrill" />;
}
