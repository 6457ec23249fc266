import { getAdapter } from "axios";
import { v4 } from "uuid";
import { connectivity } from "./browser/connectivity";
import { files } from "./browser/files";
import { notifications } from "./browser/notifications";
import { outboxStorage } from "./browser/outbox-storage";
import { photos } from "./browser/photos";
import { server } from "./browser/server";
import { text } from "./browser/text";
import { token } from "./browser/token";
import type { Platform } from "./types";

export const devicePlatform: Platform = {
  server,
  http: getAdapter("xhr"),
  token,
  connectivity,
  outboxStorage,
  photos,
  files,
  text,
  notifications,
  // `crypto.randomUUID` is missing on a page served over plain HTTP, as on an office network.
  newId: () => v4(),
};
