import type { ReactNode } from "react";
import { Screen } from "@/components/ui";

export function OnboardingScreen(): ReactNode {
  return <Screen title="Onboarding" />;
}
