import { fileURLToPath } from "node:url";
import { diskMedia } from "./adapters/disk-media";
import { createLogger } from "./adapters/logger";
import { smsGateway } from "./adapters/sms-gateway";
import { smtpMailer } from "./adapters/smtp-mailer";
import type { Settings } from "./config/settings";
import { openChannel } from "./db/channel";
import { migrateDatabase } from "./db/migrate";
import { openPool } from "./db/pool";
import { createSockets, type LiveMessage, type SocketServer } from "./realtime/socket-server";
import { createPostgresStore } from "./repositories/postgres/store";
import type { Dependencies } from "./services/ports";

// This file and the bundle in dist/ are both one folder below the workspace.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL("../drizzle", import.meta.url));

export type Parts = { deps: Dependencies; io: SocketServer; close(): Promise<void> };

/** Connects to the database, migrates it, and makes the real thing behind each of the server's ports. */
export async function realParts(settings: Settings): Promise<Parts> {
  const { DATABASE_URL, MEDIA_DIR, SMTP_URL, MAIL_FROM, SMS_URL, SMS_TOKEN, SIGN_UP, LOG_LEVEL } = settings;
  const logger = createLogger(LOG_LEVEL);
  const pool = openPool(DATABASE_URL, logger);
  await migrateDatabase(pool, MIGRATIONS_FOLDER);
  const store = createPostgresStore(pool);
  const clock = (): Date => new Date();
  const { io, live, deliver, catchUp } = createSockets(store, clock, (message) => channel.send(message));
  const channel = await openChannel<LiveMessage>(DATABASE_URL, logger, { onMessage: deliver, onGap: catchUp });
  const mailer = SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : null;
  const sms = SMS_URL ? smsGateway(SMS_URL, SMS_TOKEN) : null;
  return {
    deps: { store, media: diskMedia(MEDIA_DIR), live, mailer, sms, clock, logger, inviteOnly: SIGN_UP === "invite" },
    io,
    close: async () => void (await Promise.all([channel.close(), pool.end()])),
  };
}
