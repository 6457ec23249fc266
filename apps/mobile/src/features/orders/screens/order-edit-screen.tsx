import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function OrderEditScreen(): ReactNode {
  return <Screen title="OrderEdit" />;
}
