import pLimit from "p-limit";
import { RateLimiterMemory } from "rate-limiter-flexible";
import type { SessionRow, UserRow } from "../../src/repositories/rows";
import { reachOf, type Scope } from "../../src/repositories/scope";
import type { FleetRepos, LoginRepos, Store, Sums } from "../../src/repositories/store";
import type { Where } from "../../src/repositories/table";
import {
  charges,
  entryFact,
  moves,
  orderFact,
  pettyCash,
  readers,
  vehicleMonths,
  vehicleSums,
  type Books,
} from "./figures";
import { matches, scanningSummer } from "./scan";
import { memoryTable, type Shelves } from "./table";

const booksOf =
  (shelves: Shelves, fleetId: string): Books =>
  (name) =>
    (shelves.get(`${fleetId}/${name}`) ?? []) as never[];

function memoryLogins(shelves: Shelves): LoginRepos {
  const users = memoryTable<UserRow>(shelves, "users");
  const sessions = memoryTable<SessionRow>(shelves, "sessions");
  const allBooks = (): Books[] =>
    [...shelves.keys()]
      .filter((key) => key.endsWith("/fleets"))
      .map((key) => booksOf(shelves, key.replace("/fleets", "")));
  return {
    users,
    sessions,
    codes: memoryTable(shelves, "codes"),
    async findCaller(tokenHash) {
      const [session] = await sessions.find({ tokenHash });
      const user = session && (await users.get(session.userId));
      if (!user) return undefined;
      const [membership = null] = allBooks().flatMap((books) => {
        const member = books("members").find(({ userId }) => userId === user.id);
        const accountIds = books("accounts").flatMap((account) =>
          account.authorizedDriverId === member?.id ? account.id : [],
        );
        return member ? books("fleets").map((fleet) => ({ member, fleet, accountIds })) : [];
      });
      return { session, user, membership };
    },
    fleetOfInvite: async (code) =>
      allBooks().find((books) => books("invites").some((invite) => invite.code === code))?.("fleets")[0]?.id,
  };
}

function memoryFleet(shelves: Shelves, scope: Scope): FleetRepos {
  const books = booksOf(shelves, scope.fleetId);
  const reach: Record<string, Where<unknown> | undefined> = reachOf(scope);
  const inReach: Books = (name) => books(name).filter((row) => matches(row, reach[name] ?? {}));
  const sums: Sums = {
    entries: scanningSummer(() => inReach("entries").map(entryFact)),
    transfers: scanningSummer(() => inReach("transfers")),
    orders: scanningSummer(() => inReach("orders").map((order) => orderFact(readers.orders(books, order)))),
    moves: scanningSummer(() => moves(books)),
    charges: scanningSummer(() => charges(books)),
    vehicles: async (range) => vehicleSums(books, range),
    vehicleMonths: async (vehicleId, range) => vehicleMonths(books, vehicleId, range),
    pettyCash: async (orderId) => pettyCash(books, orderId),
  };
  const tables = (others: Record<string, unknown>): unknown =>
    new Proxy(others, {
      get(_, name: string) {
        const reader = readers[name as keyof typeof readers] as
          ((books: Books, row: object) => { id: string }) | undefined;
        return (
          others[name] ??
          memoryTable(shelves, `${scope.fleetId}/${name}`, { reach: reach[name], read: reader?.bind(null, books) })
        );
      },
    });
  return tables({ sums, logins: memoryLogins(shelves), imports: tables({}) }) as FleetRepos;
}

/** A store with no database, for `npm run dev:memory` and as the reference in tests. */
export function createMemoryStore(): Store {
  const shelves: Shelves = new Map();
  const limiters = new Map<string, RateLimiterMemory>();
  const oneAtATime = pLimit(1);

  /** Works on a copy, and keeps the tables that changed only if the work succeeds. */
  const transact = <Result>(work: (draft: Shelves) => Promise<Result>): Promise<Result> =>
    oneAtATime(async () => {
      const [before, draft] = [new Map(shelves), new Map(shelves)];
      const result = await work(draft);
      for (const [name, rows] of draft) if (rows !== before.get(name)) shelves.set(name, rows);
      return result;
    });
  const snapshot: Store["snapshot"] = (scope, work) => work(memoryFleet(new Map(shelves), scope));

  return {
    logins: memoryLogins(shelves),
    writeLogins: (work) => transact((draft) => work(memoryLogins(draft))),
    read: (scope) => memoryFleet(shelves, scope),
    write: (scope, work) => transact((draft) => work(memoryFleet(draft, scope))),
    snapshot,
    longSnapshot: snapshot,
    limiter(rule) {
      const limiter = limiters.get(rule.keyPrefix) ?? new RateLimiterMemory(rule);
      limiters.set(rule.keyPrefix, limiter);
      return limiter;
    },
    ping: async () => undefined,
  };
}
