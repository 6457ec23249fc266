import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function HistoryScreen(): ReactNode {
  return <Screen title="History" />;
}
