import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function ReportsScreen(): ReactNode {
  return <Screen title="Reports" />;
}
