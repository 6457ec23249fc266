import { devSettings, serveForDevelopment } from "./dev-server";
import { memoryParts } from "./memory/parts";

const settings = devSettings();
await serveForDevelopment(settings, memoryParts(settings.LOG_LEVEL));
