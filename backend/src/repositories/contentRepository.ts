import type { CompressedJson } from '../compressedJson';
import type { Queryable } from '../database';

export interface PackRecord extends CompressedJson {
  id: string;
}

/** Blocks other writers until `transaction` ends. Readers continue. */
export async function lockManifest(transaction: Queryable): Promise<void> {
  await transaction.query('LOCK TABLE content_manifest IN EXCLUSIVE MODE');
}

export async function findManifest(database: Queryable): Promise<CompressedJson | undefined> {
  const { rows } = await database.query<CompressedJson>(
    'SELECT hash, gzip_body AS "gzipBody" FROM content_manifest',
  );
  return rows[0];
}

export async function findManifestHash(database: Queryable): Promise<string | undefined> {
  const { rows } = await database.query<{ hash: string }>('SELECT hash FROM content_manifest');
  return rows[0]?.hash;
}

export async function saveManifest(database: Queryable, manifest: CompressedJson): Promise<void> {
  await database.query(
    `INSERT INTO content_manifest (hash, gzip_body) VALUES ($1, $2)
     ON CONFLICT (is_singleton) DO UPDATE SET hash = excluded.hash, gzip_body = excluded.gzip_body`,
    [manifest.hash, manifest.gzipBody],
  );
}

export async function findPack(database: Queryable, id: string): Promise<PackRecord | undefined> {
  const { rows } = await database.query<PackRecord>(
    'SELECT id, hash, gzip_body AS "gzipBody" FROM content_packs WHERE id = $1',
    [id],
  );
  return rows[0];
}

export async function savePack(database: Queryable, pack: PackRecord): Promise<void> {
  await database.query(
    `INSERT INTO content_packs (id, hash, gzip_body) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET hash = excluded.hash, gzip_body = excluded.gzip_body`,
    [pack.id, pack.hash, pack.gzipBody],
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
