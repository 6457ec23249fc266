export { ConfirmAddressSheet } from "./components/confirm-address";
export { useMayConfirmAddress } from "./hooks/use-auth-options";
export { useSignOut } from "./hooks/use-sign-out";
