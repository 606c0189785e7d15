import { exitWithError } from './cli/exitWithError';
import { parseConfig, serverConfigSchema } from './config';
import { createDependencies } from './createDependencies';
import { createLogger } from './logger';
import { migrateDatabase } from './migrateDatabase';
import { createCodeRunner } from './sandbox/codeRunner';
import { runServer } from './server';
import { createConfiguredModel } from './services/configuredModel';

async function main(): Promise<void> {
  const config = parseConfig(serverConfigSchema, process.env);
  const languageModel = createConfiguredModel(process.env);
  const logger = createLogger(config.LOG_LEVEL);

  await migrateDatabase(config.DATABASE_URL, logger);
  await runServer(config.PORT, {
    ...createDependencies(config, logger),
    languageModel,
    codeRunner: createCodeRunner(process.env, logger),
  });
}

main().catch(exitWithError);
