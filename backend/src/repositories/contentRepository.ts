import type { Manifest } from '@tawny/domain/content';

import type { Queryable } from '../database';

export interface PackRecord {
  id: string;
  hash: string;
  body: Buffer;
}

/** Blocks other writers until `transaction` ends. Readers continue. */
export async function lockManifest(transaction: Queryable): Promise<void> {
  await transaction.query('LOCK TABLE content_manifest IN EXCLUSIVE MODE');
}

export async function findManifest(database: Queryable): Promise<Manifest | undefined> {
  const { rows } = await database.query<{ manifest: Manifest }>(
    'SELECT manifest FROM content_manifest',
  );
  return rows[0]?.manifest;
}

export async function saveManifest(database: Queryable, manifest: Manifest): Promise<void> {
  await database.query(
    `INSERT INTO content_manifest (manifest) VALUES ($1)
     ON CONFLICT (is_singleton) DO UPDATE SET manifest = excluded.manifest`,
    [manifest],
  );
}

export async function findPack(database: Queryable, id: string): Promise<PackRecord | undefined> {
  const { rows } = await database.query<PackRecord>(
    'SELECT id, hash, body FROM content_packs WHERE id = $1',
    [id],
  );
  return rows[0];
}

export async function savePack(database: Queryable, pack: PackRecord): Promise<void> {
  await database.query(
    `INSERT INTO content_packs (id, hash, body) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET hash = excluded.hash, body = excluded.body`,
    [pack.id, pack.hash, pack.body],
  );
}

/** Returns the number of deleted packs. */
export async function deletePacksExcept(database: Queryable, ids: string[]): Promise<number> {
  const { rows } = await database.query(
    'DELETE FROM content_packs WHERE id <> ALL($1) RETURNING id',
    [ids],
  );
  return rows.length;
}
