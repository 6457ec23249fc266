export { AccountField } from "./components/account-field";
export { useMemberOptions } from "./hooks/use-member-options";
export { driverAccount, payingAccount, tillAccount } from "./usual-accounts";
