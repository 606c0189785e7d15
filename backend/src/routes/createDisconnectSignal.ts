import type { Response } from 'express';

/** Aborts when the client disconnects, and also after `response` has been sent. */
export function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  response.on('close', () => controller.abort());
  return controller.signal;
}
