import { ExpressionError } from '@tawny/domain/expressions';

/** Returns the problems that `lint` returns, or the message of the `ExpressionError` that it throws. */
export function catchExpressionError(lint: () => string[]): string[] {
  try {
    return lint();
  } catch (error) {
    if (error instanceof ExpressionError) {
      return [error.message];
    }
    throw error;
  }
}
