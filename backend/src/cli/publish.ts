import { parseConfig, serverConfigSchema } from '../config';
import { createDatabase } from '../database';
import { createLogger } from '../logger';
import { migrateDatabase } from '../migrateDatabase';
import { exitWithError } from './exitWithError';
import { CONTENT_BUILD_DIRECTORY, readContentBuild } from '../services/contentBuild';
import { publishContent } from '../services/publishContent';

async function main(): Promise<void> {
  const config = parseConfig(serverConfigSchema.pick({ DATABASE_URL: true }), process.env);
  const logger = createLogger('warn');
  const build = await readContentBuild(CONTENT_BUILD_DIRECTORY);

  await migrateDatabase(config.DATABASE_URL, logger);
  const database = createDatabase(config.DATABASE_URL, logger);
  const { writtenPackCount, deletedPackCount } = await publishContent(database, build);
  await database.close();

  console.log(
    `contentVersion ${build.manifest.contentVersion} is published ` +
      `(packs written: ${writtenPackCount}, deleted: ${deletedPackCount}).`,
  );
}

main().catch(exitWithError);
