import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function LeaveEditScreen(): ReactNode {
  return <Screen title="LeaveEdit" />;
}
