import type { Route } from "@waytally/shared";
import type { PublicContext, Services } from "../../services/core/context";

export type Binding = {
  route: Route;
  service(ctx: PublicContext, input: Record<string, unknown>): Promise<unknown>;
  /** For a create: the resource's own read, which answers a repeat of it. */
  read?: Binding;
};

/** Pairs each route of a group with its service. The types demand one for every route, with the route's own input. */
export function bind<Group extends Record<string, Route>>(group: Group, services: NoInfer<Services<Group>>): Binding[] {
  const bindings = new Map<string, Binding>(
    Object.entries(group).map(([name, route]) => [name, { route, service: services[name] as Binding["service"] }]),
  );
  return [...bindings].map(([name, binding]) =>
    name === "create" ? { ...binding, read: bindings.get("get") } : binding,
  );
}
