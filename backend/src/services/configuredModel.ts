import type { LanguageModel } from '@tawny/domain/owl';
import { z } from 'zod';

import { parseConfig } from '../config';
import { createChatCompletionsModel } from './chatCompletionsModel';

const MODEL_TIMEOUT_MS = 25_000;

const modelConfigSchema = z.object({
  MODEL_BASE_URL: z.url({
    protocol: /^https?$/,
    error: 'expected a URL such as https://models.example.com/v1',
  }),
  MODEL_NAME: z.string('expected the name of a model at MODEL_BASE_URL'),
  MODEL_API_KEY: z.string().optional(),
  MODEL_TOKEN_LIMIT_FIELD: z.enum(['max_tokens', 'max_completion_tokens']).default('max_tokens'),
});

/** Returns undefined when MODEL_BASE_URL is not set. There is no default vendor. */
export function createConfiguredModel(environment: NodeJS.ProcessEnv): LanguageModel | undefined {
  if (!environment.MODEL_BASE_URL?.trim()) {
    return undefined;
  }
  const config = parseConfig(modelConfigSchema, environment);
  return createChatCompletionsModel({
    baseUrl: config.MODEL_BASE_URL,
    modelName: config.MODEL_NAME,
    apiKey: config.MODEL_API_KEY,
    tokenLimitField: config.MODEL_TOKEN_LIMIT_FIELD,
    timeoutMs: MODEL_TIMEOUT_MS,
  });
}
