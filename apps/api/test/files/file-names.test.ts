import { expect, test } from "vitest";
import { newFleet } from "../support/test-fleet";
import { suiteServer } from "../support/test-server";
import { fileOf } from "./support";

const server = suiteServer();

test.each([
  ["a phone", encodeURIComponent("车辆 50%.csv"), "车辆 50%.csv"],
  ["a browser", "车辆 50%.csv", "车辆 50%.csv"],
  ["a browser", "50%.csv", "50%.csv"],
])("an import from %s sent as %s keeps its name", async (_from, sent, fileName) => {
  const { admin } = await newFleet(server);
  await admin.imports.run({ kind: "vehicles", commit: "true", options: "{}" }, [
    fileOf(["Plate,Model", "TX 77-1,Volvo"], sent),
  ]);
  expect((await admin.imports.list()).items).toMatchObject([{ fileName }]);
});
