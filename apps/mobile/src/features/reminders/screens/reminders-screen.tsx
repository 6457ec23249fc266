import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function RemindersScreen(): ReactNode {
  return <Screen title="Reminders" />;
}
