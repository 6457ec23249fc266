import type { ReactNode } from "react";
import { useGoBack, useParams } from "@/navigation";
import { OrderDetail } from "../components/order-detail";

export function OrderDetailScreen(): ReactNode {
  const [{ id }] = useParams("OrderDetail");
  return <OrderDetail key={id} id={id} onDeleted={useGoBack()} />;
}
