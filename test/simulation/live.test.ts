import { expect, onTestFinished, test, vi } from "vitest";
import { newFleet } from "../../apps/api/test/support/test-fleet";
import { suiteServer } from "../../apps/api/test/support/test-server";
import { openLive } from "../../apps/mobile/src/services/live";

const server = suiteServer();
const until = (check: () => void) => vi.waitFor(check, 30_000);

test("the app's socket hears of changes, and comes back after a pause and after being turned away", async () => {
  const fleet = await newFleet(server);
  const { token, member } = await fleet.join("bookkeeper");
  const heard = { onChanged: vi.fn(), onConnected: vi.fn(), onTurnedAway: vi.fn() };
  const live = openLive(server.url, token!, heard);
  onTestFinished(live.close);
  await until(() => expect(heard.onConnected).toHaveBeenCalledTimes(1));

  live.pause();
  live.resume();
  await until(() => expect(heard.onConnected).toHaveBeenCalledTimes(2));
  expect(heard.onTurnedAway).not.toHaveBeenCalled();

  server.deps.live.disconnect(`user:${member.userId}`);
  await until(() => expect(heard.onConnected).toHaveBeenCalledTimes(3));
  expect(heard.onTurnedAway).toHaveBeenCalledTimes(1);

  heard.onChanged.mockClear();
  await fleet.spend(30_000);
  await until(() => expect(heard.onChanged).toHaveBeenCalledWith(expect.arrayContaining(["books"])));
});
