import { createSecretKey } from 'node:crypto';

import { exitWithError } from './cli/exitWithError';
import { parseConfig, serverConfigSchema } from './config';
import { createDatabase } from './database';
import { createLogger } from './logger';
import { migrateDatabase } from './migrateDatabase';
import { createCodeRunner } from './sandbox/codeRunner';
import { runServer } from './server';
import { createConfiguredModel } from './services/configuredModel';
import { createMailer } from './services/mailer';
import { createOpenMeteoSource } from './services/openMeteoSource';

async function main(): Promise<void> {
  const config = parseConfig(serverConfigSchema, process.env);
  const languageModel = createConfiguredModel(process.env);
  const logger = createLogger(config.LOG_LEVEL);

  await migrateDatabase(config.DATABASE_URL, logger);
  await runServer(config.PORT, {
    database: createDatabase(config.DATABASE_URL, logger),
    logger,
    mailer: createMailer(config.SMTP_URL, config.MAIL_FROM),
    secretKey: createSecretKey(config.JWT_SECRET, 'utf8'),
    corsOrigins: config.CORS_ORIGINS,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    languageModel,
    owlDailyLimit: config.OWL_DAILY_LIMIT,
    topicDailyLimit: config.TOPIC_DAILY_LIMIT,
    weatherSource: config.WEATHER_BASE_URL
      ? createOpenMeteoSource(config.WEATHER_BASE_URL)
      : undefined,
    codeRunner: createCodeRunner(process.env, logger),
  });
}

main().catch(exitWithError);
