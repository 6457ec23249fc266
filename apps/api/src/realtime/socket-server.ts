import { LIVE_PATH, type LiveEvents } from "@waytally/shared";
import { Server, type ServerOptions } from "socket.io";
import type { Caller, Store } from "../repositories/store";
import { authenticate } from "../services/identity/sessions";
import type { Live, LiveGroup } from "../services/ports";
import { Refusal } from "../utils/refusal";

export type SocketServer = Server<Record<string, never>, LiveEvents, Record<string, never>, { groups: LiveGroup[] }>;

function groupsOf({ session, user, membership }: Caller): LiveGroup[] {
  if (!membership?.member.active) throw new Refusal("no_fleet");
  return [`session:${session.id}`, `user:${user.id}`, `fleet:${membership.fleet.id}`];
}

/** `adapter` carries events between instances. */
export function createSockets(
  store: Store,
  clock: () => Date,
  adapter?: ServerOptions["adapter"],
): { io: SocketServer; live: Live } {
  // WebSocket alone needs no sticky sessions behind a load balancer. Clients send nothing but their token.
  const io: SocketServer = new Server({
    path: LIVE_PATH,
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: 4096,
    adapter,
  });
  const admit = async (auth: { token?: unknown }): Promise<LiveGroup[]> =>
    groupsOf(await authenticate(store.logins, auth.token, clock().toISOString()));

  io.use((socket, next) => {
    admit(socket.handshake.auth).then(
      (groups) => {
        socket.data.groups = groups;
        next();
      },
      (error: unknown) => next(new Error(error instanceof Refusal ? error.code : "unavailable")),
    );
  });

  io.on("connection", async (socket) => {
    await socket.join(socket.data.groups);
    // A session that ended between the check and the join has missed its disconnect.
    await admit(socket.handshake.auth).catch(() => socket.disconnect(true));
  });

  return {
    io,
    live: {
      announce: (fleetId, topics) => void io.to(`fleet:${fleetId}`).emit("changed", topics),
      disconnect: (group) => io.in(group).disconnectSockets(true),
    },
  };
}
