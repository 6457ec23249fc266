export { LedgerRow } from "./components/ledger-row";
export { useLineWords } from "./hooks/use-line-words";
export { useOpenLine } from "./hooks/use-open-line";
