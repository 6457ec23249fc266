export { LedgerRow } from "./components/ledger-row";
