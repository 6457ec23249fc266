import { routes, type Vehicle } from "@waytally/shared";
import { useApiPages, useLookups } from "@/hooks/api";
import { useCan } from "@/store/session-store";

/** The vehicles that are the user's to look after: all of them for the office, and a driver's recent trucks. */
export function useOwnVehicles(): readonly Vehicle[] {
  const { vehicles, runningOrders } = useLookups();
  const office = useCan()("vehicles.manage");
  const { items: orders } = useApiPages(routes.orders.list, office ? null : {});
  const driven = new Set(
    [...runningOrders, ...orders].filter((order) => !order.cancelled).map((order) => order.vehicleId),
  );
  return office ? vehicles : vehicles.filter((vehicle) => driven.has(vehicle.id));
}
