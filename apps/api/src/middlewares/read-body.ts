import { promisify } from "node:util";
import { takesBody, type Route } from "@waytally/shared";
import { json, type Request, type Response } from "express";
import { Refusal } from "../utils/refusal";

const MAX_JSON_BYTES = 256 * 1024;

const parseJson = promisify(json({ limit: MAX_JSON_BYTES }));

/** A request's input apart from its path: the query of a GET or DELETE, else its JSON body. */
export async function readBody(route: Route, request: Request, response: Response): Promise<object> {
  if (!takesBody(route)) return request.query;
  if (request.is("json") === false && request.get("content-length") !== "0") throw new Refusal("unsupported_type");
  await parseJson(request, response);
  return (request.body as object | undefined) ?? {};
}
