import { API_PREFIX, type Topic } from "./route";

/** Where socket.io listens. A client gives its bearer token as `auth.token`. */
export const LIVE_PATH = `${API_PREFIX}/live`;

/** An event says only what changed, and the client fetches it again. */
export type LiveEvents = { changed: (topics: Topic[]) => void };
