import { DEFAULT_RATE_LIMITS } from '../../src/http/rate-limits';

/** Settings for tests that send many requests from one IP address. */
export const RAISED_RATE_LIMITS = Object.fromEntries(
  Object.keys(DEFAULT_RATE_LIMITS).map((name) => [`RATE_LIMIT_${name}`, '100000']),
);
