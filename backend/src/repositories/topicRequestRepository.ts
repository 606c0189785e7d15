import type { Queryable } from '../database';

interface TopicRequestRow {
  id: string;
  uid: string;
  createdAt: Date;
  expiresAt: Date;
}

export async function deleteExpiredRequests(
  database: Queryable,
  uid: string,
  now: Date,
): Promise<void> {
  await database.query('DELETE FROM topic_requests WHERE uid = $1 AND expires_at <= $2', [
    uid,
    now,
  ]);
}

/** Resolves to the creation times, latest first. */
export async function listRequestTimes(database: Queryable, uid: string): Promise<Date[]> {
  const { rows } = await database.query<{ created_at: Date }>(
    'SELECT created_at FROM topic_requests WHERE uid = $1 ORDER BY created_at DESC',
    [uid],
  );
  return rows.map((row) => row.created_at);
}

export async function insertTopicRequest(
  database: Queryable,
  { id, uid, createdAt, expiresAt }: TopicRequestRow,
): Promise<void> {
  await database.query(
    'INSERT INTO topic_requests (id, uid, created_at, expires_at) VALUES ($1, $2, $3, $4)',
    [id, uid, createdAt, expiresAt],
  );
}

export async function updateRequestExpiry(
  database: Queryable,
  id: string,
  expiresAt: Date,
): Promise<void> {
  await database.query('UPDATE topic_requests SET expires_at = $2 WHERE id = $1', [id, expiresAt]);
}

export async function deleteTopicRequest(database: Queryable, id: string): Promise<void> {
  await database.query('DELETE FROM topic_requests WHERE id = $1', [id]);
}
