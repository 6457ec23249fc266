import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function ReceivablesScreen(): ReactNode {
  return <Screen title="Receivables" />;
}
