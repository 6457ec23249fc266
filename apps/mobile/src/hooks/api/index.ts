export { DataProvider } from "./data-provider";
export { useAccounts, useLookups, useLookupsQuery, useRunningOrders } from "./lookups";
export { useApiList } from "./use-api-list";
export { useApiMutation, useApiUpload, useDownload } from "./use-api-mutation";
export { useApiPages } from "./use-api-pages";
export { useApiQuery } from "./use-api-query";
export { useNewId } from "./use-new-id";
export { useOnline } from "./use-online";
export { useSaveRecord } from "./use-save-record";
