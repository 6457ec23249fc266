import type { Vehicle } from "@waytally/shared";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";

/** "Volvo FH · 24 t" */
export function useVehicleSummary({ model, capacityTons }: Vehicle): string {
  const { t } = useTranslation();
  const { number } = useFormat();
  return dotted(model, capacityTons !== null && t("vehicles.tons", { tons: number(capacityTons) }));
}
