export { AccountField } from "./components/account-field";
export { useOpenDriverCash } from "./hooks/use-open-driver-cash";
export { bankAccount, driverAccount, payingAccount, tillAccount } from "./usual-accounts";
