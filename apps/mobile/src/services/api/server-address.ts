import { routes } from "@waytally/shared";
import { getPlatform } from "@/platform/current";
import { request } from "./request";

/** Stores a typed address once a Waytally server has answered there, and returns it as stored. */
export async function changeServerAddress(typed: string): Promise<string> {
  const { server, http } = getPlatform();
  const bare = typed.trim().replace(/\/+$/, "");
  const address = /^https?:\/\//i.test(bare) ? bare : `https://${bare}`;
  await request({ server: address, token: null, adapter: http }, routes.auth.options, {}, { timeoutMs: 8000 });
  await server.set(address);
  return address;
}
