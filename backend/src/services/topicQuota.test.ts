import { describe, expect, it } from 'vitest';

import { calculateRetrySeconds, runWithinQuota } from './topicQuota';
import { deleteAccount } from '../repositories/accountRepository';
import { createTestAccount, setUpTestDatabase } from '../testing';

const { database } = setUpTestDatabase();

function buildFiveTimes(time) {
  return Array(5).fill(new Date(time));
}

describe('calculateRetrySeconds', () => {
  it('allows requests again after local midnight', () => {
    const requestTimes = buildFiveTimes('2027-03-10T22:50Z');

    expect(
      calculateRetrySeconds(requestTimes, new Date('2027-03-10T23:00Z'), 'Europe/Berlin'),
    ).toBe(0);
  });

  it('refuses an eleventh request in 24 hours in a time zone whose day has just begun', () => {
    const requestTimes = [
      ...buildFiveTimes('2027-03-10T23:10Z'),
      ...buildFiveTimes('2027-03-10T22:00Z'),
    ];

    expect(calculateRetrySeconds(requestTimes, new Date('2027-03-11T01:00Z'), 'UTC')).toBe(
      21 * 3600,
    );
  });

  it('waits 23 hours from the start of the day on which daylight saving begins', () => {
    const midnight = '2027-03-27T23:00Z';

    expect(
      calculateRetrySeconds(buildFiveTimes(midnight), new Date(midnight), 'Europe/Berlin'),
    ).toBe(23 * 3600);
  });
});

describe('runWithinQuota', () => {
  it('rejects as unauthorized when the account was deleted after authentication', async () => {
    const { uid } = await createTestAccount(database);
    await deleteAccount(database, uid);

    const result = runWithinQuota(
      database,
      { uid, timeZone: 'UTC', now: new Date() },
      async () => 'posts',
    );

    await expect(result).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('stops counting operations that never settle', async () => {
    const { uid } = await createTestAccount(database);
    const runOperationAt = (time, operation) =>
      runWithinQuota(database, { uid, timeZone: 'UTC', now: new Date(time) }, operation);
    for (let index = 0; index < 5; index += 1) {
      await new Promise((notifyStart) =>
        runOperationAt('2027-03-10T12:00Z', () => new Promise(() => notifyStart())),
      );
    }

    const result = await runOperationAt('2027-03-10T12:03Z', async () => 'posts');

    expect(result).toBe('posts');
  });
});
