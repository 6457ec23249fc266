export { DraftRow } from "./components/draft-row";
export { SyncBanner } from "./components/sync-banner";
export { UnsentBadge } from "./components/unsent-badge";
export { useLinesWithUnsent } from "./hooks/use-lines-with-unsent";
export { changeOrderStatus, statusWithUnsent, useOrderStatus } from "./hooks/use-order-status";
export { useUnsentCount, useUnsentEntry } from "./hooks/use-unsent";
export type { ShownLine } from "./lines-with-unsent";
export { intoOpenMonth } from "./open-month";
