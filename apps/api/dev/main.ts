import { realParts } from "../src/parts";
import { devSettings, serveForDevelopment } from "./dev-server";

const settings = devSettings();
await serveForDevelopment(settings, await realParts(settings));
