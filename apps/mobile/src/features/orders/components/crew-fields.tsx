import { routes, type Order } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { SelectField, SwitchField } from "@/components/form";
import { AddDriverDialog } from "@/features/members";
import { AddVehicleDialog } from "@/features/vehicles";
import { useApiQuery, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useCan } from "@/store/session-store";
import type { OrderForm } from "../order-values";

type Props = { form: OrderForm };

const byUser = { shouldDirty: true, shouldValidate: true };

/** Tells a dispatcher which trucks and drivers are already on the road. */
function useBusyNote(link: "vehicleId" | "driverMemberId"): (id: string) => string | undefined {
  const { t } = useTranslation();
  const { runningOrders } = useLookups();
  return (id) => {
    const running = runningOrders.find((order) => order[link] === id);
    return running && t("orders.form.busy", { orderNo: running.orderNo });
  };
}

export function VehicleField({ form, disabled }: Props & { disabled?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { vehicles, vehicleById } = useLookups();
  const busyNote = useBusyNote("vehicleId");
  const chosenId = useWatch({ control: form.control, name: "vehicleId" });
  const [newPlate, setNewPlate] = useState<string>();
  const options = vehicles
    .filter((vehicle) => !vehicle.archived)
    .map(({ id, plate, model }) => ({ value: id, label: plate, detail: dotted(model, busyNote(id)) }));
  return (
    <>
      <SelectField
        form={form}
        name="vehicleId"
        label={t("common.vehicle")}
        options={options}
        valueLabel={vehicleById.get(chosenId ?? "")?.plate}
        disabled={disabled}
        add={{ label: t("vehicles.add"), onPress: setNewPlate }}
      />
      <AddVehicleDialog
        visible={newPlate !== undefined}
        initialPlate={newPlate}
        onClose={() => setNewPlate(undefined)}
        onAdded={({ id }) => form.setValue("vehicleId", id, byUser)}
      />
    </>
  );
}

export function DriverField({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const can = useCan();
  const { members, memberById } = useLookups();
  const busyNote = useBusyNote("driverMemberId");
  const chosenId = useWatch({ control: form.control, name: "driverMemberId" });
  const [newName, setNewName] = useState<string>();
  // In a small fleet the owner drives too, so the office follows the drivers.
  const options = members
    .filter((member) => member.active)
    .sort((a, b) => Number(b.role === "driver") - Number(a.role === "driver"))
    .map(({ id, displayName, role }) => ({
      value: id,
      label: displayName,
      detail: dotted(role !== "driver" && t(`common.role.${role}`), busyNote(id)),
    }));
  return (
    <>
      <SelectField
        form={form}
        name="driverMemberId"
        label={t("common.driver")}
        options={options}
        valueLabel={memberById.get(chosenId ?? "")?.displayName}
        add={can("fleet.manage") ? { label: t("orders.form.addDriver"), onPress: setNewName } : undefined}
      />
      <AddDriverDialog
        visible={newName !== undefined}
        initialName={newName}
        onClose={() => setNewName(undefined)}
        onAdded={({ id }) => form.setValue("driverMemberId", id, byUser)}
      />
    </>
  );
}

/** Shows once the order is given another truck while entries of it are booked on the old one. */
export function MoveEntriesField({ form, order }: Props & { order: Order }): ReactNode {
  const { t } = useTranslation();
  const chosenId = useWatch({ control: form.control, name: "vehicleId" });
  const chosen = useLookups().vehicleById.get(chosenId ?? "");
  const booked = useApiQuery(routes.entries.list, { orderId: order.id, vehicleId: order.vehicleId, limit: 1 });
  if (!chosen || chosen.id === order.vehicleId || booked.data?.items.length === 0) return null;
  return (
    <SwitchField
      form={form}
      name="moveEntries"
      label={t("orders.form.moveEntries", { plate: chosen.plate })}
      hint={t("orders.form.moveEntriesHint", { plate: order.plate })}
    />
  );
}
