import {
  requestOf,
  routes,
  type Envelope,
  type ErrorBody,
  type InputOf,
  type OutputOf,
  type Route,
  type Routes,
} from "@waytally/shared";

export class ApiFailure extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: ErrorBody["details"];

  constructor(route: Route, status: number, { code, details }: ErrorBody) {
    super(`${route.method} ${route.path}: ${status} ${code} ${details.map((problem) => problem.field).join(" ")}`);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

type Call<R> = R extends Route
  ? (input?: InputOf<R>, files?: File[]) => Promise<R["output"] extends "file" ? Buffer : OutputOf<R>>
  : never;

/** The contract as functions: `api.orders.create({ … })` gives the data, or throws an ApiFailure. */
export type ApiClient = { [Group in keyof Routes]: { [Name in keyof Routes[Group]]: Call<Routes[Group][Name]> } } & {
  url: string;
  token: string | undefined;
  /** The bare reply, whatever its status. */
  send(route: Route, input?: object, files?: File[]): Promise<Response>;
};

function multipart(fields: object, name: string, files: File[]): FormData {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields))
    form.append(key, typeof value === "string" ? value : JSON.stringify(value));
  for (const file of files) form.append(name, file);
  return form;
}

export function apiClient(url: string, token?: string): ApiClient {
  const send: ApiClient["send"] = (route, input = {}, files = []) => {
    const { path, query, body } = requestOf(route, input);
    const search = new URLSearchParams(
      Object.entries(query).map(([name, value]): [string, string] => [name, String(value)]),
    );
    return fetch(`${url}${path}?${search}`, {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!route.upload && { "content-type": "application/json" }),
      },
      body: route.upload ? multipart(body ?? {}, route.upload.field, files) : JSON.stringify(body),
    });
  };

  const callOf =
    (route: Route) =>
    async (input?: object, files?: File[]): Promise<unknown> => {
      const response = await send(route, input, files);
      if (route.output === "file" && response.ok) return Buffer.from(await response.arrayBuffer());
      const reply = (await response.json()) as Envelope<unknown>;
      if (!reply.success) throw new ApiFailure(route, response.status, reply.error);
      return reply.data;
    };

  const groups = Object.entries<Record<string, Route>>(routes).map(([group, members]) => [
    group,
    Object.fromEntries(Object.entries(members).map(([name, route]) => [name, callOf(route)])),
  ]);
  return { ...Object.fromEntries(groups), url, token, send } as ApiClient;
}
