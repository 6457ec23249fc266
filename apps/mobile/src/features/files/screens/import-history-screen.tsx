import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function ImportHistoryScreen(): ReactNode {
  return <Screen title="ImportHistory" />;
}
