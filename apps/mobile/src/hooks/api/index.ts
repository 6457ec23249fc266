export { DataProvider } from "./data-provider";
export { useLookups, type Lookups } from "./lookups";
export type { ItemOf } from "./pages";
export { useApiList } from "./use-api-list";
export { useApiMutation, useApiUpload, useDownload } from "./use-api-mutation";
export { useApiPages, type PagesResult } from "./use-api-pages";
export { useApiQuery } from "./use-api-query";
export { useNewId } from "./use-new-id";
export { useOnline } from "./use-online";
