import { Refusal } from '@vialdesk/domain/refusal';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { getTableName, lte } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DatabaseUnreachable } from '../db/database';
import { rateLimits } from '../db/tables/sign-ins';
import type { Deps } from '../deps';

/**
 * A try is counted before it is judged, so that parallel guesses cannot slip through, and given
 * back if it succeeds. Only failures add up, however many people sign in from one address.
 * Passwords and codes are counted apart, so guessing at one never blocks the other.
 */
const allowances = {
  accountPasswords: { tries: 10, minutes: 15 },
  accountCodesSent: { tries: 5, minutes: 15 },
  accountCodeGuesses: { tries: 50, minutes: 24 * 60 },
  addressGuesses: { tries: 200, minutes: 15 },
  addressCodesSent: { tries: 200, minutes: 15 },
};
type Allowance = keyof typeof allowances;

function limiter({ db }: Deps, allowance: Allowance): RateLimiterPostgres {
  const { tries, minutes } = allowances[allowance];
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: allowance,
    points: tries,
    duration: minutes * 60,
  });
}

function failUncounted(cause: unknown): never {
  throw new DatabaseUnreachable('A try could not be counted.', { cause });
}

export async function countTry(deps: Deps, allowance: Allowance, key: string): Promise<void> {
  try {
    await limiter(deps, allowance).consume(key);
  } catch (cause) {
    if (!(cause instanceof RateLimiterRes)) failUncounted(cause);
    const wait = formatDistanceStrict(cause.msBeforeNext, 0, { roundingMethod: 'ceil' });
    throw new Refusal('TOO_MANY_TRIES', `Too many tries. Try again in ${wait}.`);
  }
}

export async function giveTryBack(deps: Deps, allowance: Allowance, key: string): Promise<void> {
  await limiter(deps, allowance).reward(key).catch(failUncounted);
}

export async function forgetTries(deps: Deps, allowance: Allowance, key: string): Promise<void> {
  await limiter(deps, allowance).delete(key).catch(failUncounted);
}

export async function clearSpentLimits({ db, clock }: Deps): Promise<void> {
  await db.delete(rateLimits).where(lte(rateLimits.expire, clock().getTime()));
}
