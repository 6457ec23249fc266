// What the server needs from the world around it. `server.ts` makes the real ones.
import type { Readable } from "node:stream";
import type { Topic } from "@waytally/shared";
import type { Logger } from "pino";
import type { Store } from "../repositories/store";

/** E-mail or SMS. An SMS has no use for the subject. */
export type MessageSender = { send(message: { to: string; subject: string; text: string }): Promise<void> };

/** Files under keys such as "fleet/entries/id/photo.jpg". */
export type MediaStore = {
  /** Resolves once the bytes are safely stored. */
  put(key: string, bytes: Buffer): Promise<void>;
  /** Undefined if there is no such file. */
  open(key: string): Promise<Readable | undefined>;
  /** Removes a file, or everything under a folder's key. */
  remove(key: string): Promise<void>;
};

export type LiveGroup = `${"fleet" | "user" | "session"}:${string}`;

export type Live = {
  announce(fleetId: string, topics: Topic[]): void;
  disconnect(group: LiveGroup): void;
};

export type Dependencies = {
  store: Store;
  media: MediaStore;
  live: Live;
  mailer: MessageSender | null;
  sms: MessageSender | null;
  clock: () => Date;
  logger: Logger;
  /** Sign-up needs an invite code. */
  inviteOnly: boolean;
};
