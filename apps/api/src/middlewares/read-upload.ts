import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { unescape } from "node:querystring";
import { promisify } from "node:util";
import type { Route } from "@waytally/shared";
import type { Request, Response } from "express";
import multer, { MulterError } from "multer";
import type { UploadedFile } from "../services/core/context";
import { limitByKey } from "../utils/limit-by-key";
import { Refusal } from "../utils/refusal";

const MAX_FORM_FIELDS = 10;
const MAX_FORM_FIELD_BYTES = 4 * 1024 * 1024;

type Upload = NonNullable<Route["upload"]> & { request: Request; response: Response; fleetId: string };

// Two uploads of a kind are in memory at a time, and never both from one fleet, which may be waiting for its own lock.
const ofKind = limitByKey(2);
const ofFleet = limitByKey(1);

async function spool(upload: Upload, dest: string): Promise<Express.Multer.File[]> {
  const { field, maxFiles, maxBytes, request, response } = upload;
  const limits = {
    files: maxFiles,
    fileSize: maxBytes,
    fields: MAX_FORM_FIELDS,
    fieldSize: MAX_FORM_FIELD_BYTES,
    // A name such as "a[4000000000]" would become an array of that length.
    fieldNestingDepth: 0,
  };
  try {
    await promisify(multer({ dest, limits, defParamCharset: "utf8" }).array(field))(request, response);
  } catch (cause) {
    if (cause instanceof Error && "syscall" in cause) throw new Refusal("unavailable", [], { cause });
    const overLimit = cause instanceof MulterError && /^LIMIT_(?!UNEXPECTED|FIELD_NESTING)/.test(cause.code);
    throw new Refusal(overLimit ? "too_large" : "invalid_input", field, { cause });
  }
  if (Array.isArray(request.files) && request.files.length > 0) return request.files;
  throw new Refusal("invalid_input", [{ field, code: "required", message: "No file was sent." }]);
}

/** React Native sends a file's name percent-encoded, and a browser sends it as it is. */
const decodedName = (sent: string): string => (/^[\w.!~*'()%-]*$/.test(sent) ? unescape(sent) : sent);

async function load({ originalname, path }: Express.Multer.File): Promise<UploadedFile> {
  return { name: decodedName(originalname).replace(/[\p{Cc}\p{Cs}]/gu, ""), bytes: await readFile(path) };
}

/**
 * Gives `work` the files and fields of a multipart body. They arrive on disk and wait there for their turn, so many
 * uploads at once cost no memory and a slow one holds nobody up.
 */
export async function readUpload<Result>(
  upload: Upload,
  work: (fields: object, files: UploadedFile[]) => Promise<Result>,
): Promise<Result> {
  const { field, maxFiles, maxBytes, request, fleetId } = upload;
  if (!request.is("multipart/form-data")) throw new Refusal("unsupported_type");
  if (Number(request.get("content-length")) > maxFiles * maxBytes + MAX_FORM_FIELD_BYTES)
    throw new Refusal("too_large", field);
  const folder = await mkdtemp(join(tmpdir(), "waytally-upload-")).catch((cause: unknown) => {
    throw new Refusal("unavailable", [], { cause });
  });
  try {
    const files = await spool(upload, folder);
    return await ofFleet(`${fleetId}/${field}`, () =>
      ofKind(field, async () => work(request.body as object, await Promise.all(files.map(load)))),
    );
  } finally {
    await rm(folder, { recursive: true, force: true, maxRetries: 2 });
  }
}
