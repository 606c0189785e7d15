import { randomUUID } from 'node:crypto';

import { DEV_DATABASE_URL } from './backend/devDatabase';
import { replaceContent } from './backend/replaceContent';
import { startSmtpReceiver } from './backend/smtpReceiver';
import { waitForDatabase } from './backend/waitForDatabase';
import { createFakeWeatherSource } from './backend/weatherSource.fake';
import { createFakeLanguageModel } from './languageModel.fake';
import { exitWithError } from '../backend/src/cli/exitWithError';
import { parseConfig, serverConfigSchema } from '../backend/src/config';
import { createDependencies } from '../backend/src/createDependencies';
import { createLogger } from '../backend/src/logger';
import { migrateDatabase } from '../backend/src/migrateDatabase';
import { createCodeRunner } from '../backend/src/sandbox/codeRunner';
import { runServer } from '../backend/src/server';
import { createConfiguredModel } from '../backend/src/services/configuredModel';
import { CONTENT_BUILD_DIRECTORY, readContentBuild } from '../backend/src/services/contentBuild';

async function main(): Promise<void> {
  const smtpReceiver = await startSmtpReceiver(({ recipients, subject }) => {
    console.log(`Local SMTP receiver, not delivered to ${recipients.join()}: ${subject}`);
  });
  const config = parseConfig(serverConfigSchema, {
    // Refresh tokens outlive a change of secret, so a restart signs nobody out.
    JWT_SECRET: randomUUID(),
    SMTP_URL: smtpReceiver.url,
    MAIL_FROM: 'hello@tawny.test',
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
  });
  const logger = createLogger(config.LOG_LEVEL);

  await waitForDatabase(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL, logger);
  const dependencies = createDependencies(config, logger);
  await replaceContent(dependencies.database, await readContentBuild(CONTENT_BUILD_DIRECTORY));

  await runServer(config.PORT, {
    ...dependencies,
    // The browser preview's host and port vary.
    corsOrigins: '*',
    languageModel: createConfiguredModel(process.env) ?? createFakeLanguageModel(),
    weatherSource: dependencies.weatherSource ?? createFakeWeatherSource(),
    codeRunner: createCodeRunner(process.env, logger),
  });
  await smtpReceiver.close();
}

main().catch(exitWithError);
