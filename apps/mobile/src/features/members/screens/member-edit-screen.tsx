import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function MemberEditScreen(): ReactNode {
  return <Screen title="MemberEdit" />;
}
