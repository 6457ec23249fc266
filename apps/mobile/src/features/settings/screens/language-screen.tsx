import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function LanguageScreen(): ReactNode {
  return <Screen title="Language" />;
}
