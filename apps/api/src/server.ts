import { fileURLToPath } from "node:url";
import { createApp } from "./app";
import { readSettings } from "./config/settings";
import { reasonOf } from "./db/errors";
import { listen } from "./listen";
import { realParts } from "./parts";

async function serve(): Promise<void> {
  const settings = readSettings();
  const { deps, io, close } = await realParts(settings);
  const webFolder = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
  const app = createApp(deps, { webFolder, trustProxy: settings.TRUST_PROXY });
  const server = await listen(app, io, { port: settings.PORT, host: settings.HOST });
  // The listeners stay, since npm passes on a signal that its whole process group has already had.
  const stopped = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  deps.logger.info({ port: server.port }, `Waytally is listening on http://${settings.HOST}:${server.port}`);
  await stopped;
  deps.logger.info("finishing the requests under way");
  await server.close();
  await close();
}

try {
  await serve();
} catch (error) {
  console.error(`Waytally cannot run. ${reasonOf(error)}`);
  process.exit(1);
}
