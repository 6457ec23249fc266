export { listedEntry, showDelivery } from "./deliveries";
export { openCache, wipeCache } from "./persistence";
export { inputOf, keyOf, queryClient, STALE_AFTER_MS, type ApiKey } from "./query-client";
export { catchUp, firstPages, MOST_PAGES_REFETCHED, refreshSoon, refreshTopics } from "./refresh";
