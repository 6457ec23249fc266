import type { Route } from "@waytally/shared";
import { z } from "zod";
import type { PublicContext, Services } from "../../services/core/context";

export type Binding = {
  route: Route;
  service(ctx: PublicContext, input: Record<string, unknown>): Promise<unknown>;
  /** Passes a result through the route's schema, which drops every field that the contract does not name. */
  replyOf(result: unknown): unknown;
  /** For a create: the resource's own read, which answers a repeat of it. */
  read?: Binding;
};

function replyParser({ output }: Route): Binding["replyOf"] {
  let compiled: z.ZodType | undefined;
  return (result) => (output === "file" ? result : (compiled ??= z.compile(output)).parse(result ?? null));
}

/** Pairs each route of a group with its service. The types demand one for every route, with the route's own input. */
export function bind<Group extends Record<string, Route>>(group: Group, services: NoInfer<Services<Group>>): Binding[] {
  const bindings = new Map<string, Binding>(
    Object.entries(group).map(([name, route]) => [
      name,
      { route, replyOf: replyParser(route), service: services[name] as Binding["service"] },
    ]),
  );
  return [...bindings].map(([name, binding]) =>
    name === "create" ? { ...binding, read: bindings.get("get") } : binding,
  );
}
