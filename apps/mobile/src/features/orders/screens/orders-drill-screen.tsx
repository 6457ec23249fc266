import type { ReactNode } from "react";
import { useParams } from "@/navigation";
import { OrderBrowser } from "../components/order-browser";

export function OrdersDrillScreen(): ReactNode {
  const [params, setParams] = useParams("OrdersDrill");
  return <OrderBrowser behindTotal params={params} setParams={setParams} />;
}
