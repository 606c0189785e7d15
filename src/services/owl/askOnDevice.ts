import type { OwlReply } from '@tawny/domain/api';
import { answerQuestion } from '@tawny/domain/owl';
import type { LanguageModel, LessonLibrary, OwlQuestion } from '@tawny/domain/owl';

const TIMEOUT_MS = 45_000;

export class OnDeviceModelError extends Error {
  override readonly name = 'OnDeviceModelError';
}

/** Rejects only with `OnDeviceModelError`. */
export function askOnDevice(
  model: LanguageModel,
  loadLibrary: () => Promise<LessonLibrary>,
  question: OwlQuestion,
): Promise<OwlReply> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new OnDeviceModelError(`on-device model did not reply within ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    loadLibrary()
      .then((library) => answerQuestion(model, library, question))
      .then(resolve, (cause) =>
        reject(new OnDeviceModelError('on-device generation failed', { cause })),
      )
      .finally(() => clearTimeout(timer));
  });
}
