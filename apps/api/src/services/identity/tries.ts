import { RateLimiterRes } from "rate-limiter-flexible";
import { digest } from "../../utils/digest";
import { TooManyTries } from "../../utils/refusal";
import type { PublicContext } from "../core/context";

const WINDOW_SECONDS = 15 * 60;

/** How often each thing may happen in the window. */
const allowances = {
  failuresOfAccount: 10,
  failuresOfAddress: 500,
  triesOfCode: 5,
  codesToAccount: 5,
  codesFromAddress: 300,
  signUpsFromAddress: 2000,
};
type Allowance = keyof typeof allowances;

type WithStore = Pick<PublicContext, "store">;

const limiterOf = (ctx: WithStore, allowance: Allowance): ReturnType<PublicContext["store"]["limiter"]> =>
  ctx.store.limiter({ keyPrefix: allowance, points: allowances[allowance], duration: WINDOW_SECONDS });

export async function spend(ctx: PublicContext, allowance: Allowance, key: string): Promise<void> {
  try {
    await limiterOf(ctx, allowance).consume(digest(key));
  } catch (error) {
    throw error instanceof RateLimiterRes ? new TooManyTries(Math.ceil(error.msBeforeNext / 1000)) : error;
  }
}

export async function giveBack(ctx: PublicContext, allowance: Allowance, key: string): Promise<void> {
  await limiterOf(ctx, allowance).reward(digest(key));
}

/**
 * Runs the check of a secret. The try is counted first, so that guesses sent together cannot slip past the limit,
 * and is given back if the check succeeds.
 */
export async function attempt<Result>(
  ctx: PublicContext,
  account: string,
  check: () => Promise<Result>,
): Promise<Result> {
  await spend(ctx, "failuresOfAddress", ctx.client.address);
  await spend(ctx, "failuresOfAccount", account);
  const result = await check();
  await giveBack(ctx, "failuresOfAddress", ctx.client.address);
  await giveBack(ctx, "failuresOfAccount", account);
  return result;
}

export async function forgiveFailures(ctx: WithStore, account: string): Promise<void> {
  await limiterOf(ctx, "failuresOfAccount").delete(digest(account));
}
