import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../apiError';
import { createKeyedHash } from './keyedHash';
import type { AuthDependencies } from './sessions';

/** Providers commonly give one subscriber a whole /56. */
const IPV6_PREFIX_BYTE_COUNT = 7;

interface RateLimit {
  /** Unique among the API's limits. */
  name: string;
  maxCount: number;
  /** A key's window starts with its first request. */
  windowSeconds: number;
}

interface RateLimiter {
  /** Counts one request for `key`, and throws a 429 with Retry-After when it exceeds the limit. */
  countRequest(key: string): Promise<void>;
}

/** The counters are shared by every API process. Keys are stored only as keyed hashes. */
export function createRateLimiter(
  { database, secretKey }: AuthDependencies,
  { name, maxCount, windowSeconds }: RateLimit,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: {
      query: ({ text, values }: { text: string; values: unknown[] }) =>
        database.query(text, values),
    },
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });

  function rethrowRefusal(error: unknown): never {
    if (error instanceof RateLimiterRes) {
      const message = `Limit "${name}" allows ${maxCount} requests in ${windowSeconds} s`;
      const retryAfterSeconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
      throw new ApiError('rate_limited', message, { retryAfterSeconds });
    }
    throw error;
  }

  return {
    countRequest: async (key) => {
      await limiter.consume(createKeyedHash(secretKey, name, key)).catch(rethrowRefusal);
    },
  };
}

/** The rate-limit key of a request's sender: its IPv4 address or its IPv6 prefix. */
export function getAddressKey({ ip = '' }: { ip?: string }): string {
  // Senders whose forwarded address is malformed share one key, so that none escapes the limit.
  if (!ipaddr.isValid(ip)) {
    return 'invalid';
  }
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}
