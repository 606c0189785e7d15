import { randomUUID } from 'node:crypto';

import { TZDate } from '@date-fns/tz';
import { MAX_TOPIC_COUNT_PER_DAY } from '@tawny/domain/api';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';

import { ApiError } from '../apiError';
import type { Database } from '../database';
import { acquireAccountLock } from './acquireAccountLock';
import {
  deleteExpiredRequests,
  deleteTopicRequest,
  insertTopicRequest,
  listRequestTimes,
  updateRequestExpiry,
} from '../repositories/topicRequestRepository';

/** The client chooses the time zone, so a sliding window bounds what changing it can gain. */
const MAX_COUNT_PER_WINDOW = 10;
const WINDOW_HOURS = 24;
/** Longer than the language model's timeout. */
const RESERVATION_MINUTES = 2;
/** Longer than any calendar day. */
const RETENTION_HOURS = 48;

interface QuotaRequest {
  uid: string;
  timeZone: string;
  now: Date;
}

/** Returns 0 when another request is allowed at `now`. `requestTimes` is latest first. */
export function calculateRetrySeconds(requestTimes: Date[], now: Date, timeZone: string): number {
  const dayStart = startOfDay(new TZDate(now, timeZone));
  const dayCount = requestTimes.filter((time) => time >= dayStart).length;
  const dayLimitEnd = dayCount >= MAX_TOPIC_COUNT_PER_DAY ? startOfDay(addDays(dayStart, 1)) : now;
  const oldestInWindow = requestTimes[MAX_COUNT_PER_WINDOW - 1];
  const windowLimitEnd = oldestInWindow ? addHours(oldestInWindow, WINDOW_HOURS) : now;
  return Math.ceil(
    (Math.max(dayLimitEnd.getTime(), windowLimitEnd.getTime()) - now.getTime()) / 1000,
  );
}

function reserveRequest(database: Database, { uid, timeZone, now }: QuotaRequest): Promise<string> {
  return database.runTransaction(async (transaction) => {
    await acquireAccountLock(transaction, uid);
    await deleteExpiredRequests(transaction, uid, now);
    const retryAfterSeconds = calculateRetrySeconds(
      await listRequestTimes(transaction, uid),
      now,
      timeZone,
    );
    if (retryAfterSeconds > 0) {
      const message = `A uid may request ${MAX_TOPIC_COUNT_PER_DAY} topics a calendar day and ${MAX_COUNT_PER_WINDOW} in ${WINDOW_HOURS} hours`;
      throw new ApiError('rate_limited', message, { retryAfterSeconds });
    }
    const id = randomUUID();
    await insertTopicRequest(transaction, {
      id,
      uid,
      createdAt: now,
      expiresAt: addMinutes(now, RESERVATION_MINUTES),
    });
    return id;
  });
}

/** Counts `operation` unless it rejects. No connection or lock is held while it runs. */
export async function runWithinQuota<Result>(
  database: Database,
  request: QuotaRequest,
  operation: () => Promise<Result>,
): Promise<Result> {
  const requestId = await reserveRequest(database, request);
  try {
    const result = await operation();
    await updateRequestExpiry(database, requestId, addHours(request.now, RETENTION_HOURS));
    return result;
  } catch (error) {
    await deleteTopicRequest(database, requestId);
    throw error;
  }
}
