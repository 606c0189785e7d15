import type { NextFunction, Request, Response } from 'express';

/** Keeps tokens and an account's records out of proxies and the phone's HTTP cache. */
export function forbidCaching(_request: Request, response: Response, next: NextFunction): void {
  response.set('Cache-Control', 'no-store');
  next();
}
