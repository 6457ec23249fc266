import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function MembersScreen(): ReactNode {
  return <Screen title="Members" />;
}
