import { ApiFailure } from "../../dev/api-client";

/** How a call ends: "ok", or its refusal as "409 month_closed". */
export async function outcome(call: Promise<unknown>) {
  try {
    await call;
    return "ok";
  } catch (error) {
    if (error instanceof ApiFailure) return `${error.status} ${error.code}`;
    throw error;
  }
}

/** How several calls that were sent together end, in a fixed order. */
export const outcomes = async (...calls: Promise<unknown>[]) => (await Promise.all(calls.map(outcome))).sort();
