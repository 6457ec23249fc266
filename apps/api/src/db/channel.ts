import { randomUUID } from "node:crypto";
import pg from "pg";
import type { Logger } from "pino";
import { connectionTo } from "./pool";

const RECONNECT_MS = 500;

export type Channel<Message> = { send(message: Message): void; close(): Promise<void> };

type Listeners<Message> = {
  onMessage(message: Message): void;
  /** The connection is back. Messages in both directions were lost while it was down. */
  onGap(): void;
};

/**
 * Carries short messages to the other instances, by LISTEN and NOTIFY on a connection of its own. Socket.IO's adapter
 * for PostgreSQL keeps a pool's client for each connection that it loses, and tells nobody of the gap.
 */
export async function openChannel<Message>(
  databaseUrl: string,
  logger: Logger,
  { onMessage, onGap }: Listeners<Message>,
): Promise<Channel<Message>> {
  const self = randomUUID();
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    const own = (client = new pg.Client(connectionTo(databaseUrl)));
    own.on("error", (err) => logger.warn({ err }, "live updates lost their connection"));
    own.on("notification", ({ payload = "" }) => {
      if (!payload.startsWith(self)) onMessage(JSON.parse(payload.slice(self.length)) as Message);
    });
    own.once("end", () => {
      if (!closed) retry = setTimeout(() => connect().then(onGap, () => undefined), RECONNECT_MS);
    });
    try {
      await own.connect();
      await own.query("listen waytally");
    } catch (error) {
      void own.end();
      throw error;
    }
  }

  async function close(): Promise<void> {
    closed = true;
    clearTimeout(retry);
    await client.end();
  }

  await connect().catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return {
    send(message) {
      const own = client;
      // Starting anew reports the gap that this message leaves.
      own.query("select pg_notify('waytally', $1)", [self + JSON.stringify(message)]).catch(() => own.end());
    },
    close,
  };
}
