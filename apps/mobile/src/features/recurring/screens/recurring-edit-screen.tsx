import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function RecurringEditScreen(): ReactNode {
  return <Screen title="RecurringEdit" />;
}
