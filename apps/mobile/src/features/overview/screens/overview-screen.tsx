import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function OverviewScreen(): ReactNode {
  return <Screen title="Overview" />;
}
