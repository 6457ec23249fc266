import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function SettlementEditScreen(): ReactNode {
  return <Screen title="SettlementEdit" />;
}
