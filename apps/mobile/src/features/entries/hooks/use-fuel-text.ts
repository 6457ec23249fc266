import type { Entry } from "@waytally/shared";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";

/** "210.5 L · 182,040 km · Full", or empty for an entry with none of them. */
export function useFuelText({
  volumeMl,
  odometerKm,
  fullTank,
}: Pick<Entry, "volumeMl" | "odometerKm" | "fullTank">): string {
  const { t } = useTranslation();
  const { volume, distance } = useFormat();
  return dotted(
    volumeMl !== null && volume(volumeMl),
    odometerKm !== null && distance(odometerKm),
    fullTank && t("entries.fuel.full"),
  );
}
