import type { ReactNode } from "react";
import { useGoBack, useParams } from "@/navigation";
import { VehicleDetail } from "../components/vehicle-detail";

export function VehicleDetailScreen(): ReactNode {
  const [{ id }] = useParams("VehicleDetail");
  return <VehicleDetail id={id} onRemoved={useGoBack()} />;
}
