import type { Queryable } from '../database';

/** Each refresh starts the period again. */
const SESSION_LIFETIME = '365 days';

export async function insertSession(
  database: Queryable,
  session: { id: string; uid: string; tokenHash: string },
): Promise<void> {
  await database.query(
    `INSERT INTO sessions (id, uid, token_hash, expires_at)
     VALUES ($1, $2, $3, now() + $4::interval)`,
    [session.id, session.uid, session.tokenHash, SESSION_LIFETIME],
  );
}

export async function findSessionUid(database: Queryable, id: string): Promise<string | undefined> {
  const { rows } = await database.query<{ uid: string }>('SELECT uid FROM sessions WHERE id = $1', [
    id,
  ]);
  return rows[0]?.uid;
}

/** Returns the uid if `tokenHash` is the current or the previous one of an unexpired session. */
export async function rotateSessionToken(
  database: Queryable,
  rotation: { id: string; tokenHash: string; nextTokenHash: string },
): Promise<string | undefined> {
  const { rows } = await database.query<{ uid: string }>(
    `UPDATE sessions
     SET previous_token_hash = $2, token_hash = $3, expires_at = now() + $4::interval
     WHERE id = $1 AND $2 IN (token_hash, previous_token_hash) AND expires_at > now()
     RETURNING uid`,
    [rotation.id, rotation.tokenHash, rotation.nextTokenHash, SESSION_LIFETIME],
  );
  return rows[0]?.uid;
}

export async function deleteSession(database: Queryable, id: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [id]);
}

/** Deletes the session if `tokenHash` is its current or its previous one. */
export async function deleteSessionByToken(
  database: Queryable,
  session: { id: string; tokenHash: string },
): Promise<void> {
  await database.query(
    'DELETE FROM sessions WHERE id = $1 AND $2 IN (token_hash, previous_token_hash)',
    [session.id, session.tokenHash],
  );
}

export async function deleteExpiredSessions(database: Queryable): Promise<void> {
  await database.query('DELETE FROM sessions WHERE expires_at <= now()');
}
