import { dayIn, monthOf } from "@waytally/shared";
import { useOdometerCheck } from "@/components/form";
import { useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { ApiError } from "@/services/api";
import type { EntryDraft } from "@/services/outbox";

/** What can be told without the server, while the receipt is still in hand. It throws to keep the form open. */
export function useDraftChecks(): (draft: EntryDraft, before?: EntryDraft) => Promise<void> {
  const format = useFormat();
  const checkOdometer = useOdometerCheck();
  const { closedMonths, vehicleById } = useLookups();

  return async ({ occurredAt, vehicleId, odometerKm }, before) => {
    const day = dayIn(occurredAt, format.timeZone);
    if (closedMonths.has(monthOf(day))) throw new ApiError(409, "month_closed");

    const vehicle = vehicleById.get(vehicleId ?? "");
    if (!vehicle || odometerKm === null) return;
    // Neither an unchanged reading nor the correction of the vehicle's latest one is news.
    if (vehicleId === before?.vehicleId && [odometerKm, vehicle.odometerKm].some((km) => km === before.odometerKm))
      return;
    await checkOdometer(vehicle, { day, odometerKm });
  };
}
