import { checkInput, type Route } from "@waytally/shared";
import type { Request, Response, Router } from "express";
import { clientNetwork } from "../../middlewares/client-network";
import { readBody } from "../../middlewares/read-body";
import { readUpload } from "../../middlewares/read-upload";
import {
  demand,
  fleetContext,
  writing,
  type FileReply,
  type FleetContext,
  type PublicContext,
  type UploadedFile,
  type UserContext,
  type WriteContext,
} from "../../services/core/context";
import { createOnce } from "../../services/core/create-once";
import { authenticate } from "../../services/identity/sessions";
import type { Dependencies } from "../../services/ports";
import { Refusal } from "../../utils/refusal";
import type { Binding } from "./bindings";

type Context = PublicContext | UserContext | FleetContext;

/** Finds out who calls and whether they may, before a byte of the body is read. */
async function admit(deps: Dependencies, { access }: Route, request: Request): Promise<Context> {
  const client = {
    get address() {
      return clientNetwork(request.ip);
    },
    userAgent: request.get("user-agent") ?? "",
  };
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

async function call({ service, replyOf }: Binding, ctx: Context, input: Record<string, unknown>): Promise<unknown> {
  return replyOf(await service(ctx, input));
}

/** An admin who was removed while their request waited for the lock must not leave with a fresh invite. */
async function demandStillAdmin(tx: WriteContext): Promise<void> {
  const member = await tx.repos.members.get(tx.member.id);
  if (!member?.active) throw new Refusal("no_fleet");
  demand({ ...tx, member }, "fleet.manage");
}

function run(binding: Binding, ctx: Context, input: Record<string, unknown>): Promise<unknown> {
  const { route, read } = binding;
  if ("fleet" in ctx && route.snapshot)
    return ctx.store.snapshot(ctx.scope, (repos) => call(binding, { ...ctx, repos }, input));
  if (!("fleet" in ctx) || route.method === "GET" || route.upload) return call(binding, ctx, input);
  return writing(ctx, route.topics, async (tx) => {
    if (route.access === "fleet.manage") await demandStillAdmin(tx);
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
    const admitted = await admit(deps, route, request);
    // A body may take minutes to arrive or to get its turn, and the session may end meanwhile.
    const delayed = !request.complete || route.upload;
    const answer = async (fields: object, files: UploadedFile[] = []): Promise<unknown> => {
      const ctx = delayed ? await admit(deps, route, request) : admitted;
      const checked = checkInput(route.input, { ...fields, ...request.params });
      if ("problems" in checked) throw new Refusal("invalid_input", checked.problems);
      return run(binding, { ...ctx, files }, checked.data);
    };
    const data =
      route.upload && "fleet" in admitted
        ? await readUpload({ ...route.upload, request, response, fleetId: admitted.fleet.id }, answer)
        : await answer(await readBody(route, request, response));
    if (route.output === "file") await sendFile(response, data as FileReply);
    else response.status(binding.read ? 201 : 200).json({ success: true, data });
  });
}
