import { routes, type Vehicle } from "@waytally/shared";
import { useApiPages, useLookups, useRunningOrders } from "@/hooks/api";
import { useCan } from "@/store/session-store";

/** The vehicles that are the user's to look after: all of them for the office, and a driver's recent trucks. */
export function useOwnVehicles(): readonly Vehicle[] {
  const { vehicles } = useLookups();
  const runningOrders = useRunningOrders();
  const office = useCan()("vehicles.manage");
  const { items: orders } = useApiPages(routes.orders.list, office ? null : {});
  const driven = new Set(
    [...runningOrders, ...orders].filter((order) => !order.cancelled).map((order) => order.vehicleId),
  );
  return office ? vehicles : vehicles.filter((vehicle) => driven.has(vehicle.id));
}
