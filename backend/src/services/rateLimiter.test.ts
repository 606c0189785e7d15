import { describe, expect, it } from 'vitest';

import { createRateLimiter, getAddressKey } from './rateLimiter';
import { setUpTestDatabase, TEST_SECRET_KEY } from '../testing';

const { database } = setUpTestDatabase();
const limiter = createRateLimiter(
  { database, secretKey: TEST_SECRET_KEY },
  { name: 'test', maxCount: 3, windowSeconds: 600 },
);

async function countAllowedRequests(key) {
  const results = await Promise.allSettled(
    Array.from({ length: 10 }, () => limiter.countRequest(key)),
  );
  return results.filter(({ status }) => status === 'fulfilled').length;
}

describe('createRateLimiter', () => {
  it('allows maxCount concurrent requests for each key', async () => {
    expect(await Promise.all(['first', 'second'].map(countAllowedRequests))).toEqual([3, 3]);
  });

  it('allows requests again after the window', async () => {
    await countAllowedRequests('key');

    await database.query('UPDATE rate_limits SET expire = expire - 600000');

    expect(await countAllowedRequests('key')).toBe(3);
  });
});

describe('getAddressKey', () => {
  it.each([
    ['203.0.113.9', '::ffff:203.0.113.9', true],
    ['2001:db8:0:100::1', '2001:0DB8:0:1ff:a:b:c:d', true],
    ['unknown', undefined, true],
    ['::ffff:203.0.113.9', '::ffff:203.0.113.10', false],
    ['2001:db8:0:100::1', '2001:db8:0:200::1', false],
  ])('%s and %s share a key: %s', (first, second, isShared) => {
    expect(getAddressKey({ ip: first }) === getAddressKey({ ip: second })).toBe(isShared);
  });
});
