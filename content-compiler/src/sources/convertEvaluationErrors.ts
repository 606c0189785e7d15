import { ExpressionError } from '@tawny/domain/expressions';
import { TemplateError } from '@tawny/domain/figures';
import { TrainingTemplateError } from '@tawny/domain/training';

import { SourceError } from './SourceError';

/** Runs `operation`, and rethrows an error in an author's expression or template as a `SourceError`. */
export function convertEvaluationErrors<Result>(
  operation: () => Result,
  messageSuffix = '',
): Result {
  try {
    return operation();
  } catch (error) {
    const isAuthoringError =
      error instanceof ExpressionError ||
      error instanceof TemplateError ||
      error instanceof TrainingTemplateError;
    throw isAuthoringError ? new SourceError(error.message + messageSuffix) : error;
  }
}
