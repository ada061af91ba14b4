import type { IndexDescription } from 'mongodb';
import { RateLimiterMongo, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context, Dependencies } from '../context';
import { signValues } from '../tokens';
import { ApiError } from './api-error';

const HOUR_SEC = 60 * 60;
const DAY_SEC = 24 * HOUR_SEC;

/** The setting `RATE_LIMIT_<name>` replaces `count`. */
export const DEFAULT_RATE_LIMITS = {
  ATTEMPTS_PER_CODE: { count: 5, windowSec: HOUR_SEC },
  WRONG_CODES_PER_EMAIL: { count: 10, windowSec: DAY_SEC },
  CODE_REQUESTS_PER_EMAIL: { count: 5, windowSec: HOUR_SEC },
  CODE_REQUESTS_PER_ADDRESS: { count: 60, windowSec: HOUR_SEC },
  WRONG_PASSWORDS_PER_EMAIL: { count: 10, windowSec: 15 * 60 },
  WRONG_PASSWORDS_PER_ADDRESS: { count: 100, windowSec: HOUR_SEC },
  PUBLIC_WRITES_PER_EMAIL: { count: 10, windowSec: HOUR_SEC },
  PUBLIC_WRITES_PER_ADDRESS: { count: 60, windowSec: HOUR_SEC },
  EMAIL_RECIPIENTS_PER_USER: { count: 200, windowSec: DAY_SEC },
  PDF_DOWNLOADS_PER_ADDRESS: { count: 60, windowSec: HOUR_SEC },
  FEED_ADDITIONS_PER_USER: { count: 20, windowSec: HOUR_SEC },
  FEED_SYNCS_PER_USER: { count: 30, windowSec: HOUR_SEC },
};

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;
export type RateLimiters = Record<RateLimitName, RateLimiterMongo>;

/** Maps each limit that applies to the value that it counts: an email address, an IP address or an id. */
type RateLimitKeys = Partial<Record<RateLimitName, string>>;

/** The indexes that RateLimiterMongo expects. They are built at start, because it would not wait for them. */
export const INDEXES: Record<'rateLimits', IndexDescription[]> = {
  rateLimits: [
    { key: { key: 1 }, unique: true },
    { key: { expire: -1 }, expireAfterSeconds: 0 },
  ],
};

export function createRateLimiters({ config, database }: Dependencies): RateLimiters {
  const entries = Object.entries(DEFAULT_RATE_LIMITS).map(([name, { windowSec }]) => [
    name,
    new RateLimiterMongo({
      storeClient: database,
      tableName: 'rateLimits',
      disableIndexesCreation: true,
      keyPrefix: name,
      points: config.rateLimits[name as RateLimitName],
      duration: windowSec,
    }),
  ]);
  return Object.fromEntries(entries) as RateLimiters;
}

/** Keys are stored as HMACs, so the collection holds no email or IP address. */
function listCounters(
  { config, rateLimiters }: Context,
  keys: RateLimitKeys,
): { limiter: RateLimiterMongo; key: string }[] {
  return Object.entries(keys).map(([name, value]) => ({
    limiter: rateLimiters[name as RateLimitName],
    key: signValues(config.secretKey, 'rate-limit', value),
  }));
}

/** Returns `points` that `consumeRateLimits` took, for an attempt that must not count. */
export async function refundRateLimits(context: Context, keys: RateLimitKeys, points = 1): Promise<void> {
  await Promise.all(listCounters(context, keys).map(({ limiter, key }) => limiter.reward(key, points)));
}

/** Counts an attempt before it runs, so that parallel attempts cannot pass a limit. A refused attempt costs nothing. */
export async function consumeRateLimits(context: Context, keys: RateLimitKeys, points = 1): Promise<void> {
  const results = await Promise.allSettled(
    listCounters(context, keys).map(({ limiter, key }) => limiter.consume(key, points)),
  );
  const rejection = results.find((result) => result.status === 'rejected');
  if (!rejection) return;
  if (!(rejection.reason instanceof RateLimiterRes)) throw rejection.reason;
  await refundRateLimits(context, keys, points);
  const limitName = Object.keys(keys)[results.indexOf(rejection)];
  throw new ApiError(
    'rate_limited',
    `RATE_LIMIT_${limitName} exceeded; retry in ${Math.ceil(rejection.reason.msBeforeNext / 1000)} s`,
  );
}
