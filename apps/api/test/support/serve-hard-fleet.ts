// The API in memory, as a child process for the app's tests. It sends its parent the fleet, and ends with its parent.
import { memoryParts } from "../../dev/memory/parts";
import { createApp } from "../../src/app";
import { listen } from "../../src/listen";
import { hardFleet } from "./hard-fleet";

process.on("disconnect", () => process.exit());
const { deps, io } = memoryParts("error");
const { port } = await listen(createApp(deps), io, { port: 0, host: "127.0.0.1" });
process.send?.(await hardFleet({ url: `http://127.0.0.1:${port}` }));
