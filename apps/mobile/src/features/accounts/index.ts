export { AccountField } from "./components/account-field";
export { bankAccount, driverAccount, payingAccount, tillAccount } from "./usual-accounts";
