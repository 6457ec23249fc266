export { ApiError, hasErrorCode, type ErrorCode } from "./api-error";
export { callApi, callWithToken, photoSource } from "./call-api";
export { connection, setOnline } from "./connection";
export { downloadFile, type FileRoute } from "./download";
export type { CallOptions } from "./request";
export { changeServerAddress } from "./server-address";
