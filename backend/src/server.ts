import { once } from 'node:events';
import type { Server } from 'node:http';

import { type AppDependencies, createApp } from './app';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** The listeners stay registered, because npm and a terminal can both deliver the same signal. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

async function closeServer(server: Server): Promise<void> {
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  // close() ends only the connections that are idle now; keep-alive would retain the others.
  const interval = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(interval);
  clearTimeout(timeout);
}

/** Serves the API until SIGINT or SIGTERM, finishes active requests and closes the database. */
export async function runServer(port: number, dependencies: AppDependencies): Promise<void> {
  const { database, logger } = dependencies;
  const shutdownSignal = waitForShutdownSignal();

  const server = createApp(dependencies).listen(port);
  await once(server, 'listening');
  logger.info({ address: server.address() }, 'API listening');

  logger.info({ signal: await shutdownSignal }, 'API shutting down');
  await closeServer(server);
  await dependencies.codeRunner?.close();
  await database.close();
}
