import type { Database } from '../../backend/src/database';
import type { ContentBuild } from '../../backend/src/services/contentBuild';
import { publishContent } from '../../backend/src/services/publishContent';

/** Deletes the manifest first, so local edits and older branches need no new contentVersion. */
export async function replaceContent(database: Database, build: ContentBuild): Promise<void> {
  await database.query('DELETE FROM content_manifest');
  await publishContent(database, build);
}
