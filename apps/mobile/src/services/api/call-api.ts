import type { InputOf, OutputOf, Route } from "@waytally/shared";
import { getPlatform } from "@/platform/current";
import { connection, noteOutcome } from "./connection";
import { bearerHeader, request, type Call, type CallOptions } from "./request";

/** Calls that carry this token, whoever is signed in by the time that they are made. */
export function callWithToken(token: string | null): Call {
  return (route, input, options) => {
    const { server, http } = getPlatform();
    return noteOutcome(token, request({ server: server.get(), token, adapter: http }, route, input, options));
  };
}

export function callApi<R extends Route>(route: R, input: InputOf<R>, options?: CallOptions): Promise<OutputOf<R>> {
  return callWithToken(route.access === "public" ? null : connection.getState().token)(route, input, options);
}

/** What an image needs to show one of a record's `photoPaths`. */
export function photoSource(path: string, size: "full" | "thumb"): { uri: string; headers: Record<string, string> } {
  return {
    uri: `${getPlatform().server.get()}${path}?size=${size}`,
    headers: bearerHeader(connection.getState().token),
  };
}
