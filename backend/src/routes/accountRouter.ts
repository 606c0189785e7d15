import { Router } from 'express';

import { requireUid } from '../middleware/authentication';
import { deleteAccount } from '../repositories/accountRepository';
import type { AuthDependencies } from '../services/sessions';

export function createAccountRouter(dependencies: AuthDependencies): Router {
  return Router().delete('/', async (request, response) => {
    await deleteAccount(dependencies.database, await requireUid(dependencies, request));
    response.status(204).end();
  });
}
