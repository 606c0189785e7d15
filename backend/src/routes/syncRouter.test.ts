import { MAX_BATCH_RECORD_COUNT, MAX_VALUE_LENGTH } from '@tawny/domain/sync';
import {
  buildHatRecord,
  buildLessonRecord,
  buildLessonRecords,
  buildStatsRecord,
} from '@tawny/domain/testing';
import { Client } from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { ACCOUNT_QUOTA, PAGE_RECORD_COUNT } from '../services/syncRecords';
import { createTestAccount, createTestClient, setUpTestDatabase } from '../testing';

const WEEK_MS = 7 * 24 * 3_600_000;

const { database } = setUpTestDatabase();
const client = createTestClient({ database });

async function createSyncClient() {
  const { uid, headers } = await createTestAccount(database);
  return {
    uid,
    pushRecords: (records) => client.put('/sync').set(headers).send({ records }),
    pullPage: async (query = {}) => (await client.get('/sync').set(headers).query(query)).body,
  };
}

describe('PUT /sync', () => {
  it('returns the records merged with the stored ones', async () => {
    const { pushRecords } = await createSyncClient();
    await pushRecords([buildStatsRecord(50, 10, 1), buildHatRecord('hat-bow', 2)]);

    const { body } = await pushRecords([buildStatsRecord(20, 30, 2), buildHatRecord('hat-top', 1)]);

    expect(body.records).toEqual([buildStatsRecord(50, 30, 2), buildHatRecord('hat-bow', 2)]);
  });

  it('clamps a future updatedAt', async () => {
    const { pushRecords } = await createSyncClient();

    const { body } = await pushRecords([buildHatRecord('hat-bow', Date.now() + WEEK_MS)]);

    expect(body.records[0].value.updatedAt).toBeLessThanOrEqual(Date.now());
  });

  it('changes nothing when a batch is repeated', async () => {
    const { pushRecords, pullPage } = await createSyncClient();
    const records = [buildLessonRecord('speed'), buildHatRecord('hat-bow', Date.now() + WEEK_MS)];
    await pushRecords(records);
    const firstPage = await pullPage();

    await pushRecords(records).expect(200);

    expect(await pullPage()).toEqual(firstPage);
  });

  it('keeps an unknown type and any text unchanged', async () => {
    const { pushRecords, pullPage } = await createSyncClient();
    const value = { updatedAt: 1, nested: { text: '\0 \ud800 🦉 "\'\\ {,}' } };
    const record = { type: 'constructor', key: `a/b "c",'d'\\`, value };

    await pushRecords([record]);

    expect((await pullPage()).records).toEqual([record]);
  });

  it.each([
    ['an xp that is not a number', [buildStatsRecord('many', 1)]],
    ['a bestScore over 1', [buildLessonRecord('force', { bestScore: 2 })]],
    ['a NUL in a key', [buildLessonRecord('\0')]],
    ['the key __proto__', [buildLessonRecord('__proto__')]],
    ['an oversized value', [buildHatRecord('x'.repeat(MAX_VALUE_LENGTH))]],
    ['a duplicate record', [buildLessonRecord('speed')]],
    ['too many records', buildLessonRecords(MAX_BATCH_RECORD_COUNT)],
  ])('stores nothing of a batch with %s', async (_, invalidRecords) => {
    const { pushRecords, pullPage } = await createSyncClient();

    await pushRecords([buildLessonRecord('speed'), ...invalidRecords]).expect(400);

    expect((await pullPage()).records).toEqual([]);
  });

  it.each([
    ['record_count', ACCOUNT_QUOTA.recordCount - 1],
    ['record_length', ACCOUNT_QUOTA.recordLength - 50],
  ])('refuses the batch that takes %s over the quota', async (column, value) => {
    const { pushRecords, pullPage } = await createSyncClient();
    await database.query(`UPDATE accounts SET ${column} = $1`, [value]);
    await pushRecords(buildLessonRecords(1));

    await pushRecords(buildLessonRecords(2, { updatedAt: 2 })).expect(409);

    expect((await pullPage()).records).toEqual(buildLessonRecords(1));
  });

  it('updates a stored record of a full account', async () => {
    const { pushRecords } = await createSyncClient();
    await pushRecords([buildStatsRecord(10, 10)]);
    await database.query('UPDATE accounts SET record_count = $1', [ACCOUNT_QUOTA.recordCount]);

    await pushRecords([buildStatsRecord(20, 20, 2)]).expect(200);
  });

  it.each([1, 50, MAX_BATCH_RECORD_COUNT])('runs 4 queries for %i records', async (recordCount) => {
    const { pushRecords } = await createSyncClient();
    const querySpy = vi.spyOn(Client.prototype, 'query');
    onTestFinished(() => querySpy.mockRestore());

    await pushRecords(buildLessonRecords(recordCount)).expect(200);

    expect(querySpy).toHaveBeenCalledTimes(4);
  });
});

describe('GET /sync', () => {
  it('returns only a week-old record that was uploaded after the last pull', async () => {
    const { pushRecords, pullPage } = await createSyncClient();
    await pushRecords([buildLessonRecord('recent', { updatedAt: Date.now() })]);
    const { cursor } = await pullPage();
    const offlineRecord = buildLessonRecord('offline', { updatedAt: Date.now() - WEEK_MS });
    await pushRecords([offlineRecord]);

    expect((await pullPage({ since: cursor })).records).toEqual([offlineRecord]);
  });

  it('returns every record once across pages', async () => {
    const { pushRecords, pullPage } = await createSyncClient();
    const records = buildLessonRecords(PAGE_RECORD_COUNT + 1);
    for (let index = 0; index < records.length; index += MAX_BATCH_RECORD_COUNT) {
      await pushRecords(records.slice(index, index + MAX_BATCH_RECORD_COUNT));
    }

    const firstPage = await pullPage({ since: '' });
    const lastPage = await pullPage({ since: firstPage.cursor });

    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.records, ...lastPage.records]).toEqual(records);
  });

  it.each(['2027-03-10', '-1', '9'.repeat(19)])('refuses since=%s', async (since) => {
    const { pullPage } = await createSyncClient();

    expect(await pullPage({ since })).toHaveProperty('error.code', 'invalid_request');
  });
});

describe('two accounts', () => {
  it('cannot read each other’s records', async () => {
    const [owner, other] = [await createSyncClient(), await createSyncClient()];
    await owner.pushRecords([buildHatRecord('hat-bow')]);

    expect((await other.pullPage({ uid: owner.uid })).records).toEqual([]);
  });

  it('cannot write each other’s records', async () => {
    const [owner, other] = [await createSyncClient(), await createSyncClient()];
    await owner.pushRecords([buildHatRecord('hat-bow', 1)]);

    await other.pushRecords([{ ...buildHatRecord('hat-top', 2), uid: owner.uid }]).expect(200);

    expect((await owner.pullPage()).records).toEqual([buildHatRecord('hat-bow', 1)]);
  });
});
