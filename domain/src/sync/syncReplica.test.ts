import { describe, expect, it, vi } from 'vitest';

import { MAX_BATCH_RECORD_COUNT, MAX_VALUE_LENGTH } from './syncRecord';
import { pullAllRecords, syncReplica } from './syncReplica';
import { createMemoryReplica } from './testing/createMemoryReplica';
import { MAX_BODY_BYTE_COUNT } from '../../../backend/src/middleware/jsonBodyParser';
import { createFakeRecordServer } from '../../../dev/recordServer.fake';
import {
  buildHatRecord,
  buildLessonRecord,
  buildLessonRecords,
  buildStatsRecord,
} from '../testing';

const NOW_MS = 1000;

function createServer(records = []) {
  return createFakeRecordServer({ records, getNow: () => new Date(NOW_MS), pageSize: 2 });
}

function runSync(replica, server, options = {}) {
  return syncReplica({ uid: 'uid-1', replica, server, isCanceled: () => false, ...options });
}

describe('syncReplica', () => {
  it('pulls every page', async () => {
    const replica = createMemoryReplica();

    await runSync(replica, createServer(buildLessonRecords(5)));

    expect(replica.listRecords()).toEqual(buildLessonRecords(5));
  });

  it('uploads only the records that changed since the last sync', async () => {
    const replica = createMemoryReplica([buildLessonRecord('local')]);
    const server = createServer([buildLessonRecord('remote')]);
    await runSync(replica, server);
    await replica.putRecords([buildHatRecord('hat-bow')]);
    const pushSpy = vi.spyOn(server, 'pushBatch');

    await runSync(replica, server);

    expect(pushSpy).toHaveBeenCalledExactlyOnceWith([buildHatRecord('hat-bow')]);
  });

  it('uploads a higher local xp although the remote record is later', async () => {
    const server = createServer([buildStatsRecord(20, 20, 2)]);

    await runSync(createMemoryReplica([buildStatsRecord(50, 10, 1)]), server);

    expect(server.listRecords()).toEqual([buildStatsRecord(50, 20, 2)]);
  });

  it('uploads a record again when it changes while its upload is in flight', async () => {
    const replica = createMemoryReplica([buildHatRecord('hat-bow', 1)]);
    const server = createServer();
    vi.spyOn(server, 'pushBatch').mockImplementationOnce(async (batch) => {
      await replica.putRecords([buildHatRecord('hat-top', 2)]);
      return server.pushBatch(batch);
    });

    await runSync(replica, server);

    expect(server.listRecords()).toEqual([buildHatRecord('hat-top', 2)]);
  });

  it('adopts the time that the server clamped', async () => {
    const replica = createMemoryReplica([buildHatRecord('hat-bow', NOW_MS * 9)]);

    await runSync(replica, createServer());

    expect(replica.listRecords()).toEqual([buildHatRecord('hat-bow', NOW_MS)]);
  });

  it('uploads every record again for a new uid', async () => {
    const replica = createMemoryReplica(buildLessonRecords(3));
    await runSync(replica, createServer());
    const newServer = createServer();

    await runSync(replica, newServer, { uid: 'uid-2' });

    expect(newServer.listRecords()).toEqual(buildLessonRecords(3));
  });

  it('discards a reply that arrives after a cancellation', async () => {
    const replica = createMemoryReplica();
    let isCanceled = false;
    const sync = runSync(replica, createServer(buildLessonRecords(1)), {
      isCanceled: () => isCanceled,
    });

    isCanceled = true;

    await expect(sync).rejects.toThrow('cancelled');
    expect(replica.listRecords()).toEqual([]);
  });

  it('keeps the cursor when the pulled records cannot be stored', async () => {
    const replica = createMemoryReplica();
    vi.spyOn(replica, 'putRecords').mockRejectedValue(new Error('storage is full'));

    await expect(runSync(replica, createServer(buildLessonRecords(1)))).rejects.toThrow(
      'storage is full',
    );

    expect(replica.getCheckpoint().cursor).toBeUndefined();
  });

  it('pulls everything again when synced records are missing locally', async () => {
    const server = createServer(buildLessonRecords(3));
    const replica = createMemoryReplica();
    await runSync(replica, server);
    const emptiedReplica = createMemoryReplica();
    emptiedReplica.saveCheckpoint(replica.getCheckpoint());

    await runSync(emptiedReplica, server);

    expect(emptiedReplica.listRecords()).toEqual(buildLessonRecords(3));
  });

  it.each(['type', 'key'])(
    'syncs a record whose %s is an inherited property name',
    async (field) => {
      const record = { ...buildHatRecord('hat-bow'), [field]: 'constructor' };
      const server = createServer();
      await runSync(createMemoryReplica([record]), server);
      const replica = createMemoryReplica();

      await runSync(replica, server);

      expect(replica.listRecords()).toEqual([record]);
    },
  );

  it('skips an oversized record and uploads the others', async () => {
    const oversized = buildHatRecord('x'.repeat(MAX_VALUE_LENGTH));
    const server = createServer();

    const result = await runSync(
      createMemoryReplica([oversized, buildLessonRecord('speed')]),
      server,
    );

    expect(result.skippedCount).toBe(1);
    expect(server.listRecords()).toEqual([buildLessonRecord('speed')]);
  });

  it.each([
    ['small', ''],
    ['large multi-byte', '梟'.repeat(8000)],
  ])('splits %s records into batches within the API limits', async (_, note) => {
    const server = createServer();
    const pushSpy = vi.spyOn(server, 'pushBatch');

    await runSync(createMemoryReplica(buildLessonRecords(450, { note })), server);

    expect(server.listRecords()).toHaveLength(450);
    for (const [records] of pushSpy.mock.calls) {
      expect(records.length).toBeLessThanOrEqual(MAX_BATCH_RECORD_COUNT);
      expect(Buffer.byteLength(JSON.stringify({ records }))).toBeLessThan(MAX_BODY_BYTE_COUNT);
    }
  });
});

describe('pullAllRecords', () => {
  it('returns the records of every page', async () => {
    expect(await pullAllRecords(createServer(buildLessonRecords(5)))).toEqual(
      buildLessonRecords(5),
    );
  });
});
