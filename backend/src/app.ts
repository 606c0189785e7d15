import type { KeyObject } from 'node:crypto';

import type { LanguageModel } from '@tawny/domain/owl';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { Database } from './database';
import { handleError, rejectUnknownRoute } from './middleware/errorHandlers';
import { createJsonBodyParser } from './middleware/jsonBodyParser';
import { createRequestLogger } from './middleware/requestLogger';
import { createAccountRouter } from './routes/accountRouter';
import { createAuthRouter } from './routes/authRouter';
import { createContentRouter } from './routes/contentRouter';
import { createHealthRouter } from './routes/healthRouter';
import { createOwlRouter } from './routes/owlRouter';
import { createRunRouter } from './routes/runRouter';
import { createSyncRouter } from './routes/syncRouter';
import { createTopicsRouter } from './routes/topicsRouter';
import { createWeatherRouter } from './routes/weatherRouter';
import type { CodeRunner } from './sandbox/codeRunner';
import type { WeatherSource } from './services/liveWeather';
import type { Mailer } from './services/mailer';

/** A smaller response fits TCP's initial window, so compressing it saves no round trip. */
const MIN_COMPRESSED_BYTE_COUNT = 8192;

export interface AppDependencies {
  database: Database;
  logger: Logger;
  mailer: Mailer;
  secretKey: KeyObject;
  /** The browser origins that may read responses. Native apps are not subject to CORS. */
  corsOrigins: string[] | '*';
  /** The number of reverse proxies whose X-Forwarded-For entries determine `request.ip`. */
  trustedProxyCount: number;
  /** Without one, the routes that need it answer 503. */
  languageModel?: LanguageModel;
  /** The number of owl questions a day for all senders together. */
  owlDailyLimit?: number;
  /** The number of topic model calls a day for all accounts together. */
  topicDailyLimit?: number;
  weatherSource?: WeatherSource;
  /** Without one, POST /run answers 503. */
  codeRunner?: CodeRunner;
}

export function createApp(dependencies: AppDependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(cors({ origin: dependencies.corsOrigins, exposedHeaders: ['Retry-After'] }));
  app.use(compression({ threshold: MIN_COMPRESSED_BYTE_COUNT }));
  app.use(createJsonBodyParser());

  app.use('/health', createHealthRouter(dependencies));
  app.use('/auth', createAuthRouter(dependencies));
  app.use('/account', createAccountRouter(dependencies));
  app.use('/sync', createSyncRouter(dependencies));
  app.use('/content', createContentRouter(dependencies));
  app.use('/weather', createWeatherRouter(dependencies));
  app.use('/owl', createOwlRouter(dependencies));
  app.use('/run', createRunRouter(dependencies));
  app.use('/topics', createTopicsRouter(dependencies));

  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
