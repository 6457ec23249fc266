import type { ReactNode } from "react";
import { useCan } from "@/store/session-store";
import { DriverOverview } from "../components/driver-overview";
import { FleetOverview } from "../components/fleet-overview";

export function OverviewScreen(): ReactNode {
  return useCan()("books.read") ? <FleetOverview /> : <DriverOverview />;
}
