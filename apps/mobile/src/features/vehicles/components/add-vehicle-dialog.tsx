import type { Vehicle } from "@waytally/shared";
import type { ReactNode } from "react";
import { FormSheet } from "@/components/form";
import { useTranslation } from "@/i18n";
import { useVehicleForm } from "../hooks/use-vehicle-form";
import { VehicleFields } from "./vehicle-fields";

type Props = {
  /** What was typed into the picker that found no such truck. */
  initialPlate?: string;
  onClose: () => void;
  onAdded: (vehicle: Vehicle) => void;
};

/** Adds a truck without leaving the screen. */
export function AddVehicleDialog({ initialPlate, onClose, onAdded }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useVehicleForm({
    plate: initialPlate,
    onSaved(vehicle) {
      onAdded(vehicle);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t("vehicles.add")} onClose={onClose}>
      <VehicleFields isNew form={form} />
    </FormSheet>
  );
}
