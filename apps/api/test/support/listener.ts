import { LIVE_PATH, type Topic } from "@waytally/shared";
import { io } from "socket.io-client";
import { onTestFinished, vi } from "vitest";

/** Waits until `check` stops throwing. */
export const eventually = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, { timeout: 60_000, interval: 20 });

/** A device's socket for the length of the test, with the events that it has heard. Rejects if it is turned away. */
export async function listenAs({ url, token }: { url: string; token: unknown }) {
  const socket = io(url, {
    path: LIVE_PATH,
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  const heard: Topic[][] = [];
  socket.on("changed", (topics) => heard.push(topics));
  await new Promise<void>((resolve, reject) => socket.on("connect", resolve).on("connect_error", reject));
  return { socket, heard };
}
