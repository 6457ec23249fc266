import { getAdapter } from "axios";
import { randomUUID } from "expo-crypto";
import { connectivity } from "./phone/connectivity";
import { files } from "./phone/files";
import { notifications } from "./phone/notifications";
import { outboxStorage } from "./phone/outbox-storage";
import { photos } from "./phone/photos";
import { server } from "./phone/server";
import { text } from "./phone/text";
import { token } from "./phone/token";
import type { Platform } from "./types";

export const devicePlatform: Platform = {
  server,
  http: (config) => getAdapter("xhr")(config),
  token,
  connectivity,
  outboxStorage,
  photos,
  files,
  text,
  notifications,
  newId: randomUUID,
};
