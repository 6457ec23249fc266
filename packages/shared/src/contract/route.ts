import type * as z from "zod";
import type { Permission } from "../rbac/permissions";

export const API_PREFIX = "/api/v1";

/** The parts of a fleet's data. A write names those it changes, and the reads that name them are fetched again. */
export const topics = ["fleet", "categories", "books", "months", "recurring", "vehicles", "leave", "prefs"] as const;
export type Topic = (typeof topics)[number];

/** Anyone, any signed-in user, or a member whose role has the permission. */
export type Access = "public" | "user" | Permission;

export type Route = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: `/${string}`;
  summary: string;
  access: Access;
  topics: readonly Topic[];
  /** One flat object: the path's parameters, with the query of a GET or DELETE or the body of the others. */
  input: z.ZodObject;
  /** A file is sent without the envelope. */
  output: z.ZodType | "file";
  /** A read whose figures come from several queries and must tie, so that all of them see one moment's books. */
  snapshot?: true;
  /** The body is multipart: these files, with the input as text fields. */
  upload?: { field: string; maxFiles: number; maxBytes: number };
};

/** What a caller sends. */
export type InputOf<R extends Route> = z.input<R["input"]>;
/** What a service gets, once it is checked. */
export type ParsedOf<R extends Route> = z.output<R["input"]>;
export type OutputOf<R extends Route> = R["output"] extends z.ZodType ? z.output<R["output"]> : never;

export function defineRoutes<const Group extends Record<string, Route>>(group: Group): Group {
  return group;
}

type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 429 | 500 | 501 | 503;

/** The error codes of a resource, each with its HTTP status and the English message for API callers. */
export function defineRefusals<const Group extends Record<string, readonly [RefusalStatus, string]>>(
  group: Group,
): Group {
  return group;
}
