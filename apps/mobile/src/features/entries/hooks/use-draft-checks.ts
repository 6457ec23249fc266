import { dayIn, monthOf, odometerDoubt } from "@waytally/shared";
import { SaveDeclined } from "@/components/form";
import { confirm } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { ApiError } from "@/services/api";
import type { EntryDraft } from "@/services/outbox";

/** What can be told without the server, while the receipt is still in hand. It throws to keep the form open. */
export function useDraftChecks(): (draft: EntryDraft, before?: EntryDraft) => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const { closedMonths, vehicleById } = useLookups();

  return async ({ occurredAt, vehicleId, odometerKm }, before) => {
    const day = dayIn(occurredAt, format.timeZone);
    if (closedMonths.has(monthOf(day))) throw new ApiError(409, "month_closed");

    const vehicle = vehicleById.get(vehicleId ?? "");
    if (!vehicle || odometerKm === null) return;
    // Neither an unchanged reading nor the correction of the vehicle's latest one is news.
    if (vehicleId === before?.vehicleId && [odometerKm, vehicle.odometerKm].some((km) => km === before.odometerKm))
      return;
    const doubt = odometerDoubt({ day, odometerKm }, { day: vehicle.odometerDay, odometerKm: vehicle.odometerKm });
    if (!doubt) return;
    const sure = await confirm({
      title: t("entries.fuel.question", { reading: format.distance(odometerKm) }),
      message: t(`entries.fuel.${doubt}`, {
        last: format.distance(vehicle.odometerKm),
        day: format.day(vehicle.odometerDay),
      }),
      confirmLabel: t("entries.fuel.itIsRight"),
      cancelLabel: t("common.form.keepEditing"),
    });
    if (!sure) throw new SaveDeclined();
  };
}
