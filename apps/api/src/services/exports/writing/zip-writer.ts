import { Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { ZipFile } from "yazl";

export type Chunks = AsyncIterable<string | Buffer> | Iterable<string | Buffer>;
export type ZipPart = { path: string; content: Chunks; compress?: boolean };

/** Zips parts as they come. Each is read to its end before the next is asked for. */
export async function* zipChunks(parts: AsyncIterable<ZipPart>): AsyncGenerator<Buffer> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const stopped = new AbortController();
  const fail = (error: Error): void => void output.destroy(error);
  zip.on("error", fail);

  async function fill(): Promise<void> {
    for await (const { path, content, compress = true } of parts) {
      const stream = Readable.from(content, { objectMode: false, signal: stopped.signal });
      zip.addReadStream(stream, path, { compress });
      await finished(stream);
    }
    zip.end();
  }

  const filled = fill().catch(fail);
  try {
    yield* output as AsyncIterable<Buffer>;
  } finally {
    stopped.abort();
    await filled;
  }
}
