import supertest from 'supertest';

import { type AppDependencies, createApp } from '../app';
import { TEST_SECRET_KEY } from './testAccount';
import { SILENT_LOGGER } from './testDatabase';

type TestDependencies = Partial<AppDependencies> & Pick<AppDependencies, 'database'>;

/** A supertest client for the whole app, with defaults for the dependencies that do not matter. */
export function createTestClient(dependencies: TestDependencies) {
  return supertest(
    createApp({
      logger: SILENT_LOGGER,
      secretKey: TEST_SECRET_KEY,
      corsOrigins: [],
      trustedProxyCount: 0,
      ...dependencies,
    }),
  );
}
