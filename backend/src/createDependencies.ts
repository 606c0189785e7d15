import { createSecretKey } from 'node:crypto';

import type { Logger } from 'pino';

import type { AppDependencies } from './app';
import type { ServerConfig } from './config';
import { createDatabase } from './database';
import { createMailer } from './services/mailer';
import { createOpenMeteoSource } from './services/openMeteoSource';

/** Omits `languageModel` and `codeRunner`, which parse their own environment variables. */
export function createDependencies(config: ServerConfig, logger: Logger): AppDependencies {
  return {
    database: createDatabase(config.DATABASE_URL, logger),
    logger,
    mailer: createMailer(config.SMTP_URL, config.MAIL_FROM),
    secretKey: createSecretKey(config.JWT_SECRET, 'utf8'),
    corsOrigins: config.CORS_ORIGINS,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    owlDailyLimit: config.OWL_DAILY_LIMIT,
    topicDailyLimit: config.TOPIC_DAILY_LIMIT,
    weatherSource: config.WEATHER_BASE_URL
      ? createOpenMeteoSource(config.WEATHER_BASE_URL)
      : undefined,
  };
}
