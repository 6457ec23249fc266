import type { ReactNode } from "react";
import { useGoBack, useParams } from "@/navigation";
import { SettlementDetail } from "../components/settlement-detail";

export function SettlementDetailScreen(): ReactNode {
  const [{ id }] = useParams("SettlementDetail");
  return <SettlementDetail id={id} onUndone={useGoBack()} />;
}
