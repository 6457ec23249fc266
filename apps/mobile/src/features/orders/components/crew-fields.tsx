import { routes, type Order } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { SelectField, SwitchField } from "@/components/form";
import type { Option } from "@/components/ui";
import { useMemberOptions, useVehicleOptions } from "@/components/ui";
import { AddDriverDialog } from "@/features/members";
import { AddVehicleDialog } from "@/features/vehicles";
import { useApiPages, useApiQuery, useLookups, useRunningOrders } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useCan } from "@/store/session-store";
import type { OrderForm } from "../order-values";

type Props = { form: OrderForm };

const byUser = { shouldDirty: true, shouldValidate: true };

/** Tells a dispatcher which trucks and drivers are already on the road. */
function useBusyNote(link: "vehicleId" | "driverMemberId"): (option: Option) => Option {
  const { t } = useTranslation();
  const runningOrders = useRunningOrders();
  return (option) => {
    const running = runningOrders.find((order) => order[link] === option.value);
    return { ...option, detail: dotted(option.detail, running && t("orders.form.busy", { orderNo: running.orderNo })) };
  };
}

export function VehicleField({ form, disabled }: Props & { disabled?: boolean }): ReactNode {
  const { t } = useTranslation();
  const busyNote = useBusyNote("vehicleId");
  const chosenId = useWatch({ control: form.control, name: "vehicleId" });
  const [newPlate, setNewPlate] = useState<string>();
  const options = useVehicleOptions({ keep: chosenId }).map(busyNote);
  const { memberById } = useLookups();
  const latest = useApiPages(routes.orders.list, {}).items;

  const lastDriverOf = (vehicleId: string | null) =>
    latest.find((order) => order.vehicleId === vehicleId && memberById.get(order.driverMemberId)?.active)
      ?.driverMemberId ?? null;
  /** A truck mostly keeps its driver. One who was chosen for this order stays. */
  const bringDriver = (vehicleId: string | null) => {
    const { driverMemberId, version } = form.getValues();
    const unchosen = version === undefined && [null, lastDriverOf(chosenId)].includes(driverMemberId);
    const usual = lastDriverOf(vehicleId);
    if (usual && unchosen) form.setValue("driverMemberId", usual, byUser);
  };

  return (
    <>
      <SelectField
        form={form}
        name="vehicleId"
        label={t("common.vehicle")}
        options={options}
        disabled={disabled}
        onPicked={bringDriver}
        add={{ label: t("vehicles.add"), onPress: setNewPlate }}
      />
      {newPlate !== undefined && (
        <AddVehicleDialog
          initialPlate={newPlate}
          onClose={() => setNewPlate(undefined)}
          onAdded={({ id }) => form.setValue("vehicleId", id, byUser)}
        />
      )}
    </>
  );
}

export function DriverField({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const mayAdd = useCan()("fleet.manage");
  const anyDriver = useLookups().members.some(({ role, active }) => active && role === "driver");
  const busyNote = useBusyNote("driverMemberId");
  const chosenId = useWatch({ control: form.control, name: "driverMemberId" });
  const [newName, setNewName] = useState<string>();
  const options = useMemberOptions({ keep: chosenId }).map(busyNote);
  return (
    <>
      <SelectField
        form={form}
        name="driverMemberId"
        label={t("common.driver")}
        hint={mayAdd || anyDriver ? undefined : t("orders.form.noDrivers")}
        options={options}
        add={mayAdd ? { label: t("members.addDriver"), onPress: setNewName } : undefined}
      />
      {newName !== undefined && (
        <AddDriverDialog
          initialName={newName}
          onClose={() => setNewName(undefined)}
          onAdded={({ id }) => form.setValue("driverMemberId", id, byUser)}
        />
      )}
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
