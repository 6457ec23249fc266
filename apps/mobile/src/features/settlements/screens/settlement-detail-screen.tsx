import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function SettlementDetailScreen(): ReactNode {
  return <Screen title="SettlementDetail" />;
}
