import type { FleetRepos } from "../../repositories/store";
import { digest } from "../../utils/digest";
import { Refusal } from "../../utils/refusal";

/** Sorts an object's keys and drops its empty values, so that a retry matches whichever release reads it. */
function canonical(_key: string, value: unknown): unknown {
  if (typeof value !== "object" || value === null || Array.isArray(value)) return value;
  const given = Object.entries(value).filter(([, inner]) => inner !== null);
  return Object.fromEntries(given.sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** `request` is who asked for what. */
type Creation = { id: string; request: unknown; create(): Promise<unknown>; read(): Promise<unknown> };

/**
 * Makes a create that carries its own id safe to repeat. The same request again gets the record as it is now or, if
 * it is gone, as it was made.
 */
export async function createOnce(repos: FleetRepos, { id, request, create, read }: Creation): Promise<unknown> {
  const fingerprint = digest(JSON.stringify(request, canonical));
  const receipt = await repos.receipts.get(id);
  if (!receipt) {
    const reply = await create();
    await repos.receipts.insert({ id, fingerprint, reply });
    return reply;
  }
  if (receipt.fingerprint !== fingerprint) throw new Refusal("id_reused", "id");
  try {
    return await read();
  } catch (error) {
    if (error instanceof Refusal && error.code === "not_found") return receipt.reply;
    throw error;
  }
}
