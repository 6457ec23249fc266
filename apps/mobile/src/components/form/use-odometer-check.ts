import { odometerDoubt, type Reading, type Vehicle } from "@waytally/shared";
import { confirm } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { SaveDeclined } from "./use-api-form";

/** For a form's `submit`: questions a reading that runs backwards or leaps, and stops the save on a no. */
export function useOdometerCheck(): (vehicle: Vehicle, typed: Reading) => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  return async ({ odometerKm, odometerDay }, typed) => {
    const doubt = odometerDoubt(typed, { odometerKm, day: odometerDay });
    if (!doubt) return;
    const sure = await confirm({
      title: t("common.reading.question", { reading: format.distance(typed.odometerKm) }),
      message: t(`common.reading.${doubt}`, { last: format.distance(odometerKm), day: format.day(odometerDay) }),
      confirmLabel: t("common.reading.itIsRight"),
      cancelLabel: t("common.form.keepEditing"),
    });
    if (!sure) throw new SaveDeclined();
  };
}
