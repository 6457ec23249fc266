import { setImmediate as nextTurn } from "node:timers/promises";
import { MAX_IMPORT_UNPACKED_BYTES } from "@waytally/shared";
import { Parser } from "htmlparser2";
import yauzl, { type Entry } from "yauzl";
import { Refusal } from "../../../utils/refusal";
import { MAX_ROW_BYTES } from "./cells";

const MAX_PARTS = 5000;
const MAX_DEPTH = 100;

export type Attributes = Partial<Record<string, string>>;

/** Tags come without their namespace prefix. `close` gets the text since the last tag opened. */
type XmlListener = {
  open?: (tag: string, attributes: Attributes) => void;
  close?: (tag: string, text: string) => void;
};

export type XlsxPackage = {
  /** Unpacks and parses a part bit by bit, and pauses after each. A part that is not there is empty. */
  scan: (path: string, listener: XmlListener) => AsyncGenerator<void>;
  read: (path: string, listener: XmlListener) => Promise<void>;
};

const asRefusal = (error: unknown): Refusal => (error instanceof Refusal ? error : new Refusal("file_unreadable"));

function xmlFeeder(listener: XmlListener): (chunk: string) => void {
  const local = (tag: string): string => tag.slice(tag.indexOf(":") + 1);
  let text = "";
  let depth = 0;
  let sinceLastTag = 0;
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        if (++depth > MAX_DEPTH) throw new Refusal("file_unreadable");
        text = "";
        sinceLastTag = 0;
        listener.open?.(local(tag), attributes);
      },
      ontext(part) {
        text += part;
      },
      onclosetag(tag) {
        depth--;
        listener.close?.(local(tag), text);
      },
    },
    { xmlMode: true },
  );
  return (chunk) => {
    sinceLastTag += chunk.length;
    if (sinceLastTag > MAX_ROW_BYTES) throw new Refusal("file_too_wide");
    parser.write(chunk);
  };
}

/** Opens the zip. The sizes that it declares can be trusted, since yauzl stops at a part that outgrows its own. */
export async function openPackage(bytes: Buffer): Promise<XlsxPackage> {
  const parts = new Map<string, Entry>();
  const zip = await yauzl.fromBufferPromise(bytes).catch((error: unknown) => Promise.reject(asRefusal(error)));
  try {
    if (zip.entryCount > MAX_PARTS) throw new Refusal("file_unreadable");
    let unpacked = 0;
    for await (const entry of zip.eachEntry()) {
      unpacked += entry.uncompressedSize;
      if (unpacked > MAX_IMPORT_UNPACKED_BYTES) throw new Refusal("file_unpacks_too_large");
      parts.set(entry.fileName.toLowerCase(), entry);
    }
  } catch (error) {
    throw asRefusal(error);
  }

  async function* scan(path: string, listener: XmlListener): AsyncGenerator<void> {
    const entry = parts.get(path.toLowerCase());
    if (!entry) return;
    const feed = xmlFeeder(listener);
    try {
      const chunks: AsyncIterable<string> = (await zip.openReadStreamPromise(entry)).setEncoding("utf8");
      for await (const chunk of chunks) {
        feed(chunk);
        await nextTurn();
        yield;
      }
    } catch (error) {
      throw asRefusal(error);
    }
  }

  async function read(path: string, listener: XmlListener): Promise<void> {
    const steps = scan(path, listener);
    while (!(await steps.next()).done);
  }

  return { scan, read };
}
