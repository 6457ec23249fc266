import { createStore } from "zustand";
import { ApiError } from "./api-error";

type Connection = {
  token: string | null;
  /** Follows the latest sign: a reply or the lack of one, or the device gaining or losing its network. */
  online: boolean;
  /** The last token that the server answered with a 401. */
  refusedToken: string | null;
};

export const connection = createStore<Connection>(() => ({ token: null, online: true, refusedToken: null }));

export function setOnline(online: boolean): void {
  if (connection.getState().online !== online) connection.setState({ online });
}

/** Notes what the outcome of a request says about the network, and about the token that it carried. */
export async function noteOutcome<Result>(token: string | null, outcome: Promise<Result>): Promise<Result> {
  try {
    const result = await outcome;
    setOnline(true);
    return result;
  } catch (error) {
    if (error instanceof ApiError) {
      // One slow request among quick ones says nothing of the network.
      if (error.code !== "timeout") setOnline(error.code !== "offline");
      if (error.status === 401 && token) connection.setState({ refusedToken: token });
    }
    throw error;
  }
}
