import type { LanguageModel } from '@tawny/domain/owl';

/** Android has none: the route to Gemini Nano, ML Kit, sends usage metrics to Google. */
export function findOnDeviceModel(): LanguageModel | undefined {
  return undefined;
}
