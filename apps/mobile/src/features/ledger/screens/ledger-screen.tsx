import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function LedgerScreen(): ReactNode {
  return <Screen title="Ledger" />;
}
