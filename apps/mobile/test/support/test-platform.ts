import { API_PREFIX, type Me, type Role } from "@waytally/shared";
import { Mutex } from "async-mutex";
import { AxiosError } from "axios";
import type { OutboxStorage, Platform } from "@/platform";

// The socket is not part of a platform, and must not reach for a real network from here.
jest.mock("socket.io-client", () => {
  const socket = { on: () => socket, connect: () => socket, disconnect: () => socket };
  return { io: () => socket };
});

export const SERVER = "https://books.test";

let lastId = 0;
export const newId = () => `00000000-0000-4000-8000-${String(++lastId).padStart(12, "0")}`;
export const record = () => ({ id: newId(), version: 1, createdAt: "2026-06-01T00:00:00.000Z" });

export function meAs(role: Role): Me {
  const user = { id: newId(), identifier: "sam@example.com", displayName: "Sam", confirmed: true, hasPassword: true };
  return {
    user,
    member: { ...record(), userId: user.id, role, displayName: "Sam", phone: null, active: true },
    fleet: {
      ...record(),
      name: "Ridge Haulage",
      timeZone: "America/Chicago",
      currency: "USD",
      distanceUnit: "km",
      balanceBasis: "received",
    },
  };
}

/** Returned by an answer, to refuse a request. */
export class Refused {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {}
}

export type SeenRequest = { line: string; query: Record<string, string>; body: unknown; token?: string };

const emptyList = { items: [], nextCursor: null, days: [], totals: null };

function memoryStorage(): OutboxStorage {
  const texts = new Map<string, string>();
  const mutexes = { change: new Mutex(), send: new Mutex() };
  return {
    readAll: async (prefix) => [...texts].filter(([key]) => key.startsWith(prefix)).map(([, text]) => text),
    read: async (key) => texts.get(key) ?? null,
    write: async (key, text) => void texts.set(key, text),
    remove: async (key) => void texts.delete(key),
    lock: (name, work) => mutexes[name].runExclusive(work),
    watch: () => () => undefined,
  };
}

/**
 * A platform that lives in memory, signed in as `me` if one is given. `answers` maps a line such as "GET /orders" to
 * its data, or to a function of the request. "*" answers any other line, by default with an empty list.
 */
export function testPlatform(me: Me | null = null, answers: Record<string, unknown> = {}) {
  const requests: SeenRequest[] = [];
  const watchers = new Set<(connected: boolean) => void>();
  let token = me && `token-${newId()}`;
  let connected = true;

  const platform = {
    server: { changeable: true, load: async () => undefined, get: () => SERVER, set: jest.fn(async () => undefined) },
    async http(config) {
      if (!connected) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
      const url = new URL(String(config.url));
      const request = {
        line: `${config.method?.toUpperCase()} ${url.pathname.replace(API_PREFIX, "")}`,
        query: Object.fromEntries(url.searchParams),
        body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
        token: config.headers.get("Authorization")?.toString().replace("Bearer ", ""),
      };
      requests.push(request);
      const known: Record<string, unknown> = { "GET /me": me, "*": emptyList, ...answers };
      const answer = known[request.line in known ? request.line : "*"];
      const data = typeof answer === "function" ? await answer(request) : answer;
      const reply = { config, headers: {}, statusText: "" };
      if (!(data instanceof Refused)) return { ...reply, status: 200, data: { success: true, data } };
      const error = { code: data.code, message: data.code, details: [] };
      return { ...reply, status: data.status, data: { success: false, error } };
    },
    token: {
      read: async () => token,
      write: async (value) => void (token = value),
      clear: async () => void (token = null),
      watch: () => () => undefined,
    },
    connectivity: {
      watch(listener) {
        watchers.add(listener);
        return () => watchers.delete(listener);
      },
    },
    outboxStorage: memoryStorage(),
    photos: {
      pick: jest.fn<ReturnType<Platform["photos"]["pick"]>, []>(async () => []),
      keep: jest.fn(async () => undefined),
      list: async () => [],
      uri: async (id) => `file:///photos/${id}.jpg`,
      part: async (id) => ({ uri: `file:///photos/${id}.jpg`, name: `${id}.jpg`, type: "image/jpeg" }),
      remove: jest.fn(async () => undefined),
      view: async (source) => source,
      forgetViewed: jest.fn(async () => undefined),
    },
    files: {
      saveText: jest.fn(async () => undefined),
      saveResponse: jest.fn(async () => undefined),
      pickDocument: jest.fn<ReturnType<Platform["files"]["pickDocument"]>, []>(async () => null),
    },
    text: { share: jest.fn(async () => "shared" as const), copy: jest.fn(async () => undefined) },
    notifications: {
      permission: jest.fn<ReturnType<Platform["notifications"]["permission"]>, []>(async () => "granted"),
      requestPermission: jest.fn<ReturnType<Platform["notifications"]["permission"]>, []>(async () => "granted"),
      replaceSchedule: jest.fn(async () => undefined),
      showNow: jest.fn(async () => undefined),
      clear: jest.fn(async () => undefined),
      onTap: jest.fn(() => () => undefined),
    },
    newId,
  } satisfies Platform;

  function setConnected(now: boolean) {
    connected = now;
    for (const watcher of watchers) watcher(now);
  }

  return { platform, requests, answers, setConnected };
}
