import { checkInput, type Route } from "@waytally/shared";
import type { Request, Response, Router } from "express";
import { readBody } from "../../middlewares/read-body";
import {
  demand,
  fleetContext,
  writing,
  type FileReply,
  type FleetContext,
  type PublicContext,
  type UserContext,
} from "../../services/core/context";
import { createOnce } from "../../services/core/create-once";
import { authenticate } from "../../services/identity/sessions";
import type { Dependencies } from "../../services/ports";
import { Refusal } from "../../utils/refusal";
import type { Binding } from "./bindings";

type Context = PublicContext | UserContext | FleetContext;

/** Finds out who calls and whether they may, before a byte of the body is read. */
async function admit(deps: Dependencies, { access }: Route, request: Request): Promise<Context> {
  const client = { address: request.ip ?? "", userAgent: request.get("user-agent") ?? "" };
  const ctx = { ...deps, now: deps.clock().toISOString(), client, files: [] };
  if (access === "public") return ctx;
  const token = /^Bearer (\S+)$/i.exec(request.get("authorization") ?? "")?.[1];
  const caller = await authenticate(deps.store.logins, token, ctx.now);
  if (access === "user") return { ...ctx, caller };
  if (!caller.membership?.member.active) throw new Refusal("no_fleet");
  const inFleet = fleetContext(ctx, caller.membership);
  demand(inFleet, access);
  return inFleet;
}

/** Passing the result through the route's schema drops every field that the contract does not name. */
async function call({ route, service }: Binding, ctx: Context, input: Record<string, unknown>): Promise<unknown> {
  const result = await service(ctx, input);
  return route.output === "file" ? result : route.output.parse(result ?? null);
}

function run(binding: Binding, ctx: Context, input: Record<string, unknown>): Promise<unknown> {
  const { route, read } = binding;
  if (!("fleet" in ctx) || route.method === "GET" || route.upload) return call(binding, ctx, input);
  return writing(ctx, route.topics, (tx) => {
    const { id } = input;
    const create = (): Promise<unknown> => call(binding, tx, input);
    if (!read || typeof id !== "string") return create();
    return createOnce(tx.repos, {
      id,
      request: [tx.member.id, route.path, input],
      create,
      read: () => call(read, tx, { id }),
    });
  });
}

async function sendFile(response: Response, { name, contentType, write }: FileReply): Promise<void> {
  if (name) response.attachment(name);
  await write(response.type(contentType));
}

/** The one way in: every route is admitted, read, checked, run and answered here. */
export function mount(router: Router, deps: Dependencies, binding: Binding): void {
  const { route } = binding;
  const method = route.method.toLowerCase() as Lowercase<Route["method"]>;
  router[method](route.path, async (request, response) => {
    const ctx = await admit(deps, route, request);
    const { fields, files } = await readBody(route, request, response);
    const checked = checkInput(route.input, { ...fields, ...request.params });
    if ("problems" in checked) throw new Refusal("invalid_input", checked.problems);
    const data = await run(binding, { ...ctx, files }, checked.data);
    if (route.output === "file") await sendFile(response, data as FileReply);
    else response.status(binding.read ? 201 : 200).json({ success: true, data });
  });
}
