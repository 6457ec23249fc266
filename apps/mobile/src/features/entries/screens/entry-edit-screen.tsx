import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function EntryEditScreen(): ReactNode {
  return <Screen title="EntryEdit" />;
}
