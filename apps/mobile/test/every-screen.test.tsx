import { screen, waitFor } from "@testing-library/react-native";
import { API_PREFIX, type Envelope, type Me } from "@waytally/shared";
import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import common from "@/locales/en/common.json";
import { queryClient } from "@/services/cache";
import type { HardFleet } from "../../api/test/support/hard-fleet";
import { openApp } from "./support/render";
import { Refused, type SeenRequest } from "./support/test-platform";
import { visitsOf } from "./support/visits";

/** Words outside a Text, which a browser shows and a phone refuses. */
const looseText = (root: typeof screen.root) =>
  root
    .findAll(({ type }) => typeof type === "string" && !/Text$/.test(type))
    .flatMap(({ children }) => children.filter((child) => typeof child === "string"));

let server: ChildProcess;
let fleet: HardFleet;

beforeAll(async () => {
  server = fork(require.resolve("../../api/test/support/serve-hard-fleet"), { execArgv: ["--import", "tsx"] });
  [fleet] = await once(server, "message");
});
afterAll(() => server.disconnect());

// A bookkeeper's screens are among an admin's, while a driver gets others in the same places.
describe.each(["admin", "driver", "noFleet", "signedOut"] as const)("%s", (visitor) => {
  const faults: unknown[] = [];
  let errors: jest.SpyInstance;

  beforeEach(() => {
    faults.length = 0;
    errors = jest.spyOn(console, "error").mockImplementation((...logged) => {
      // Real replies come when they come, which React remarks on only under a test.
      if (!String(logged[0]).includes("not wrapped in act")) faults.push(logged);
    });
  });
  afterEach(() => errors.mockRestore());

  async function forward({ line, query }: Pick<SeenRequest, "line" | "query">) {
    const [method, path] = line.split(" ");
    const headers = { authorization: `Bearer ${fleet.tokens[visitor]}` };
    const url = `${fleet.url}${API_PREFIX}${path}?${new URLSearchParams(query)}`;
    const [response] = await once(request(url, { method, headers }).end(), "response");
    const reply = (await json(response)) as Envelope<unknown>;
    if (reply.success) return reply.data;
    faults.push(`${line}: ${reply.error.code}`);
    return new Refused(response.statusCode, reply.error.code);
  }

  test.each(visitsOf(visitor))("$title renders", async ({ pathIn }) => {
    const me = visitor === "signedOut" ? null : ((await forward({ line: "GET /me", query: {} })) as Me);
    await openApp(pathIn(fleet.ids), { me, answers: { "*": forward } });

    await waitFor(() => {
      expect(queryClient.isFetching()).toBe(0);
      expect(screen.queryAllByLabelText(common.loading).length).toBe(0);
      expect(screen.queryAllByRole("heading").length).toBeGreaterThan(0);
    });

    const deadEnds = [
      common.notFound.heading,
      common.crash.title,
      common.loadFailed,
      common.gone,
      common.offline.title,
    ];
    expect(deadEnds.filter((text) => screen.queryAllByText(text).length > 0)).toEqual([]);
    expect(looseText(screen.root)).toEqual([]);
    screen.unmount();
    expect(faults).toEqual([]);
  });
});
