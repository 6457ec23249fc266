import { randomInt } from "node:crypto";
import { apiClient } from "../../dev/api-client";
import { PASSWORD } from "../support/test-fleet";
import type { TestServer } from "../support/test-server";

export const newPhone = () => `+86139${randomInt(10_000_000, 100_000_000)}`;

export const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();
export const inDays = (days: number) => inMinutes(days * 24 * 60);

export const otherThan = (code: string) => (code === "000000" ? "000001" : "000000");

/** The ways in of a server, for someone who is not signed in. */
export function doorOf(server: TestServer) {
  const auth = () => apiClient(server.url).auth;
  const enter = async (call: Promise<{ token?: string }>) => apiClient(server.url, (await call).token);
  return {
    auth,
    enter,
    signIn: (identifier: string, password = PASSWORD) => enter(auth().signIn({ identifier, password })),
    async codeFor(identifier: string) {
      await auth().otp({ identifier });
      return server.sent.findLast(({ to }) => to === identifier)!.text.slice(0, 6);
    },
  };
}
