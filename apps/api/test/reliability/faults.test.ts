import { once } from "node:events";
import { mkdir, rename, symlink, writeFile } from "node:fs/promises";
import { connect } from "node:net";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { apiClient } from "../../dev/api-client";
import { POOL_SIZE } from "../../src/db/pool";
import { eventually, listenAs } from "../support/listener";
import { ownServer } from "../support/own-server";
import { outcome } from "../support/refusals";
import { beginPost } from "../support/slow-request";
import { newFleet, PASSWORD } from "../support/test-fleet";
import { startServer } from "../support/test-server";
import { busyFleet } from "./busy-fleet";
import { installation } from "./installation";
import { mailServer } from "./post-offices";

const CLEAN_EXIT = [0, null];
const healthOf = async ({ url }: { url: string }) => (await fetch(`${url}/health`)).status;

test("killed twice amid writes, the server loses nothing that it acknowledged and doubles nothing", async () => {
  const site = await installation();
  // Uploads that a kill cuts short stay in the temporary folder.
  const own = { TMPDIR: site.folder };
  let server = await site.start(own);
  const busy = await busyFleet(server);
  for (let kills = 0; kills < 2; kills += 1) {
    await busy.untilMoreIsBooked();
    await server.stop("SIGKILL");
    server = await site.start({ ...own, PORT: String(server.port) });
  }
  expect(await busy.finishAndCheck()).toEqual(["no reply"]);
});

test("with its connections cut again and again, and then refused, the server says so and recovers by itself", async () => {
  const site = await installation();
  const server = await site.start();
  const busy = await busyFleet(server);
  // More cuts than the pool has connections, so that one connection lost to each cut would show.
  for (let cuts = 0; cuts <= POOL_SIZE; cuts += 1) {
    await site.cutConnections();
    await eventually(() => busy.fleet.admin.columnPrefs.set({ table: "any", visibleColumns: [] }));
  }
  await site.allowConnections(false);
  await eventually(async () => {
    await site.cutConnections();
    expect(await healthOf(server)).toBe(503);
  });
  await busy.untilMoreHasFailed();
  await site.allowConnections(true);
  await busy.untilMoreIsBooked();
  expect(await busy.finishAndCheck()).toEqual(["unavailable"]);
  expect(await healthOf(server)).toBe(200);
  expect(await server.stop()).toEqual(CLEAN_EXIT);
});

test("while the media folder cannot be written, photos wait and money is still booked", async () => {
  const site = await installation();
  const [disk, plainFile, link] = ["disk", "file", "link"].map((name) => join(site.folder, name));
  await Promise.all([mkdir(disk), writeFile(plainFile, "")]);
  // Permissions do not stop root, but nobody can make a folder inside a file.
  const pointMediaAt = (target: string) => symlink(target, link).then(() => rename(link, site.settings.MEDIA_DIR));
  await pointMediaAt(disk);
  const server = await startServer("postgres", { ...site.settings, LOG_LEVEL: "silent" });
  onTestFinished(server.stop);
  const [busy, neighbour] = await Promise.all([busyFleet(server), newFleet(server)]);
  await busy.untilMoreIsBooked();
  await pointMediaAt(plainFile);
  await busy.untilMoreHasFailed();
  expect(await outcome(neighbour.spend(100))).toBe("ok");
  await pointMediaAt(disk);
  expect(await busy.finishAndCheck()).toEqual(["unavailable"]);
});

test("while the mail server is down, only codes fail", async () => {
  const mail = await mailServer();
  const server = await ownServer({ ...mail.settings, LOG_LEVEL: "silent" });
  const busy = await busyFleet(server);
  const { auth } = apiClient(server.url);
  const { identifier } = busy.fleet.admin;
  await mail.stop();
  await expect(auth.otp({ identifier })).rejects.toMatchObject({ status: 503, code: "code_not_sent" });
  // Codes that never left do not use up the address's allowance.
  for (let tries = 0; tries < 5; tries += 1) expect(await outcome(auth.otp({ identifier }))).toBe("503 code_not_sent");
  expect(await outcome(auth.signIn({ identifier, password: PASSWORD }))).toBe("ok");
  await mail.restart();
  await auth.otp({ identifier });
  expect(mail.mails).toHaveLength(1);
  expect(await busy.finishAndCheck()).toEqual([]);
});

test("on SIGTERM the server answers the requests under way, takes no more, and exits cleanly", async () => {
  const site = await installation();
  const server = await site.start();
  const [busy, neighbour] = await Promise.all([busyFleet(server), newFleet(server)]);
  await listenAs(neighbour.admin);
  const unused = connect(server.port, "127.0.0.1").resume();
  await once(unused, "connect");
  const finish = await beginPost(neighbour.admin, "/entries");

  void server.stop();
  await once(unused, "close");
  const exited = server.stop();
  await busy.untilMoreHasFailed();
  expect(await finish(neighbour.entry(12_345))).toBe(201);
  expect(await exited).toEqual(CLEAN_EXIT);

  await site.start({ PORT: String(server.port) });
  expect(await neighbour.balanceOf(neighbour.cash)).toBe(-12_345);
  expect(await busy.finishAndCheck()).toEqual(["no reply"]);
});
