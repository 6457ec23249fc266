import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function ReminderEditScreen(): ReactNode {
  return <Screen title="ReminderEdit" />;
}
