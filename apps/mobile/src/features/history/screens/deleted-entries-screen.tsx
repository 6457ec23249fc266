import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function DeletedEntriesScreen(): ReactNode {
  return <Screen title="DeletedEntries" />;
}
