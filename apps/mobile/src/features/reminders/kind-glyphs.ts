import type { Reminder } from "@waytally/shared";
import type { IconName } from "@/components/ui";

export const kindGlyphs: Record<Reminder["kind"], IconName> = {
  maintenance: "construct-outline",
  insurance: "shield-checkmark-outline",
  inspection: "clipboard-outline",
  custom: "notifications-outline",
};
