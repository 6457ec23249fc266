import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function MoreScreen(): ReactNode {
  return <Screen title="More" />;
}
