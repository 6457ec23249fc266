import { routes, type Vehicle } from "@waytally/shared";
import { useApiForm, type ApiForm } from "@/components/form";
import { useApiMutation, useNewId } from "@/hooks/api";
import { changesOf } from "@/lib/changes";

type Figures = Record<"capacityTons" | "odometerKm" | "maintIntervalKm" | "maintIntervalDays", number | null>;
export type VehicleValues = Figures & Record<"plate" | "model" | "note", string> & { version?: number };

type Options = { vehicle?: Vehicle; plate?: string; onSaved: (vehicle: Vehicle) => void };

export function useVehicleForm({ vehicle, plate = "", onSaved }: Options): ApiForm<VehicleValues> {
  const id = useNewId();
  const create = useApiMutation(routes.vehicles.create);
  const update = useApiMutation(routes.vehicles.update);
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
    submit: ({ odometerKm, ...input }, { version }) =>
      vehicle
        ? update.mutateAsync({ ...changesOf(vehicle, input), id: vehicle.id, version })
        : create.mutateAsync({ ...input, odometerKm, id }),
    onSaved,
  });
}
