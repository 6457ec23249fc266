import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo, Socket } from "node:net";
import type { SocketServer } from "./realtime/socket-server";

/** A connection on which nothing moves for this long is dropped, such as a download that nobody reads. */
const IDLE_TIMEOUT_MS = 5 * 60_000;
/** Longer than proxies keep theirs, so that none sends a request down a connection that is just being closed. */
const KEEP_ALIVE_MS = 130_000;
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
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app).setTimeout(IDLE_TIMEOUT_MS);
  // Node's own ways to close connections miss WebSockets, and those that a browser opens ahead of need.
  const sockets = new Set<Socket>();
  server.on("connection", (socket) => sockets.add(socket.once("close", () => sockets.delete(socket))));
  io.attach(server);
  await once(server.listen(address), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const idleSweep = setInterval(() => {
        server.closeIdleConnections();
        for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
      }, 100);
      const deadline = setTimeout(() => sockets.forEach((socket) => socket.destroy()), SHUTDOWN_GRACE_MS);
      // A busy client's connection is never idle, so its next reply is the last.
      server.prependListener("request", (_request, response) => response.setHeader("Connection", "close"));
      await io.close();
      clearInterval(idleSweep);
      clearTimeout(deadline);
    },
  };
}
