import type { Writable } from "node:stream";
import {
  can,
  dayIn,
  type Day,
  type Instant,
  type OutputOf,
  type ParsedOf,
  type Permission,
  type Route,
  type Topic,
} from "@waytally/shared";
import type { FleetRow, MemberRow } from "../../repositories/rows";
import type { Scope } from "../../repositories/scope";
import type { Caller, FleetRepos } from "../../repositories/store";
import { Refusal } from "../../utils/refusal";
import type { Dependencies } from "../ports";

export type UploadedFile = { name: string; bytes: Buffer };

export type FileReply = {
  contentType: string;
  /** The name to save it under. A file without one is shown in place. */
  name?: string;
  /** Writes the content and ends the stream. */
  write(to: Writable): Promise<void>;
};

export type PublicContext = Dependencies & {
  now: Instant;
  client: { address: string; userAgent: string };
  files: UploadedFile[];
};

export type UserContext = PublicContext & { caller: Caller };

export type FleetContext = PublicContext & {
  fleet: FleetRow;
  member: MemberRow;
  scope: Scope;
  repos: FleetRepos;
};

/** A context inside the fleet's write transaction. */
export type WriteContext = FleetContext & {
  /** Adds to what the fleet's devices are told after the commit. */
  touch(topic: Topic): void;
  afterCommit(effect: () => unknown): void;
};

/** A route that takes files opens its own transaction, so that reading them never holds the fleet's lock. */
type ContextOf<R extends Route> = R extends { access: "public" }
  ? PublicContext
  : R extends { access: "user" }
    ? UserContext
    : R extends { method: "GET" } | { upload: object }
      ? FleetContext
      : WriteContext;

/** The function behind a route. Whatever it returns beyond the route's output is dropped from the reply. */
export type Service<R extends Route> = (
  ctx: ContextOf<R>,
  input: ParsedOf<R>,
) => Promise<R["output"] extends "file" ? FileReply : OutputOf<R> extends null ? void : OutputOf<R>>;

export type Services<Group extends Record<string, Route>> = { [Name in keyof Group]: Service<Group[Name]> };

export function fleetContext(ctx: PublicContext, membership: NonNullable<Caller["membership"]>): FleetContext {
  const { fleet, member, accountIds } = membership;
  const scope = { fleetId: fleet.id, driver: member.role === "driver" ? { memberId: member.id, accountIds } : null };
  return { ...ctx, fleet, member, scope, repos: ctx.store.read(scope) };
}

/** Runs `work` in one transaction and, once it is committed, tells the fleet's devices. */
export async function writing<Result>(
  ctx: FleetContext,
  topics: readonly Topic[],
  work: (ctx: WriteContext) => Promise<Result>,
): Promise<Result> {
  const touched = new Set(topics);
  const effects: (() => unknown)[] = [() => touched.size > 0 && ctx.live.announce(ctx.fleet.id, [...touched])];
  const result = await ctx.store.write(ctx.scope, (repos) =>
    work({
      ...ctx,
      repos,
      // Read under the lock, so that the history's order is the order of the commits.
      now: ctx.clock().toISOString(),
      touch: (topic) => touched.add(topic),
      afterCommit: (effect) => effects.push(effect),
    }),
  );
  for (const effect of effects) {
    try {
      await effect();
    } catch (err) {
      ctx.logger.error({ err }, "a step after the commit failed");
    }
  }
  return result;
}

export const todayOf = (ctx: FleetContext): Day => dayIn(ctx.now, ctx.fleet.timeZone);

export function demand(ctx: FleetContext, permission: Permission, field?: string): void {
  if (!can(ctx.member.role, permission)) throw new Refusal("forbidden", field);
}
