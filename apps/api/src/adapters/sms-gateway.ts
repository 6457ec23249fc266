import type { MessageSender } from "../services/ports";

const TIMEOUT_MS = 10_000;

/** Posts `{ to, text }` as JSON to the fleet's own gateway. Any 2xx means that it was taken. */
export function smsGateway(url: string, token: string | undefined): MessageSender {
  return {
    async send({ to, text }) {
      const response = await fetch(url, {
        method: "POST",
        headers: { "content-type": "application/json", ...(token && { authorization: `Bearer ${token}` }) },
        body: JSON.stringify({ to, text }),
        redirect: "error",
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}.`);
    },
  };
}
