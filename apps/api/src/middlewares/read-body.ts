import { promisify } from "node:util";
import { takesBody, type Route } from "@waytally/shared";
import { json, type Request, type Response } from "express";
import multer, { MulterError } from "multer";
import type { UploadedFile } from "../services/core/context";
import { Refusal } from "../utils/refusal";

const MAX_JSON_BYTES = 256 * 1024;
const MAX_FORM_FIELD_BYTES = 4 * 1024 * 1024;

type Body = { fields: object; files: UploadedFile[] };

const parseJson = promisify(json({ limit: MAX_JSON_BYTES }));

async function readUpload(upload: NonNullable<Route["upload"]>, request: Request, response: Response): Promise<Body> {
  const { field, maxFiles, maxBytes } = upload;
  if (!request.is("multipart/form-data")) throw new Refusal("unsupported_type");
  if (Number(request.get("content-length")) > maxFiles * maxBytes + MAX_FORM_FIELD_BYTES)
    throw new Refusal("too_large", field);
  const limits = { files: maxFiles, fileSize: maxBytes, fields: 10, fieldSize: MAX_FORM_FIELD_BYTES };
  try {
    await promisify(multer({ limits, defParamCharset: "utf8" }).array(field))(request, response);
  } catch (cause) {
    const overLimit = cause instanceof MulterError && /^LIMIT_(?!UNEXPECTED)/.test(cause.code);
    throw new Refusal(overLimit ? "too_large" : "invalid_input", field, { cause });
  }
  const files = Array.isArray(request.files) ? request.files : [];
  if (files.length === 0)
    throw new Refusal("invalid_input", [{ field, code: "required", message: "No file was sent." }]);
  return {
    fields: request.body as object,
    files: files.map((file) => ({ name: file.originalname, bytes: file.buffer })),
  };
}

/** A request's input apart from its path: the query of a GET or DELETE, else its JSON or multipart body. */
export async function readBody(route: Route, request: Request, response: Response): Promise<Body> {
  if (!takesBody(route)) return { fields: request.query, files: [] };
  if (route.upload) return readUpload(route.upload, request, response);
  if (request.is("json") === false && request.get("content-length") !== "0") throw new Refusal("unsupported_type");
  await parseJson(request, response);
  return { fields: (request.body as object | undefined) ?? {}, files: [] };
}
