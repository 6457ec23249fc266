import type { ReactNode } from "react";
import { useParams } from "@/navigation";
import { OrderBrowser } from "../components/order-browser";

export function OrdersScreen(): ReactNode {
  const [params, setParams] = useParams("Orders");
  return <OrderBrowser params={params} setParams={setParams} />;
}
