import { routes, type Vehicle } from "@waytally/shared";
import { useApiForm, type ApiForm } from "@/components/form";
import { useSaveRecord } from "@/hooks/api";

type Figures = Record<"capacityTons" | "odometerKm" | "maintIntervalKm" | "maintIntervalDays", number | null>;
export type VehicleValues = Figures & Record<"plate" | "model" | "note", string> & { version?: number };

type Options = { vehicle?: Vehicle; plate?: string; onSaved: (vehicle: Vehicle) => void };

export function useVehicleForm({ vehicle, plate = "", onSaved }: Options): ApiForm<VehicleValues> {
  const save = useSaveRecord(routes.vehicles, vehicle);
  const blank = {
    plate,
    model: "",
    capacityTons: null,
    odometerKm: null,
    maintIntervalKm: null,
    maintIntervalDays: null,
  };
  const defaultValues: VehicleValues = { ...(vehicle ?? blank), note: vehicle?.note ?? "" };
  return useApiForm({
    check: routes.vehicles.create,
    defaultValues,
    // The odometer moves without the record's version, so an edit leaves it to the readings.
    submit: (input, values) => save({ ...input, odometerKm: vehicle?.odometerKm ?? input.odometerKm }, values),
    onSaved,
  });
}
