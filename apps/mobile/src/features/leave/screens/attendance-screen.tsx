import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function AttendanceScreen(): ReactNode {
  return <Screen title="Attendance" />;
}
