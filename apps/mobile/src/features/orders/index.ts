export { OrderCard } from "./components/order-card";
export { useOrderActions } from "./hooks/use-order-actions";
