import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

const PREVIEW_BUILD_DIRECTORY = path.join(__dirname, '../dist');

interface PreviewServer {
  url: string;
  close(): void;
}

/** Serves the output of `npm run preview:build` on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = createServer(sirv(PREVIEW_BUILD_DIRECTORY, { single: true, dotfiles: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections() };
}
