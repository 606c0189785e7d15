import { ApiError } from '../apiError';
import type { Queryable } from '../database';
import { lockAccount } from '../repositories/accountRepository';

/** Throws a 401 when the account was deleted after the request was authenticated. */
export async function acquireAccountLock(transaction: Queryable, uid: string): Promise<void> {
  if (!(await lockAccount(transaction, uid))) {
    throw new ApiError('unauthorized', `The account of uid "${uid}" is deleted`);
  }
}
