import type { InputOf, Route } from "@waytally/shared";
import { getPlatform } from "@/platform/current";
import { ApiError } from "./api-error";
import { connection, noteOutcome } from "./connection";
import { addressOf, bearerHeader, errorOf } from "./request";

export type FileRoute = Route & { method: "GET"; output: "file" };

// With fetch, since axios on a phone holds a whole reply in memory.
async function open(url: string, token: string | null): Promise<Response> {
  const response = await fetch(url, { headers: bearerHeader(token) }).catch(() => {
    throw new ApiError(0, "offline");
  });
  if (!response.ok) throw errorOf(response.status, await response.json().catch(() => null));
  return response;
}

/** Fetches a file of the contract and hands it to the user under `name`. */
export async function downloadFile<R extends FileRoute>(route: R, input: InputOf<R>, name: string): Promise<void> {
  const { server, files } = getPlatform();
  const { token } = connection.getState();
  await files.saveResponse(name, await noteOutcome(token, open(addressOf(server.get(), route, input).url, token)));
}
