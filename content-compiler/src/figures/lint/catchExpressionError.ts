import { ExpressionError } from '@tawny/domain/expressions';

/** Returns the problems that `listProblems` returns, or the message of the `ExpressionError` that it throws. */
export function catchExpressionError(listProblems: () => string[]): string[] {
  try {
    return listProblems();
  } catch (error) {
    if (error instanceof ExpressionError) {
      return [error.message];
    }
    throw error;
  }
}
