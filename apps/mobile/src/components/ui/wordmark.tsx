import type { ReactNode } from "react";
import { Text } from "./text";

/** The product's name, for a navy ground. */
export function Wordmark({ variant = "title" }: { variant?: "title" | "figure" }): ReactNode {
  return (
    <Text variant={variant} color="onHero" maxFontSizeMultiplier={1.2}>
      Way
      <Text variant={variant} color="accent" maxFontSizeMultiplier={1.2}>
        tally
      </Text>
    </Text>
  );
}
