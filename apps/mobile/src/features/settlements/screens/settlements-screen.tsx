import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function SettlementsScreen(): ReactNode {
  return <Screen title="Settlements" />;
}
