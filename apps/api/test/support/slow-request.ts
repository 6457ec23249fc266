import { once } from "node:events";
import { request, type IncomingMessage } from "node:http";
import { API_PREFIX } from "@waytally/shared";

/** Begins a POST and holds its body back. Resolves once the server has the request, with the way to finish it. */
export async function beginPost({ url, token }: { url: string; token?: string }, path: string) {
  const headers = { authorization: `Bearer ${token}`, "content-type": "application/json", expect: "100-continue" };
  const sending = request(url + API_PREFIX + path, { method: "POST", headers, agent: false });
  const answered = once(sending, "response") as Promise<[IncomingMessage]>;
  await once(sending, "continue");
  return async (body: object) => {
    sending.end(JSON.stringify(body));
    const [reply] = await answered;
    return reply.resume().statusCode;
  };
}
