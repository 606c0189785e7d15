import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** A file that every user can read, so that only a sandbox keeps a program from it. */
export function createCanaryFile() {
  const canaryPath = path.join(tmpdir(), `tawny-canary-${randomUUID()}`);
  writeFileSync(canaryPath, 'canary', { mode: 0o644 });
  onTestFinished(() => rmSync(canaryPath));
  return canaryPath;
}

export async function startLoopbackListener() {
  const listener = { port: 0, connectionCount: 0 };
  const server = createServer((socket) => {
    listener.connectionCount += 1;
    socket.on('error', () => {});
    socket.once('data', () => socket.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  listener.port = server.address().port;
  return listener;
}
