import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { listTableRecords } from './recordTables';
import { indexRecords } from './syncRecord';
import { syncReplica } from './syncReplica';
import { createMemoryReplica } from './testing/createMemoryReplica';
import { createFakeRecordServer } from '../../../dev/recordServer.fake';
import { completeLesson } from '../progress';
import { putRecord } from '../records';
import { buildCourse, buildLesson, PROPERTY_OPTIONS } from '../testing';

const DEVICE_COUNT = 3;
const HOUR_MS = 3_600_000;
const MAX_SKEW_HOURS = 24 * 400;
const COURSE = buildCourse({ lessonIds: ['speed', 'force'], lessonTitles: ['Speed', 'Force'] });

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const action = fc.oneof(
  fc.record({
    kind: fc.constant('finishLesson'),
    deviceIndex,
    lessonId: fc.constantFrom(...COURSE.lessonIds),
    correctCount: fc.nat(4),
  }),
  fc.record({
    kind: fc.constant('chooseHat'),
    deviceIndex,
    itemId: fc.constantFrom('hat-bow', 'hat-top', 'hat-none'),
  }),
  fc.record({ kind: fc.constant('advanceTime'), hourCount: fc.nat(30) }),
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('startSync'), deviceIndex }) },
  {
    weight: 6,
    arbitrary: fc.record({ kind: fc.constant('deliverMessage'), messageIndex: fc.nat() }),
  },
  fc.record({ kind: fc.constant('repeatMessage'), messageIndex: fc.nat() }),
  fc.record({ kind: fc.constant('dropMessage'), messageIndex: fc.nat() }),
);
const scenarios = fc.record({
  skewHours: fc.array(
    fc.oneof(fc.constant(0), fc.integer({ min: -MAX_SKEW_HOURS, max: MAX_SKEW_HOURS })),
    {
      minLength: DEVICE_COUNT,
      maxLength: DEVICE_COUNT,
    },
  ),
  actions: fc.array(action, { maxLength: 150, size: 'max' }),
});

class TimeoutError extends Error {}

/** Requests and replies wait in `messages` until an action delivers them, in any order. */
function createUnreliableServer(server, messages) {
  const wrapCall = (call) => (argument) =>
    new Promise((resolve, reject) => {
      const onDrop = () => reject(new TimeoutError());
      async function onDelivery() {
        const reply = await call(argument);
        messages.push({ onDelivery: () => resolve(reply), onDrop });
      }
      messages.push({ onDelivery, onDrop });
    });
  return { pullPage: wrapCall(server.pullPage), pushBatch: wrapCall(server.pushBatch) };
}

function readTables(replica) {
  const tables = { lesson: {}, activeDate: {}, badge: {}, stats: {}, owlSlots: {} };
  for (const { type, key, value } of replica.listRecords()) {
    tables[type][key] = value;
  }
  return tables;
}

async function syncDevice(device, server) {
  device.isSyncing = true;
  await syncReplica({
    uid: 'uid-1',
    replica: device.replica,
    server,
    isCanceled: () => false,
  }).catch((error) => expect(error).toBeInstanceOf(TimeoutError));
  device.isSyncing = false;
}

/** Plays `actions`, delivers the remaining messages, and then syncs every device reliably. */
async function runScenario({ skewHours, actions }) {
  let nowMs = Date.UTC(2027, 2, 10);
  const server = createFakeRecordServer({ getNow: () => new Date(nowMs), pageSize: 3 });
  const devices = skewHours.map(() => ({ replica: createMemoryReplica(), isSyncing: false }));
  const messages = [];
  const writtenRecords = [];

  const takeMessage = (index) => messages.splice(index % messages.length, 1)[0];

  function editDevice(index, editTables) {
    const { replica } = devices[index];
    const now = new Date(nowMs + skewHours[index] * HOUR_MS);
    const records = listTableRecords(editTables(readTables(replica), now));
    writtenRecords.push(...records);
    return replica.putRecords(records);
  }

  const handlers = {
    finishLesson: ({ deviceIndex, lessonId, correctCount }) =>
      editDevice(deviceIndex, (tables, now) => {
        const lesson = buildLesson({ id: lessonId, taskCount: 4 });
        return completeLesson(tables, { lesson, course: COURSE, correctCount, now }).progress;
      }),
    chooseHat: ({ deviceIndex, itemId }) =>
      editDevice(deviceIndex, (tables, now) => ({
        owlSlots: putRecord(tables.owlSlots, 'hat', { itemId }, now),
      })),
    advanceTime: ({ hourCount }) => {
      nowMs += hourCount * HOUR_MS;
    },
    startSync: ({ deviceIndex }) => {
      if (!devices[deviceIndex].isSyncing) {
        void syncDevice(devices[deviceIndex], createUnreliableServer(server, messages));
      }
    },
    deliverMessage: ({ messageIndex }) => takeMessage(messageIndex)?.onDelivery(),
    repeatMessage: ({ messageIndex }) => {
      const message = takeMessage(messageIndex);
      messages.push(...(message ? [message, message] : []));
    },
    dropMessage: ({ messageIndex }) => takeMessage(messageIndex)?.onDrop(),
  };

  for (const { kind, ...parameters } of actions) {
    await handlers[kind](parameters);
    await flushMicrotasks();
  }
  while (messages.length > 0) {
    await messages.pop().onDelivery();
    await flushMicrotasks();
  }
  for (const device of [...devices, ...devices]) {
    await syncDevice(device, server);
  }
  return { server, replicas: devices.map(({ replica }) => replica), writtenRecords };
}

function assertForAllScenarios(assertOutcome) {
  const property = fc.asyncProperty(scenarios, async (scenario) =>
    assertOutcome(await runScenario(scenario)),
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

function collectAchievementIds(records) {
  const achievements = records.filter(
    ({ type, value }) => ['activeDate', 'badge'].includes(type) || value.state === 'done',
  );
  return new Set(indexRecords(achievements).keys());
}

function getHighestXp(records) {
  return Math.max(0, ...records.map(({ value }) => value.xp ?? 0));
}

describe(
  'three devices with clock skew and dropped, repeated and reordered calls',
  { timeout: 60_000 },
  () => {
    it('converge on the records of the server', () =>
      assertForAllScenarios(({ server, replicas }) => {
        for (const replica of replicas) {
          expect(readTables(replica)).toEqual(readTables(server));
        }
      }));

    it('lose no done lesson, active date or badge', () =>
      assertForAllScenarios(({ replicas, writtenRecords }) => {
        for (const replica of replicas) {
          expect(collectAchievementIds(replica.listRecords())).toEqual(
            collectAchievementIds(writtenRecords),
          );
        }
      }));

    it('end with the highest xp that any of them reached', () =>
      assertForAllScenarios(({ server, writtenRecords }) => {
        expect(getHighestXp(server.listRecords())).toBe(getHighestXp(writtenRecords));
      }));
  },
);
