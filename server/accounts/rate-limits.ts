import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Config } from '@/server/config';
import type { Database } from '@/server/db/database';
import type { ApiContext } from '@/server/http/env';
import { refusal } from '@/server/http/errors';

const WINDOW_SEC = 15 * 60;
/** An account takes this many addresses' worth of guesses, so one stranger cannot lock it. */
const ADDRESSES_PER_ACCOUNT = 10;

export type RateLimits = Record<'address' | 'guess' | 'account', RateLimiterPostgres>;

/** The counts are in the database, so every process shares them. */
export function createRateLimits({ query }: Database, config: Config): RateLimits {
  const limiter = (keyPrefix: string, points: number): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: { query: (q: { text: string; values: unknown[] }) => query(q.text, q.values) },
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      duration: WINDOW_SEC,
      keyPrefix,
      points,
    });
  return {
    address: limiter('address', config.ADDRESS_LIMIT),
    guess: limiter('guess', config.GUESS_LIMIT),
    account: limiter('account', config.GUESS_LIMIT * ADDRESSES_PER_ACCOUNT),
  };
}

/** Each proxy appends the address that it saw. Anything before those is the caller's own claim. */
function addressOf(c: ApiContext): string {
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const hops = [...forwarded, c.env.incoming.socket.remoteAddress ?? ''];
  const address = hops[Math.max(0, hops.length - 1 - c.var.config.TRUSTED_PROXIES)] ?? '';
  return address.trim().slice(0, 64);
}

async function spend(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw refusal('rate_limited', { retryAfterSec: Math.ceil(error.msBeforeNext / 1000) });
  }
}

export function limitAddress(c: ApiContext): Promise<void> {
  return spend(c.var.limits.address, addressOf(c));
}

/**
 * Runs `check`, which throws on a wrong secret. The guess is counted first, so that parallel
 * guesses get no further, and a right one clears the count.
 */
export async function limitGuesses<Result>(
  c: ApiContext,
  secret: `${'password' | 'recovery'}:${string}`,
  check: () => Promise<Result>,
): Promise<Result> {
  const { guess, account } = c.var.limits;
  const fromHere = `${secret}:${addressOf(c)}`;
  await limitAddress(c);
  await spend(guess, fromHere);
  await spend(account, secret);
  const result = await check();
  await guess.delete(fromHere);
  await account.reward(secret);
  return result;
}
