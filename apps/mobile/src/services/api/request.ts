import { requestOf, type Envelope, type InputOf, type OutputOf, type Route } from "@waytally/shared";
import { create, isAxiosError, isCancel, type AxiosAdapter } from "axios";
import type { UploadPart } from "../../platform/types";
import { ApiError, type ErrorCode } from "./api-error";

const TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 300_000;

/** Where a request goes, and as whom. */
type Caller = { server: string; token: string | null; adapter?: AxiosAdapter };

export type CallOptions = {
  files?: readonly UploadPart[];
  /** How much of an upload has left the device, from 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
  timeoutMs?: number;
};

export type Call = <R extends Route>(route: R, input: InputOf<R>, options?: CallOptions) => Promise<OutputOf<R>>;

const http = create({ validateStatus: null, transitional: { clarifyTimeoutError: true } });

export const bearerHeader = (token: string | null): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

export function addressOf(server: string, route: Route, input: object): { url: string; body?: object } {
  const { path, query, body } = requestOf(route, input);
  return { url: http.getUri({ url: server + path, params: query }), body };
}

function multipart(fields: object, name: string, files: readonly UploadPart[]): FormData {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields)) {
    form.append(key, typeof value === "string" ? value : JSON.stringify(value));
  }
  // React Native's FormData takes the place of a file where the standard one takes a Blob.
  for (const file of files) form.append(name, file as File);
  return form;
}

function isEnvelope(body: unknown): body is Envelope<unknown> {
  if (typeof body !== "object" || body === null || !("success" in body)) return false;
  return body.success === true || ("error" in body && typeof body.error === "object" && body.error !== null);
}

/** A reply without our envelope is a proxy's or a Wi-Fi sign-in page's, so it neither confirms nor refuses anything. */
export function errorOf(status: number, body: unknown): ApiError {
  if (isEnvelope(body) && !body.success) return new ApiError(status, body.error.code as ErrorCode, body.error.details);
  return status === 413 ? new ApiError(413, "too_large") : new ApiError(503, "unavailable");
}

/** Sends one route of the contract, and gives its data or throws an ApiError. */
export async function request<R extends Route>(
  { server, token, adapter }: Caller,
  route: R,
  input: InputOf<R>,
  { files = [], onProgress, signal, timeoutMs }: CallOptions = {},
): Promise<OutputOf<R>> {
  const { url, body } = addressOf(server, route, input);
  const reply = await http
    .request<unknown>({
      adapter,
      url,
      signal,
      method: route.method,
      headers: bearerHeader(token),
      data: route.upload ? multipart(body ?? {}, route.upload.field, files) : body,
      timeout: timeoutMs ?? (route.upload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
      onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
    })
    .catch((error: unknown) => {
      const timedOut = isAxiosError(error) && error.code === "ETIMEDOUT";
      throw isCancel(error) ? error : new ApiError(0, timedOut ? "timeout" : "offline");
    });
  if (isEnvelope(reply.data) && reply.data.success) return reply.data.data as OutputOf<R>;
  throw errorOf(reply.status, reply.data);
}
