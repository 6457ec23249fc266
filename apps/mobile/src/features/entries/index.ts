export { categoriesToOffer, currentOrder } from "./choices";
export { OrderPicker } from "./components/order-picker";
export { useFuelText } from "./hooks/use-fuel-text";
