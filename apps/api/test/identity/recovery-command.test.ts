import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { expect, it } from "vitest";
import { apiClient } from "../../dev/api-client";
import { newFleet } from "../support/test-fleet";
import { suiteServer } from "../support/test-server";

const server = suiteServer();
const program = fileURLToPath(new URL("../../src/recovery-code.ts", import.meta.url));
const run = (address: string) =>
  promisify(execFile)(process.execPath, ["--import", "tsx", program, address], {
    env: { DATABASE_URL: server.databaseUrl },
  });

it("lets whoever runs the server get the only admin back in", async () => {
  const {
    id,
    admin: { identifier },
  } = await newFleet(server);
  const [code] = (await run(identifier.toUpperCase())).stdout.split(" ");
  const { token } = await apiClient(server.url).auth.resetPassword({ identifier, code, password: "another secret" });
  expect((await apiClient(server.url, token).me.get()).fleet?.id).toBe(id);
  await expect(run("nobody@example.test")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("has no account"),
  });
});
