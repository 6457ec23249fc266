import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import type { SocketServer } from "./realtime/socket-server";

/** A connection on which nothing moves for this long is dropped, such as a download that nobody reads. */
const IDLE_TIMEOUT_MS = 5 * 60_000;
const SHUTDOWN_GRACE_MS = 25_000;

export type Listening = {
  port: number;
  /** Takes no more requests, and resolves once those under way are answered. */
  close(): Promise<void>;
};

export async function listen(
  app: RequestListener,
  io: SocketServer,
  address: { port: number; host: string },
): Promise<Listening> {
  const server = createServer(app).setTimeout(IDLE_TIMEOUT_MS);
  io.attach(server);
  await once(server.listen(address), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const idleSweep = setInterval(() => server.closeIdleConnections(), 100);
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await io.close();
      clearInterval(idleSweep);
      clearTimeout(deadline);
    },
  };
}
