import { LIVE_PATH, topics as allTopics, type LiveEvents, type Topic } from "@waytally/shared";
import { Server, type Socket } from "socket.io";
import type { Caller, Store } from "../repositories/store";
import { authenticate } from "../services/identity/sessions";
import type { Live, LiveGroup } from "../services/ports";
import { Refusal } from "../utils/refusal";

export type SocketServer = Server<Record<string, never>, LiveEvents, Record<string, never>, { groups: LiveGroup[] }>;

export type LiveMessage =
  { kind: "changed"; fleetId: string; topics: Topic[] } | { kind: "ended"; group: LiveGroup } | { kind: "gap" };

type Sockets = {
  io: SocketServer;
  live: Live;
  deliver(message: LiveMessage): void;
  /** Makes up for lost messages: every device's session is checked again, and the device fetches everything. */
  catchUp(): void;
};

function groupsOf({ session, user, membership }: Caller): LiveGroup[] {
  if (!membership?.member.active) throw new Refusal("no_fleet");
  return [`session:${session.id}`, `user:${user.id}`, `fleet:${membership.fleet.id}`];
}

/** `tellOthers` carries a message to the other instances, which `deliver` it. */
export function createSockets(store: Store, clock: () => Date, tellOthers?: (message: LiveMessage) => void): Sockets {
  // WebSocket alone needs no sticky sessions behind a load balancer. Clients send nothing but their token.
  const io: SocketServer = new Server({
    path: LIVE_PATH,
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: 4096,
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

  const checkAgain = (socket: Pick<Socket, "handshake" | "disconnect">): Promise<unknown> =>
    admit(socket.handshake.auth).catch(() => socket.disconnect(true));

  io.on("connection", async (socket) => {
    await socket.join(socket.data.groups);
    // A session that ended between the check and the join has missed its disconnect.
    await checkAgain(socket);
  });

  // One at a time, so that a database that has just come back is not met by every device at once.
  async function refreshAll(): Promise<void> {
    for (const socket of [...io.sockets.sockets.values()]) {
      await checkAgain(socket);
      if (socket.connected) socket.emit("changed", [...allTopics]);
    }
  }

  function deliver(message: LiveMessage): void {
    if (message.kind === "changed") io.to(`fleet:${message.fleetId}`).emit("changed", message.topics);
    else if (message.kind === "ended") io.in(message.group).disconnectSockets(true);
    else void refreshAll();
  }

  function publish(message: LiveMessage): void {
    deliver(message);
    tellOthers?.(message);
  }

  return {
    io,
    live: {
      announce: (fleetId, topics) => publish({ kind: "changed", fleetId, topics }),
      disconnect: (group) => publish({ kind: "ended", group }),
    },
    deliver,
    catchUp: () => publish({ kind: "gap" }),
  };
}
